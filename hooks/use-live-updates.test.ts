import { useQuery } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { countFeedOffersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { buildNotification } from '@/tests/support/builders';
import { renderHookWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';
import { createTestPushService } from '@/tests/support/test-services';

import { useLiveUpdates } from './use-live-updates';

/** The stubbed offer count equals the number of requests for it. */
async function renderOfferCount() {
  let requestCount = 0;
  stubApi({ 'GET /offers/count': () => ({ count: ++requestCount }) });
  const pushService = createTestPushService();
  const { result } = renderHookWithProviders(
    () => {
      useLiveUpdates('professional');
      return useQuery(countFeedOffersOptions()).data?.count;
    },
    { services: { pushService } },
  );
  await waitFor(() => expect(result.current).toBe(1));
  return { pushService, result };
}

test('refetches once for a burst of changes', async () => {
  const { pushService, result } = await renderOfferCount();

  for (let index = 0; index < 50; index++)
    pushService.emitMessage({ type: 'change', resource: 'offer' });

  await waitFor(() => expect(result.current).toBe(2));
});

test('raises an alert for a notification', async () => {
  const { pushService } = await renderOfferCount();
  const notification = buildNotification({ offerId: 'o1' });

  pushService.emitMessage({ type: 'notification', notification });

  expect(pushService.alerts).toMatchObject([
    { title: notification.title, target: { href: '/offer/o1' } },
  ]);
});

test('refetches without an alert for a silent notification', async () => {
  const { pushService, result } = await renderOfferCount();

  pushService.emitMessage({
    type: 'notification',
    notification: buildNotification({ offerId: 'o1', silent: true }),
  });

  await waitFor(() => expect(result.current).toBe(2));
  expect(pushService.alerts).toEqual([]);
});
