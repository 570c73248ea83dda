import {
  createOffer,
  publishOffer,
  publishOfferSeries,
  updateOffer,
  type Offer,
} from '@/lib/api/generated';
import { getChangedFields } from '@/lib/changed-fields';
import type { OfferFields, OfferSubmission, Recurrence } from '@/lib/validation/offer';

import { getOfferFields } from './form-values';
import { listRecurrenceDates } from './recurrence';

export type SaveResult =
  | { kind: 'offer'; offer: Offer }
  /** `isOutdated`: an earlier attempt published the series, with other values than this one's. */
  | { kind: 'series'; offerCount: number; isOutdated: boolean };

interface NewOfferAttempt extends OfferSubmission {
  /** The same for every attempt of one form. */
  id: string;
  shouldPublish: boolean;
  /** Whether the server may have stored an earlier attempt, whose values it would then return. */
  isRetry: boolean;
}

function hasDifferences(offer: Offer, fields: OfferFields): boolean {
  return Object.keys(getChangedFields(getOfferFields(offer), fields)).length > 0;
}

function matchesSeries(offers: Offer[], fields: OfferFields, recurrence: Recurrence): boolean {
  const dates = listRecurrenceDates(fields.date, recurrence);
  return (
    offers.length === dates.length &&
    offers.every((offer, index) => !hasDifferences(offer, { ...fields, date: dates[index] ?? '' }))
  );
}

export async function saveNewOffer(attempt: NewOfferAttempt): Promise<SaveResult> {
  const { id, fields, recurrence, shouldPublish, isRetry } = attempt;
  if (recurrence) {
    const { items } = (await publishOfferSeries({ body: { id, offer: fields, ...recurrence } }))
      .data;
    const isOutdated = isRetry && !matchesSeries(items, fields, recurrence);
    return { kind: 'series', offerCount: items.length, isOutdated };
  }

  let offer = (await createOffer({ body: { id, ...fields } })).data;
  if (isRetry && hasDifferences(offer, fields)) {
    offer = (await updateOffer({ path: { id }, body: fields })).data;
  }
  if (shouldPublish) offer = (await publishOffer({ path: { id } })).data;
  return { kind: 'offer', offer };
}
