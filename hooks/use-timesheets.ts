import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ApproveAllRequest,
  type ApproveAllResult,
  approveAllTimesheets,
  approveTimesheet,
  correctTimesheet,
  type CorrectTimesheetRequest,
  markNoShow,
  reopenTimesheet,
  type Timesheet,
  type TimesheetStatus,
  type TimesheetSummary,
} from '@/lib/api/generated';
import {
  getTimesheetOptions,
  getTimesheetSummaryOptions,
  listTimesheetsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { type InfiniteList, useInfiniteList } from './use-infinite-list';

export function useTimesheets(month: string, status?: TimesheetStatus): InfiniteList<Timesheet> {
  return useInfiniteList(listTimesheetsInfiniteOptions({ query: { month, status } }));
}

export function useTimesheetSummary(month: string): UseQueryResult<TimesheetSummary> {
  return useQuery(getTimesheetSummaryOptions({ query: { month } }));
}

export function useTimesheet(id: string): UseQueryResult<Timesheet> {
  return useQuery(getTimesheetOptions({ path: { id } }));
}

export function useCorrectTimesheet(
  id: string,
): UseMutationResult<unknown, Error, CorrectTimesheetRequest> {
  return useMutation({
    mutationFn: (body) => correctTimesheet({ path: { id }, body }),
    meta: { invalidates: ['timesheet'] },
  });
}

/** Sends the version on screen, so a correction that the manager has not seen is refused. */
export function useApproveTimesheet(): UseMutationResult<unknown, Error, Timesheet> {
  return useMutation({
    mutationFn: ({ id, version }) => approveTimesheet({ path: { id }, query: { version } }),
    meta: { invalidates: ['timesheet'] },
  });
}

export function useApproveAllTimesheets(): UseMutationResult<
  ApproveAllResult,
  Error,
  ApproveAllRequest
> {
  return useMutation({
    mutationFn: async (body) => (await approveAllTimesheets({ body })).data,
    meta: { invalidates: ['timesheet'] },
  });
}

export function useMarkNoShow(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => markNoShow({ path: { id } }),
    meta: { invalidates: ['timesheet'] },
  });
}

export function useReopenTimesheet(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => reopenTimesheet({ path: { id } }),
    meta: { invalidates: ['timesheet'] },
  });
}
