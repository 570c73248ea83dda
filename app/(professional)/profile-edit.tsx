import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfile } from '@/hooks/use-profile';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useToast } from '@/hooks/use-toast';
import type { Profile } from '@/lib/api/generated';

export default function ProfileEditScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProfile();
  const header = (
    <ScreenHeader
      variant="back"
      eyebrow={t('profile.title')}
      title={t('profile.edit')}
      fallbackHref="/profile"
    />
  );
  if (query.data) return <ProfileEditor header={header} profile={query.data} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function ProfileEditor({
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
      <ProfileFields form={form} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
