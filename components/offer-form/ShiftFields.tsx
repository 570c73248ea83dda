import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DateField, TimeField } from '@/components/form/DateTimeFields';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOfferTypeOptions, useProfessionOptions } from '@/hooks/use-enum-options';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { OfferForm } from '@/hooks/use-offer-form';
import type { OfferPreview } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { countDaysBetween } from '@/lib/format/wall-clock';

const TIME_FIELD_MIN_WIDTH = 110;

interface ShiftFieldsProps {
  form: OfferForm;
  today: string;
  areTermsLocked: boolean;
}

export function ShiftFields({ form, today, areTermsLocked }: ShiftFieldsProps): ReactElement {
  const { t } = useTranslation();
  const offerTypeOptions = useOfferTypeOptions();
  const professionOptions = useProfessionOptions();
  return (
    <Card>
      <TextField
        field={form.getField('department')}
        label={t('managerOffers.form.department')}
        placeholder={t('managerOffers.form.departmentPlaceholder')}
        autoCapitalize="sentences"
        onSubmitEditing={Keyboard.dismiss}
        readOnly={areTermsLocked}
      />
      <SegmentedControl
        label={t('managerOffers.form.type')}
        options={offerTypeOptions}
        value={form.values.type}
        onChange={form.getField('type').onChange}
      />
      <FieldRow>
        <SelectField
          field={form.getField('profession')}
          label={t('managerOffers.form.profession')}
          options={professionOptions}
          disabled={areTermsLocked}
        />
        <DateField
          field={form.getField('date')}
          label={t(
            form.values.isRecurring ? 'managerOffers.form.firstDate' : 'managerOffers.form.date',
          )}
          minimumDate={today}
          disabled={areTermsLocked}
        />
      </FieldRow>
      <Column gap="xs">
        <FieldRow minFieldWidth={TIME_FIELD_MIN_WIDTH}>
          <TimeField
            field={form.getField('startTime')}
            label={t('managerOffers.form.start')}
            disabled={areTermsLocked}
          />
          <TimeField
            field={form.getField('endTime')}
            label={t('managerOffers.form.end')}
            disabled={areTermsLocked}
          />
        </FieldRow>
        {form.preview && <ShiftTiming preview={form.preview} />}
      </Column>
    </Card>
  );
}

function ShiftTiming({ preview }: { preview: OfferPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const now = useNow();
  const parts = [
    formatDuration(preview.durationMinutes),
    countDaysBetween(preview.start, preview.end) > 0 && t('managerOffers.form.endsNextDay'),
    Date.parse(preview.start) > now &&
      t('managerOffers.terms.starts', { time: formatRelativeTime(preview.start, now) }),
  ];
  return (
    <Text variant="caption" color="onSurfaceMuted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
