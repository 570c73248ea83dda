import type { Offer } from '@/lib/api/generated';
import { buildOffer } from '@/tests/support/builders';

import { getOfferNotice, getOfferStage } from './offer-stage';

const DEADLINE = '2027-01-14T07:00:00+01:00';
const BEFORE_DEADLINE = Date.parse('2027-01-12T09:00:00+01:00');
const confirmedOffer = buildOffer({
  status: 'filled',
  applicationStatus: 'selected',
  cancellationDeadline: DEADLINE,
});

describe('getOfferStage', () => {
  test('allows cancelling at the deadline itself', () => {
    expect(getOfferStage(confirmedOffer, Date.parse(DEADLINE))).toBe('cancellable');
  });

  test('refuses cancelling after the deadline', () => {
    expect(getOfferStage(confirmedOffer, Date.parse(DEADLINE) + 1)).toBe('committed');
  });

  test('completes a confirmed shift at its end', () => {
    expect(getOfferStage(confirmedOffer, Date.parse(confirmedOffer.end))).toBe('completed');
  });

  test('closes an offer at its start, before the server marks it past', () => {
    const offer = buildOffer({ status: 'open' });

    expect(getOfferStage(offer, Date.parse(offer.start))).toBe('closed');
  });

  test.each(['withdrawn', 'not_selected', 'cancelled'] as const)(
    'allows applying again from %s while the offer is open',
    (applicationStatus) => {
      expect(getOfferStage(buildOffer({ applicationStatus }), BEFORE_DEADLINE)).toBe('open');
    },
  );
});

test.each<[Offer['status'], Offer['applicationStatus'], string | undefined]>([
  ['open', undefined, undefined],
  ['open', 'applied', 'applied'],
  ['open', 'withdrawn', 'withdrawn'],
  ['open', 'not_selected', 'reopened'],
  ['open', 'cancelled', 'seatCancelled'],
  ['filled', 'selected', 'confirmed'],
  ['filled', 'not_selected', 'notSelected'],
  ['filled', undefined, 'filled'],
  ['cancelled', 'cancelled', 'offerCancelled'],
  ['past', undefined, 'started'],
])(
  'offer status %s with application status %s has notice %s',
  (status, applicationStatus, notice) => {
    const offer = buildOffer({ status, applicationStatus });

    expect(getOfferNotice(offer, getOfferStage(offer, BEFORE_DEADLINE))).toBe(notice);
  },
);
