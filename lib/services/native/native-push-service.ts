import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import { openLiveSocket } from '@/lib/notifications/live-socket';
import { getPushId } from '@/lib/notifications/push-id';
import type { AlertTarget, PushAlert, PushService, Reminder } from '@/lib/services/push-service';

const channelIds = ['updates', 'reminders'] as const;

/** Android shows its permission prompt only once a channel exists. */
async function requestPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const channelId of channelIds) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t(`inbox.channels.${channelId}`),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

async function scheduleAlert(
  { id, title, body, target }: PushAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const reminderIds = new Set(reminders.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!reminderIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const reminder of reminders) {
    if (reminder.triggerAt <= Date.now()) continue;
    await scheduleAlert(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.triggerAt,
      channelId: 'reminders',
    });
  }
}

async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToAlertOpen(handler: (target: AlertTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const data = response?.notification.request.content.data;
    if (typeof data?.href !== 'string') return;
    Notifications.clearLastNotificationResponse();
    handler(data as AlertTarget);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativePushService(apiUrl: string): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Reminder updates run in order, so that none is scheduled after a sign-out's `clear`.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  let hasRequestedPermission = false;

  return {
    async register() {
      hasRequestedPermission = true;
      await requestPermission();
      return getPushId();
    },
    async isPermissionDenied() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // From Android 13, the status is also `denied` before the first request.
      return status === 'denied' && (hasRequestedPermission || !canAskAgain);
    },
    onMessage: (handler) => openLiveSocket(apiUrl, handler),
    showAlert: (alert) =>
      scheduleAlert(alert, Platform.OS === 'android' ? { channelId: 'updates' } : null),
    onAlertOpen: subscribeToAlertOpen,
    replaceReminders: (reminders) => enqueueUpdate(() => replaceReminders(reminders)),
    clear: () => enqueueUpdate(clearNotifications),
  };
}
