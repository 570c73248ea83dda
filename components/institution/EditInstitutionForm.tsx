import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useForm } from '@/hooks/use-form';
import { useSaveInstitution } from '@/hooks/use-institution';
import { useMe } from '@/hooks/use-me';
import { useToast } from '@/hooks/use-toast';
import type { Institution } from '@/lib/api/generated';
import { navigateBack } from '@/lib/navigation';
import { getInstitutionFormValues, institutionFormSchema } from '@/lib/validation/institution';

import { InstitutionFields } from './InstitutionFields';

export function EditInstitutionForm({
  header,
  institution,
}: {
  header: ReactElement;
  institution: Institution;
}): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const save = useSaveInstitution(institution);
  const form = useForm({
    schema: institutionFormSchema,
    initialValues: getInstitutionFormValues(useMe().data?.displayName, institution),
    onSubmit: async (details) => {
      await save.mutateAsync(details);
      showSuccess(t('common.saved'));
      navigateBack('/manager/institution');
    },
  });
  const { name, address } = form.values;
  const clearsVerification =
    institution.verified &&
    (name.trim() !== institution.name || address.trim() !== institution.address);

  return (
    <Screen
      header={header}
      footer={<SubmitButton form={form} label={t('common.save')} />}
      footerCaption={clearsVerification ? t('institution.edit.clearsVerification') : undefined}
    >
      <OfflineBanner />
      {institution.verified && (
        <Banner
          tone={clearsVerification ? 'warning' : 'accent'}
          message={t('institution.edit.verificationNotice')}
        />
      )}
      <InstitutionFields form={form} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
