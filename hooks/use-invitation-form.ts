import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { invitationFormSchema } from '@/lib/validation/institution';

import { type Form, useForm } from './use-form';
import { useAcceptInvitation } from './use-managers';
import { useMe } from './use-me';
import { useToast } from './use-toast';

export function useInvitationForm(): Form<{ code: string; displayName: string }> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const acceptance = useAcceptInvitation();
  return useForm({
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
}
