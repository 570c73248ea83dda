import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/use-form';
import type { DateRange } from '@/lib/offers/date-presets';

import { DateField } from './DateTimeFields';
import { FieldRow } from './FieldRow';

interface DateRangeFieldsProps {
  form: Form<DateRange>;
  minimumDate: string;
}

/** Moving the first day past the last one moves the last one too. */
export function DateRangeFields({ form, minimumDate }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { from, to } = form.values;
  return (
    <FieldRow>
      <DateField
        label={t('offers.filters.from')}
        minimumDate={minimumDate}
        field={{
          ...form.getField('from'),
          onChange: (date) => form.setValues({ from: date, to: date > to ? date : to }),
        }}
      />
      <DateField
        label={t('offers.filters.until')}
        minimumDate={from || minimumDate}
        field={form.getField('to')}
      />
    </FieldRow>
  );
}
