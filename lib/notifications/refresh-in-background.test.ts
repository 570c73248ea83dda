import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearOfflineCache, openOfflineCache } from '@/lib/offline/offline-cache';
import { useSessionStore } from '@/lib/stores/session-store';
import {
  buildApplication,
  buildNotification,
  buildOffer,
  buildPage,
  buildUser,
} from '@/tests/support/builders';
import { stubApi } from '@/tests/support/stub-api';
import { createTestPushService } from '@/tests/support/test-services';

import { refreshInBackground } from './refresh-in-background';

let pushService;

function stubAccount({ notifications = [], applications = [] }) {
  const user = buildUser();
  useSessionStore.setState({ session: { token: 'token', userId: user.id } });
  stubApi({
    'GET /me': user,
    'GET /notifications': buildPage(notifications),
    'GET /schedule': buildPage(applications),
  });
}

beforeEach(() => {
  pushService = createTestPushService();
});

afterEach(clearOfflineCache);

test('alerts an unread notification once across runs', async () => {
  stubAccount({ notifications: [buildNotification({ title: 'Shift confirmed' })] });

  await refreshInBackground(pushService);
  await refreshInBackground(pushService);

  expect(pushService.alerts.map(({ title }) => title)).toEqual(['Shift confirmed']);
});

test.each([{ silent: true }, { readAt: '2027-01-05T09:00:00Z' }])(
  'does not alert a notification with %j',
  async (fields) => {
    stubAccount({ notifications: [buildNotification(fields)] });

    await refreshInBackground(pushService);

    expect(pushService.alerts).toEqual([]);
  },
);

test('removes the reminder of a shift that was cancelled while the app was closed', async () => {
  const offer = buildOffer();
  stubAccount({ applications: [buildApplication(offer, { status: 'selected' })] });
  await refreshInBackground(pushService);
  expect(pushService.reminders).toHaveLength(1);

  stubAccount({ applications: [buildApplication(offer, { status: 'cancelled' })] });
  await refreshInBackground(pushService);

  expect(pushService.reminders).toEqual([]);
});

test('stores the refreshed schedule before the task ends', async () => {
  const offer = buildOffer();
  stubAccount({ applications: [buildApplication(offer)] });
  await openOfflineCache('user-id');

  await refreshInBackground(pushService);

  expect(await AsyncStorage.getItem('wardline.offline-cache')).toContain(offer.id);
});

test('sends no request without a session', async () => {
  const requests = stubApi({});

  await refreshInBackground(pushService);

  expect(requests).toEqual([]);
});
