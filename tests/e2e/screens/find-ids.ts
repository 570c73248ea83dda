import { format, subMonths } from 'date-fns';

import * as sdk from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';

/** Finds, in the dev seed, the id that replaces `[id]` in a route. */
export type IdFinder = (client: Client, now: Date) => Promise<string | undefined>;

export function findOffer(
  isMatch: (offer: sdk.Offer) => boolean,
  status?: sdk.OfferStatus,
): IdFinder {
  return async (client) =>
    (await sdk.listOffers({ client, query: { status } })).data.items.find(isMatch)?.id;
}

export function findMembership(status: sdk.MembershipStatus): IdFinder {
  return async (client) =>
    (await sdk.listMemberships({ client, query: { status } })).data.items[0]?.id;
}

/** The latest shift, which is far enough ahead to be cancelled. */
export const findConfirmedOffer: IdFinder = async (client) => {
  const query = { period: 'upcoming', status: 'selected' } as const;
  return (await sdk.listSchedule({ client, query })).data.items.at(-1)?.offerId;
};

export const findImageDocument: IdFinder = async (client) =>
  (await sdk.listDocuments({ client })).data.items.find(({ mime }) => mime.startsWith('image/'))
    ?.id;

/** The latest timesheet. On the first day of a month, only the previous month has any. */
export const findTimesheet: IdFinder = async (client, now) => {
  const pages = await Promise.all(
    [subMonths(now, 1), now].map((date) =>
      sdk.listTimesheets({ client, query: { month: format(date, 'yyyy-MM'), limit: 100 } }),
    ),
  );
  return pages.flatMap(({ data }) => data.items).at(-1)?.id;
};
