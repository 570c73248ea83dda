import type { Offer } from '@/lib/api/generated';

export const CANCELLATION_NOTICE_MS = 24 * 60 * 60 * 1000;

/** Where an offer stands for the calling professional; it decides the screen's one action. */
export type OfferStage = 'open' | 'applied' | 'cancellable' | 'committed' | 'completed' | 'closed';

export type OfferNotice =
  | 'applied'
  | 'confirmed'
  | 'completed'
  | 'notSelected'
  | 'reopened'
  | 'withdrawn'
  | 'seatCancelled'
  | 'offerCancelled'
  | 'filled'
  | 'started';

export function getOfferStage(offer: Offer, now: number): OfferStage {
  if (offer.applicationStatus === 'selected') {
    if (offer.timesheetId || now >= Date.parse(offer.end)) return 'completed';
    const deadline = offer.cancellationDeadline;
    return deadline && now <= Date.parse(deadline) ? 'cancellable' : 'committed';
  }
  if (offer.status !== 'open' || now >= Date.parse(offer.start)) return 'closed';
  return offer.applicationStatus === 'applied' ? 'applied' : 'open';
}

export function getOfferNotice(offer: Offer, stage: OfferStage): OfferNotice | undefined {
  const { status, applicationStatus } = offer;
  if (stage === 'applied' || stage === 'completed') return stage;
  if (applicationStatus === 'selected') return 'confirmed';
  if (status === 'cancelled') return 'offerCancelled';
  if (applicationStatus === 'cancelled') return 'seatCancelled';
  if (applicationStatus === 'not_selected') return stage === 'open' ? 'reopened' : 'notSelected';
  if (stage === 'closed') return status === 'filled' ? 'filled' : 'started';
  return applicationStatus === 'withdrawn' ? 'withdrawn' : undefined;
}
