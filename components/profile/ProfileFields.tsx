import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { useProfessionOptions } from '@/hooks/use-enum-options';
import type { Form } from '@/hooks/use-form';
import type { ProfileValues } from '@/hooks/use-profile-form';

export function ProfileFields({ form }: { form: Form<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  const professionOptions = useProfessionOptions();
  return (
    <>
      <Card>
        <FieldRow>
          <TextField
            field={form.getField('firstName')}
            label={t('profile.fields.firstName')}
            autoComplete="given-name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            field={form.getField('lastName')}
            label={t('profile.fields.lastName')}
            autoComplete="family-name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </FieldRow>
        <TextField
          field={form.getField('phone')}
          label={t('profile.fields.phone')}
          hint={t('profile.fields.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <SelectField
          field={form.getField('profession')}
          label={t('profile.fields.profession')}
          hint={t('profile.fields.professionHint')}
          options={professionOptions}
        />
        {form.values.profession === 'other' && (
          <TextField
            field={form.getField('professionOther')}
            label={t('profile.fields.professionOther')}
            placeholder={t('profile.fields.professionOtherPlaceholder')}
          />
        )}
        <TextField
          field={form.getField('licenceNumber')}
          label={t('profile.fields.licenceNumber')}
          hint={t('profile.fields.licenceHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      </Card>
    </>
  );
}
