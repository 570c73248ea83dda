import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CountFeedOffersData, Offer, OfferCount } from '@/lib/api/generated';
import {
  countFeedOffersOptions,
  listOffersInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { resolveDatePreset } from '@/lib/offers/date-presets';
import { useFeedFiltersStore } from '@/lib/stores/feed-filters-store';

import { type InfiniteList, useInfiniteList } from './use-infinite-list';

type FeedQuery = NonNullable<CountFeedOffersData['query']>;

/** The request parameters for the filters that the user has chosen. */
export function useFeedQuery(now: number): FeedQuery {
  const { type, dates, institution } = useFeedFiltersStore((state) => state.filters);
  const range = typeof dates === 'string' ? resolveDatePreset(dates, getDeviceDate(now)) : dates;
  return { type, institutionId: institution?.id, ...range };
}

export function useFeed(query: FeedQuery): InfiniteList<Offer> {
  return useInfiniteList(listOffersInfiniteOptions({ query }));
}

export function useFeedCount(query: FeedQuery): UseQueryResult<OfferCount> {
  return useQuery(countFeedOffersOptions({ query }));
}
