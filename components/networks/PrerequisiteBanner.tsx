import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/hooks/use-me';

type Prerequisite = 'profile' | 'document';

const hrefs = { profile: '/profile-setup', document: '/documents' } as const;

/** What the professional must do before a join request can be sent. */
export function useMissingPrerequisite(): Prerequisite | undefined {
  const onboarding = useMe().data?.onboarding;
  if (!onboarding?.hasProfile) return 'profile';
  return onboarding.hasDocument ? undefined : 'document';
}

export function PrerequisiteBanner({
  prerequisite,
  onNavigate,
}: {
  prerequisite: Prerequisite;
  onNavigate?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={t('networks.prerequisite.title')}
      message={t(`networks.prerequisite.${prerequisite}`)}
      action={{
        label: t(`networks.prerequisite.${prerequisite}Action`),
        onPress: () => {
          onNavigate?.();
          router.push(hrefs[prerequisite]);
        },
      }}
    />
  );
}
