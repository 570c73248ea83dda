import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useToast } from '@/hooks/use-toast';
import type { Profile } from '@/lib/api/generated';
import { navigateBack } from '@/lib/navigation';

import { ProfileFields } from './ProfileFields';

export function EditProfileForm({
  header,
  profile,
}: {
  header: ReactElement;
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const form = useProfileForm(profile, () => {
    showSuccess(t('common.saved'));
    navigateBack('/profile');
  });
  return (
    <Screen
      header={header}
      footer={<SubmitButton form={form} label={t('common.save')} disabled={!form.isValid} />}
    >
      <OfflineBanner />
      <ProfileFields form={form} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
