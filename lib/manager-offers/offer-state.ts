import type { Offer, OfferStatus } from '@/lib/api/generated';
import { getMinutesUntil } from '@/lib/format/wall-clock';

const URGENT_LEAD_MINUTES = 24 * 60;
const CRITICAL_LEAD_MINUTES = 4 * 60;

/** Open or filled, and not started: the server accepts changes to it and to its seats. */
export function isOfferLive(offer: Offer, now: number): boolean {
  return (offer.status === 'open' || offer.status === 'filled') && Date.parse(offer.start) > now;
}

/** A started offer is past even before the server's job has marked it so. */
export function getEffectiveStatus(offer: Offer, now: number): OfferStatus {
  if (offer.status === 'draft' || offer.status === 'cancelled') return offer.status;
  return isOfferLive(offer, now) ? offer.status : 'past';
}

export function isOfferEditable(offer: Offer, now: number): boolean {
  return offer.status === 'draft' || isOfferLive(offer, now);
}

export function hasActiveApplicants(offer: Offer): boolean {
  return offer.filled > 0 || (offer.waitingCount ?? 0) > 0;
}

/** `danger`: a free seat hours before the start. `warning`: within a day, and nobody to select. */
export function getUrgencyTone(offer: Offer, now: number): 'danger' | 'warning' | undefined {
  if (getEffectiveStatus(offer, now) !== 'open') return undefined;
  const leadMinutes = getMinutesUntil(offer.start, now);
  if (leadMinutes <= CRITICAL_LEAD_MINUTES) return 'danger';
  const hasWaitingApplicants = (offer.waitingCount ?? 0) > 0;
  return leadMinutes < URGENT_LEAD_MINUTES && !hasWaitingApplicants ? 'warning' : undefined;
}
