import { AppState } from 'react-native';

import type { Notification, Role } from '@/lib/api/generated';
import { listNotificationsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import type { PushService } from '@/lib/services/push-service';
import { useReceivedNotificationsStore } from '@/lib/stores/received-notifications-store';

import { getNotificationTarget } from './notification-target';

export async function receiveNotification(
  pushService: PushService,
  notification: Notification,
  role: Role,
): Promise<void> {
  const { id, title, body, silent, readAt } = notification;
  useReceivedNotificationsStore.getState().addIds([id]);
  if (silent || readAt) return;
  await pushService.showAlert({
    id,
    title,
    body,
    target: getNotificationTarget(notification, role),
  });
}

/** Alerts what arrived without a connection, unless the open app already shows it on the bell. */
export async function receiveMissedNotifications(
  pushService: PushService,
  role: Role,
): Promise<void> {
  const { items } = await queryClient.fetchQuery({ ...listNotificationsOptions(), staleTime: 0 });
  const { ids, addIds } = useReceivedNotificationsStore.getState();
  const missedNotifications = items.filter(({ id }) => !ids.includes(id));
  addIds(items.map(({ id }) => id));
  if (AppState.currentState === 'active') return;
  for (const notification of missedNotifications.reverse()) {
    await receiveNotification(pushService, notification, role);
  }
}
