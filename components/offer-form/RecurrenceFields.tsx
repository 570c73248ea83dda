import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateTimeFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { OfferForm } from '@/hooks/use-offer-form';
import { addDaysToDate } from '@/lib/format/wall-clock';
import { getWeekday } from '@/lib/manager-offers/recurrence';

import { WeekdayPicker } from './WeekdayPicker';

/** Four weeks, counting the first date. */
const DEFAULT_SPAN_DAYS = 27;

interface RecurrenceFieldsProps {
  form: OfferForm;
  today: string;
  /** True while an attempt may be stored: changing its kind would publish the shift twice. */
  isToggleLocked: boolean;
}

export function RecurrenceFields({
  form,
  today,
  isToggleLocked,
}: RecurrenceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isRecurring, weekdays, until } = form.values;
  const firstDate = form.values.date || today;

  function setRecurring(value: boolean): void {
    form.setValues({
      isRecurring: value,
      weekdays: weekdays.length > 0 ? weekdays : [getWeekday(firstDate)],
      until: until || addDaysToDate(firstDate, DEFAULT_SPAN_DAYS),
    });
  }

  return (
    <>
      <ListGroup variant="flush">
        <SwitchRow
          icon={Repeat}
          title={t('managerOffers.form.repeat')}
          subtitle={t(
            isToggleLocked ? 'managerOffers.form.repeatLocked' : 'managerOffers.form.repeatHint',
          )}
          value={isRecurring}
          disabled={isToggleLocked}
          onValueChange={setRecurring}
        />
      </ListGroup>
      {isRecurring && (
        <>
          <WeekdayPicker
            field={form.getField('weekdays')}
            label={t('managerOffers.form.weekdays')}
          />
          <DateField
            field={form.getField('until')}
            label={t('managerOffers.form.until')}
            minimumDate={firstDate}
            hint={
              form.preview && t('managerOffers.form.seriesHint', { count: form.preview.offerCount })
            }
          />
        </>
      )}
    </>
  );
}
