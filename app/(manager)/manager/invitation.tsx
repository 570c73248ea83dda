import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/form/FormError';
import { DisplayNameField } from '@/components/institution/InstitutionFields';
import { CodeField } from '@/components/networks/CodeField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/use-form';
import { useAcceptInvitation } from '@/hooks/use-managers';
import { useMe } from '@/hooks/use-me';
import { useToast } from '@/hooks/use-toast';
import { invitationFormSchema } from '@/lib/validation/institution';

export default function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const acceptance = useAcceptInvitation();
  const form = useForm({
    schema: invitationFormSchema,
    initialValues: { code: '', displayName: useMe().data?.displayName ?? '' },
    fieldByErrorCode: { unknown_invitation_code: 'code' },
    onSubmit: async (values) => {
      const { name } = await acceptance.mutateAsync(values);
      showSuccess(t('institution.invitation.accepted', { name }));
      // The setup screen must not stay under the tabs, where Back would reach it.
      if (router.canDismiss()) router.dismissAll();
      router.replace('/manager/offers');
    },
  });

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/manager/setup"
          eyebrow={t('institution.managers.title')}
          title={t('institution.invitation.title')}
        />
      }
      footer={
        <>
          <FormError form={form} />
          <Button
            requiresNetwork
            label={t('institution.invitation.submit')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <OfflineBanner />
      <Card>
        <Text color="onSurfaceVariant">{t('institution.invitation.explanation')}</Text>
        <CodeField
          autoFocus
          field={form.getField('code')}
          label={t('institution.managers.invitationCode')}
        />
        <DisplayNameField field={form.getField('displayName')} onSubmitEditing={form.submit} />
      </Card>
    </Screen>
  );
}
