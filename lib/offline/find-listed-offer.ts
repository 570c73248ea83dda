import type { InfiniteData } from '@tanstack/react-query';

import type { Application, Offer } from '@/lib/api/generated';
import { parseQueryKey, queryClient } from '@/lib/api/query-client';

type OfferListPage = { items: (Offer | Application)[] };

const offerListOperationIds = ['listOffers', 'listSchedule', 'getScheduleMonth'];

function getListedOffers(data: OfferListPage | InfiniteData<OfferListPage>): Offer[] {
  return ('pages' in data ? data.pages : [data])
    .flatMap((page) => page.items)
    .flatMap((item) => {
      if (!('offerId' in item)) return item;
      return item.offer ? { ...item.offer, applicationStatus: item.status } : [];
    });
}

/** Returns the most recently fetched copy of an offer in the cached feed and schedule. */
export function findListedOffer(id: string): { offer: Offer; updatedAt: number } | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .filter(({ queryKey }) => offerListOperationIds.includes(parseQueryKey(queryKey).operationId))
    .map((query) => query.state)
    .filter((state) => state.data !== undefined)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of states) {
    const offer = getListedOffers(data as OfferListPage).find((listed) => listed.id === id);
    if (offer) return { offer, updatedAt: dataUpdatedAt };
  }
  return undefined;
}
