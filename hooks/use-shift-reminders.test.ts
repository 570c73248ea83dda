import { act, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { buildApplication, buildOffer, buildPage } from '@/tests/support/builders';
import { renderHookWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';
import { createTestPushService } from '@/tests/support/test-services';

import { useShiftReminders } from './use-shift-reminders';

const offer = buildOffer();

async function renderUntilScheduled() {
  const pushService = createTestPushService();
  renderHookWithProviders(() => useShiftReminders(true), { services: { pushService } });
  await waitFor(() => expect(pushService.reminders).toHaveLength(1));
  return pushService;
}

test('schedules a reminder for a shift beyond the first page', async () => {
  const firstPage = buildPage([buildApplication(buildOffer(), { status: 'applied' })], 'page-2');
  stubApi({
    'GET /schedule': ({ query }) =>
      query.cursor ? buildPage([buildApplication(offer)]) : firstPage,
  });

  const pushService = await renderUntilScheduled();

  expect(pushService.reminders[0].target.href).toBe(`/offer/${offer.id}`);
});

test('reschedules without a request when the lead time changes', async () => {
  const requests = stubApi({ 'GET /schedule': buildPage([buildApplication(offer)]) });
  const pushService = await renderUntilScheduled();

  await act(async () => usePreferencesStore.getState().setReminderLeadMinutes(30));

  expect(pushService.reminders[0].triggerAt).toBe(Date.parse(offer.start) - 30 * 60_000);
  expect(requests).toHaveLength(1);
});
