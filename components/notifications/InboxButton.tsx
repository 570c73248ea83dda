import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useBadges } from '@/hooks/use-badges';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const count = useBadges().unreadNotificationCount;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('inbox.buttonWithUnread', { count }) : t('inbox.title')}
      badgeCount={count}
      onPress={() => router.push('/inbox')}
    />
  );
}
