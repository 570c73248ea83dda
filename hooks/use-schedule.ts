import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type Application,
  type Offer,
  type ScheduleMonth,
  type SchedulePeriod,
  setUnavailability,
  type UnavailabilityRequest,
} from '@/lib/api/generated';
import {
  getScheduleMonthOptions,
  listScheduleInfiniteOptions,
  listScheduleOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { type InfiniteList, useInfiniteList } from './use-infinite-list';

export function useSchedule(period: SchedulePeriod): InfiniteList<Application> {
  return useInfiniteList(listScheduleInfiniteOptions({ query: { period } }));
}

export function useScheduleMonth(month: string): UseQueryResult<ScheduleMonth> {
  return useQuery(getScheduleMonthOptions({ query: { month } }));
}

/** The running or next confirmed shift. It needs a request only if the loaded pages hold none. */
export function useNextShift(now: number): Offer | undefined {
  function findNextShift(applications: Application[] = []): Offer | undefined {
    return applications.find(
      ({ status, offer }) => status === 'selected' && offer && Date.parse(offer.end) > now,
    )?.offer;
  }

  const upcoming = useSchedule('upcoming');
  const listedShift = findNextShift(upcoming.data);
  const needsRequest = !listedShift && upcoming.hasNextPage;
  const confirmed = useQuery({
    ...listScheduleOptions({ query: { period: 'upcoming', status: 'selected', limit: 1 } }),
    enabled: needsRequest,
  });
  return needsRequest ? findNextShift(confirmed.data?.items) : listedShift;
}

export function useSetUnavailability(): UseMutationResult<unknown, Error, UnavailabilityRequest> {
  return useMutation({
    mutationFn: (body) => setUnavailability({ body }),
    meta: { invalidates: ['account'] },
  });
}
