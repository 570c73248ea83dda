import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Offer } from '@/lib/api/generated';
import { getOfferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { findListedOffer } from '@/lib/offline/find-listed-offer';

/**
 * Reads an offer, starting from its copy in a cached list so that it opens at once and offline.
 * That copy lacks the single-offer fields (`warnings`, `confirmsInstantly`, ...): enable an action
 * that depends on them only when `isFetchedAfterMount && !isError`.
 */
export function useOffer(id: string): UseQueryResult<Offer> {
  const listed = useMemo(() => findListedOffer(id), [id]);
  const query = useQuery({
    ...getOfferOptions({ path: { id } }),
    initialData: listed?.offer,
    initialDataUpdatedAt: listed?.updatedAt,
    refetchOnMount: 'always',
  });
  if (!listed || !query.data || listed.updatedAt <= query.dataUpdatedAt) return query;

  // Live updates refetch the lists but not a closed screen's offer, whose status may be outdated.
  const { warnings, restDetails, timesheetId } = query.data;
  const data = { ...listed.offer, warnings, restDetails, timesheetId };
  return { ...query, data, dataUpdatedAt: listed.updatedAt };
}
