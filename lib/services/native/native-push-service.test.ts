import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from './native-push-service';

const mockScheduledRequests = new Map();

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
// The push-token functions, which contact a third party, are absent: calling one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) =>
    mockScheduledRequests.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockScheduledRequests.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockScheduledRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledRequests.clear(),
}));

const HOUR_MS = 3_600_000;
const nativeModule = jest.mocked(Notifications);
const alert = {
  id: 'alert-1',
  title: 'New offer',
  body: 'Cardiology',
  target: { href: '/offer/1' },
};
const tapResponse = { notification: { request: { content: { data: alert.target } } } };
let pushService;

function buildReminder(id: string, delayMs = HOUR_MS) {
  return { ...alert, id, triggerAt: Date.now() + delayMs };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockScheduledRequests.clear();
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
  pushService = createNativePushService('https://api.wardline.test');
});

describe('register', () => {
  test('returns the same push id every time', async () => {
    expect(await pushService.register()).toBe(await pushService.register());
  });

  test('asks for permission once the Android channels exist', async () => {
    let channelIds;
    nativeModule.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIds = nativeModule.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    });

    await pushService.register();

    expect(channelIds).toEqual(Platform.OS === 'android' ? ['updates', 'reminders'] : []);
  });

  test.each([
    ['denied', true],
    ['undetermined', false],
    ['granted', false],
  ])('reports the permission status %s as isPermissionDenied=%s', async (status, expected) => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ status });

    expect(await pushService.isPermissionDenied()).toBe(expected);
  });

  test('reports no denial before the first request on Android 13', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await pushService.isPermissionDenied()).toBe(false);
  });

  test('reports a refused request even if it may be repeated', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await pushService.register();

    expect(await pushService.isPermissionDenied()).toBe(true);
  });

  test('does not ask again after a permanent denial', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await pushService.register();

    expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('alerts', () => {
  test('shows an alert at once, with its target', async () => {
    await pushService.showAlert(alert);

    expect(mockScheduledRequests.get(alert.id)).toMatchObject({
      content: { title: alert.title, body: alert.body, data: alert.target },
      trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
    });
  });

  test('shows a banner while the app is open', async () => {
    const [handler] = nativeModule.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('reports a tapped alert', () => {
    const handleOpen = jest.fn();
    pushService.onAlertOpen(handleOpen);

    nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

    expect(handleOpen.mock.calls).toEqual([[alert.target]]);
  });

  test('reports and consumes the alert that launched the app', () => {
    nativeModule.getLastNotificationResponse.mockReturnValue(tapResponse);
    const handleOpen = jest.fn();

    pushService.onAlertOpen(handleOpen);

    expect(handleOpen.mock.calls).toEqual([[alert.target]]);
    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('reminders', () => {
  test('schedules a reminder at its trigger time', async () => {
    const reminder = buildReminder('reminder-1');

    await pushService.replaceReminders([reminder]);

    expect(mockScheduledRequests.get(reminder.id).trigger).toEqual({
      type: 'date',
      date: reminder.triggerAt,
      channelId: 'reminders',
    });
  });

  test('skips a reminder whose trigger time has passed', async () => {
    await pushService.replaceReminders([buildReminder('reminder-1', -HOUR_MS)]);

    expect(mockScheduledRequests.size).toBe(0);
  });

  test('cancels a reminder that is no longer listed', async () => {
    await pushService.replaceReminders([buildReminder('removed'), buildReminder('kept')]);

    await pushService.replaceReminders([buildReminder('kept')]);

    expect([...mockScheduledRequests.keys()]).toEqual(['kept']);
  });
});

describe('clear', () => {
  test('cancels reminders that were still being scheduled', async () => {
    await Promise.all([
      pushService.replaceReminders([buildReminder('first'), buildReminder('second')]),
      pushService.clear(),
    ]);

    expect(mockScheduledRequests.size).toBe(0);
  });

  test('dismisses delivered alerts', async () => {
    await pushService.clear();

    expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});
