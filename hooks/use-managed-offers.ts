import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  cancelOffer,
  deleteDraftOffer,
  publishOffer,
  updateOffer,
  type Offer,
  type OfferHistoryEntry,
  type OfferPreview,
  type OfferStatus,
  type OfferSummary,
  type UpdateOfferRequest,
} from '@/lib/api/generated';
import {
  getOfferSummaryOptions,
  listOfferHistoryInfiniteOptions,
  listOffersInfiniteOptions,
  listRecentOffersOptions,
  previewOfferOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import type { OfferFormValues } from '@/lib/validation/offer';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';

export function useManagedOffers(status: OfferStatus): InfiniteList<Offer> {
  return useInfiniteList(listOffersInfiniteOptions({ query: { status } }));
}

export function useOfferSummary(): UseQueryResult<OfferSummary> {
  return useQuery(getOfferSummaryOptions());
}

export function useRecentOffers(): UseQueryResult<Offer[]> {
  return useQuery({ ...listRecentOffersOptions(), select: ({ items }) => items });
}

export function useOfferHistory(id: string): InfiniteList<OfferHistoryEntry> {
  return useInfiniteList(listOfferHistoryInfiniteOptions({ path: { id } }));
}

/** The server's reading of the form's times; both results are absent until they are complete. */
export function useOfferPreview(values: OfferFormValues): {
  preview?: OfferPreview;
  error?: Error | null;
} {
  const { profession, date, startTime, endTime, isRecurring, weekdays, until } = values;
  const recurrence = isRecurring && weekdays.length > 0 && until !== '' && { weekdays, until };
  const isComplete = date !== '' && startTime !== '' && endTime !== '';
  const { data, error } = useQuery({
    ...previewOfferOptions({ query: { profession, date, startTime, endTime, ...recurrence } }),
    enabled: isComplete,
    placeholderData: keepPreviousData,
  });
  return isComplete ? { preview: error ? undefined : data, error } : {};
}

export function useUpdateOffer(id: string): UseMutationResult<Offer, Error, UpdateOfferRequest> {
  return useMutation({
    mutationFn: async (body) => (await updateOffer({ path: { id }, body })).data,
    meta: { invalidates: ['offer'] },
  });
}

export function usePublishOffer(id: string): UseMutationResult<Offer, Error, void> {
  return useMutation({
    mutationFn: async () => (await publishOffer({ path: { id } })).data,
    meta: { invalidates: ['offer'] },
  });
}

export function useCancelOffer(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => cancelOffer({ path: { id } }),
    meta: { invalidates: ['offer'] },
  });
}

/** `onDeleted` runs before the refetch, which would show the draft's screen as not found. */
export function useDeleteDraftOffer(
  id: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => deleteDraftOffer({ path: { id } }),
    onSuccess: onDeleted,
    meta: { invalidates: ['offer'] },
  });
}
