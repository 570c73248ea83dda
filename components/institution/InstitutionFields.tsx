import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/OptionSheet';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { FieldBinding, Form } from '@/hooks/use-form';
import { zAddress, zInstitutionKind, zSector } from '@/lib/api/generated/zod.gen';
import { institutionKindIcons } from '@/lib/icons';
import type { InstitutionFormValues } from '@/lib/validation/institution';

import { PinField } from './PinField';

// Hermes cannot list zones or currencies. The device's own are always offered as well.
const COMMON_TIME_ZONES = [
  'Europe/Paris',
  'Europe/Brussels',
  'Europe/Luxembourg',
  'Europe/Amsterdam',
  'Europe/Zurich',
  'Europe/London',
  'Europe/Dublin',
  'America/Guadeloupe',
  'America/Martinique',
  'America/Cayenne',
  'America/Toronto',
  'Indian/Reunion',
  'Indian/Mayotte',
  'Pacific/Noumea',
  'Pacific/Tahiti',
];
const COMMON_CURRENCIES = ['EUR', 'CHF', 'GBP', 'CAD', 'USD', 'XPF'];

function toOptions(values: (string | null)[]): Option<string>[] {
  return [...new Set(values)].flatMap((value) =>
    value ? { value, label: value.replace(/_/g, ' ') } : [],
  );
}

export function DisplayNameField({
  field,
  onSubmitEditing,
}: {
  field: FieldBinding<string>;
  onSubmitEditing?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      field={field}
      label={t('institution.form.displayName')}
      hint={t('institution.form.displayNameHint')}
      autoCapitalize="words"
      autoComplete="name"
      {...(onSubmitEditing && { onSubmitEditing })}
    />
  );
}

export function InstitutionFields({ form }: { form: Form<InstitutionFormValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <DisplayNameField field={form.getField('displayName')} />
        <TextField
          field={form.getField('name')}
          label={t('institution.form.name')}
          autoCapitalize="words"
          textContentType="organizationName"
        />
        <FieldRow>
          <SelectField
            field={form.getField('kind')}
            label={t('institution.form.kind')}
            options={zInstitutionKind.options.map((value) => ({
              value,
              label: t(`common.institutionKind.${value}`),
              icon: institutionKindIcons[value],
            }))}
          />
          <SelectField
            field={form.getField('sector')}
            label={t('institution.form.sector')}
            options={zSector.options.map((value) => ({
              value,
              label: t(`common.sector.${value}`),
            }))}
          />
        </FieldRow>
        <TextField
          field={form.getField('phone')}
          label={t('institution.form.phone')}
          hint={t('institution.form.phoneHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      </Card>

      <SectionHeader title={t('institution.form.location')} />
      <Card>
        <TextField
          field={form.getField('address')}
          label={t('institution.form.address')}
          placeholder={t('institution.form.addressPlaceholder')}
          autoComplete="street-address"
          autoCorrect={false}
          maxLength={zAddress.maxLength ?? undefined}
          // Closing the keyboard uncovers the map.
          onSubmitEditing={Keyboard.dismiss}
        />
        <PinField form={form} />
      </Card>

      <SectionHeader title={t('institution.form.regional')} />
      <Card>
        <FieldRow>
          <SelectField
            field={form.getField('timeZone')}
            label={t('institution.form.timeZone')}
            options={toOptions([
              getCalendars()[0].timeZone,
              ...COMMON_TIME_ZONES,
              form.values.timeZone,
            ])}
          />
          <SelectField
            field={form.getField('currency')}
            label={t('institution.form.currency')}
            options={toOptions([
              getLocales()[0].currencyCode,
              ...COMMON_CURRENCIES,
              form.values.currency,
            ])}
          />
        </FieldRow>
      </Card>
    </>
  );
}
