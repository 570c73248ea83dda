import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsNotificationPermissionDenied } from '@/hooks/use-notification-permission';
import { useOpenSettings } from '@/hooks/use-open-settings';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  if (!useIsNotificationPermissionDenied()) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t('settings.notifications.blocked')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
