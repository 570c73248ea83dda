import {
  getMeOptions,
  listScheduleInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPaging } from '@/lib/api/paging';
import { queryClient } from '@/lib/api/query-client';
import { MAX_PERSISTED_PAGE_COUNT, saveOfflineCache } from '@/lib/offline/offline-cache';
import type { PushService } from '@/lib/services/push-service';
import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { useSessionStore } from '@/lib/stores/session-store';

import { receiveMissedNotifications } from './receive-notifications';
import { buildShiftReminders } from './shift-reminders';

/** Alerts new notifications, and updates the offline schedule and its reminders. */
export async function refreshInBackground(pushService: PushService): Promise<void> {
  if (!useSessionStore.getState().session) return;
  const { role } = await queryClient.ensureQueryData(getMeOptions());
  await receiveMissedNotifications(pushService, role);
  if (role !== 'professional') return;

  const { pages } = await queryClient.fetchInfiniteQuery({
    ...listScheduleInfiniteOptions({ query: { period: 'upcoming' } }),
    ...cursorPaging,
    pages: MAX_PERSISTED_PAGE_COUNT,
    staleTime: 0,
  });
  // Timers stop when the task ends, so a throttled write would be lost with the process.
  await saveOfflineCache();
  const applications = pages.flatMap((page) => page.items);
  const { reminderLeadMinutes } = usePreferencesStore.getState();
  await pushService.replaceReminders(buildShiftReminders(applications, reminderLeadMinutes));
}
