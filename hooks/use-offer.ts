import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Offer } from '@/lib/api/generated';
import { getOfferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { findListedOffer } from '@/lib/offline/find-listed-offer';

/**
 * Reads an offer, starting from its copy in a cached list so that it opens at once and offline.
 * That copy lacks the single-offer fields (`warnings`, `confirmsInstantly`, ...): enable an action
 * that depends on them only when `isFetchedAfterMount && !isError`.
 */
export function useOffer(id: string): UseQueryResult<Offer> {
  return useQuery({
    ...getOfferOptions({ path: { id } }),
    initialData: () => findListedOffer(id)?.offer,
    initialDataUpdatedAt: () => findListedOffer(id)?.updatedAt,
    refetchOnMount: 'always',
  });
}
