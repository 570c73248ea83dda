import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import type { OfferForm } from '@/hooks/use-offer-form';
import { spacing } from '@/lib/theme';

const NUMBER_FIELD_MIN_WIDTH = 130;

interface PayFieldsProps {
  form: OfferForm;
  currency: string;
  areTermsLocked: boolean;
}

export function PayFields({ form, currency, areTermsLocked }: PayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hint = areTermsLocked ? t('managerOffers.form.lockedHint') : undefined;
  return (
    <>
      <TextField
        field={form.getField('notes')}
        label={t('managerOffers.form.notes')}
        placeholder={t('managerOffers.form.notesPlaceholder')}
        multiline
      />
      <FieldRow minFieldWidth={NUMBER_FIELD_MIN_WIDTH}>
        <TextField
          field={form.getField('hourlyRate')}
          label={t('managerOffers.form.hourlyRate')}
          hint={hint}
          inputMode="decimal"
          accessory={<Unit label={currency} />}
          readOnly={areTermsLocked}
        />
        <TextField
          field={form.getField('breakMinutes')}
          label={t('managerOffers.form.break')}
          hint={hint}
          inputMode="numeric"
          accessory={<Unit label={t('managerOffers.form.minutesUnit')} />}
          readOnly={areTermsLocked}
        />
      </FieldRow>
    </>
  );
}

function Unit({ label }: { label: string }): ReactElement {
  return (
    <Text color="onSurfaceMuted" style={{ marginRight: spacing.md }}>
      {label}
    </Text>
  );
}
