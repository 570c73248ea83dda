import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { releaseSeat, selectApplicant, type Application } from '@/lib/api/generated';
import { listApplicationsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';

/** Confirmed applications first, then waiting ones in order of application, then the others. */
export function useApplicants(offerId: string): InfiniteList<Application> {
  return useInfiniteList({
    ...listApplicationsInfiniteOptions({ path: { id: offerId } }),
    // Warnings and availability change with other employers' shifts, which send no live update.
    refetchOnMount: 'always',
  });
}

export function useSelectApplicant(): UseMutationResult<unknown, Error, Application> {
  return useMutation({
    mutationFn: ({ id, offerId }) =>
      selectApplicant({ path: { id: offerId }, body: { applicationId: id } }),
    meta: { invalidates: ['offer'] },
  });
}

export function useReleaseSeat(): UseMutationResult<unknown, Error, Application> {
  return useMutation({
    mutationFn: ({ id, offerId }) =>
      releaseSeat({ path: { id: offerId }, body: { applicationId: id } }),
    meta: { invalidates: ['offer'] },
  });
}
