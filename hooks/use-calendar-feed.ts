import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type CalendarFeed,
  type CalendarFeedState,
  createCalendarFeed,
  revokeCalendarFeed,
} from '@/lib/api/generated';
import { getCalendarFeedOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useCalendarFeed(): UseQueryResult<CalendarFeedState> {
  return useQuery(getCalendarFeedOptions());
}

/** Revokes the previous link. The server keeps only a hash, so the URL cannot be read again. */
export function useCreateCalendarFeed(): UseMutationResult<CalendarFeed, Error, void> {
  return useMutation({
    mutationFn: async () => (await createCalendarFeed()).data,
    meta: { invalidates: ['account'] },
  });
}

export function useRevokeCalendarFeed(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => revokeCalendarFeed(),
    meta: { invalidates: ['account'] },
  });
}
