import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditProfileForm } from '@/components/profile/EditProfileForm';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/use-profile';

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
  if (query.data) return <EditProfileForm header={header} profile={query.data} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
