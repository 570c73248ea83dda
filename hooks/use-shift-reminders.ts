import { useEffect } from 'react';

import { listScheduleInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { logError } from '@/lib/log-error';
import { buildShiftReminders } from '@/lib/notifications/shift-reminders';
import { MAX_PERSISTED_PAGE_COUNT } from '@/lib/offline/offline-cache';
import { useServices } from '@/lib/services/services-context';
import { usePreferencesStore } from '@/lib/stores/preferences-store';

import { useInfiniteList } from './use-infinite-list';

const PAGE_SIZE = 20;

/**
 * Keeps one reminder per confirmed shift. It shares the Schedule tab's query, so that tab works
 * offline even if it was never opened.
 */
export function useShiftReminders(isProfessional: boolean): void {
  const { pushService } = useServices();
  const leadMinutes = usePreferencesStore((state) => state.reminderLeadMinutes);
  const language = usePreferencesStore((state) => state.language);
  const {
    data: applications,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useInfiniteList({
    ...listScheduleInfiniteOptions({ query: { period: 'upcoming' } }),
    enabled: isProfessional,
  });
  const needsNextPage =
    hasNextPage && (applications?.length ?? 0) < MAX_PERSISTED_PAGE_COUNT * PAGE_SIZE;

  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage, applications]);

  // `language` is a dependency because a reminder's text is translated when it is scheduled.
  useEffect(() => {
    if (!applications) return;
    pushService.replaceReminders(buildShiftReminders(applications, leadMinutes)).catch(logError);
  }, [pushService, applications, leadMinutes, language]);
}
