import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNotifications } from '@/hooks/use-notifications';
import type { Notification } from '@/lib/api/generated';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { getHomeHref } from '@/lib/session/get-home-href';

import { NotificationRow } from './NotificationRow';

function getReceivedDate({ createdAt }: Notification): string {
  return getDeviceDate(new Date(createdAt));
}

export function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const { data: user } = useMe();
  return (
    <PagedList
      query={useNotifications()}
      ItemComponent={NotificationRow}
      variant="grouped"
      section={{
        getKey: getReceivedDate,
        getTitle: (notification) => formatDayLabel(getReceivedDate(notification)),
      }}
      empty={
        <EmptyState
          icon={Bell}
          title={t('inbox.empty.title')}
          message={t(`inbox.empty.${user?.role ?? 'professional'}`)}
          action={{
            label: t('inbox.empty.action'),
            variant: 'secondary',
            onPress: () => router.dismissTo(getHomeHref(user, null)),
          }}
        />
      }
    />
  );
}
