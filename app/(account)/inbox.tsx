import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkAllReadButton } from '@/components/notifications/MarkAllReadButton';
import { NotificationList } from '@/components/notifications/NotificationList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBadges } from '@/hooks/use-badges';

export default function InboxRoute(): ReactElement {
  const { t } = useTranslation();
  const count = useBadges().unreadNotificationCount;
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          variant="back"
          eyebrow={count > 0 ? t('inbox.unreadCount', { count }) : t('inbox.eyebrow')}
          title={t('inbox.title')}
        />
      }
      footer={count > 0 && <MarkAllReadButton />}
    >
      <NotificationList />
    </Screen>
  );
}
