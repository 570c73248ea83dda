import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Prerequisite } from '@/hooks/use-missing-prerequisite';

const hrefs = { profile: '/profile-setup', document: '/documents' } as const;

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
