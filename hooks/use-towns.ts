import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Town } from '@/lib/api/generated';
import {
  geocodeAddressOptions,
  listTownsOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import type { Bounds } from '@/lib/map/projection';

const MAX_LABEL_CANDIDATES = 100;

/** The most populous towns in `bounds`. A map works without them, so a failure yields none. */
export function useTownsInBounds(bounds: Bounds): Town[] {
  const { data } = useQuery({
    ...listTownsOptions({ query: { ...bounds, limit: MAX_LABEL_CANDIDATES } }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return data?.items ?? [];
}

/** The towns that `address` may mean, best first. */
export function useTownSuggestions(address: string): UseQueryResult<Town[]> {
  return useQuery({
    ...geocodeAddressOptions({ query: { address } }),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    enabled: address !== '',
  });
}
