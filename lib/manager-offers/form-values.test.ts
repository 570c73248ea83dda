import { offerSchema } from '@/lib/validation/offer';
import { buildOffer } from '@/tests/support/builders';

import {
  createDuplicateValues,
  createEditValues,
  createRepeatValues,
  getOfferFields,
} from './form-values';

const PARIS_OFFSET_MINUTES = 60;
const MONTREAL_OFFSET_MINUTES = -300;

const offer = buildOffer({ start: '2027-01-05T07:00:00+01:00', end: '2027-01-05T14:30:00+01:00' });

test.each([
  ['today before the start time', '2027-01-12T05:40:00+01:00', '2027-01-12'],
  ['tomorrow from the start time on', '2027-01-12T07:00:00+01:00', '2027-01-13'],
  ['today just after midnight', '2027-01-12T00:10:00+01:00', '2027-01-12'],
  ['next year on the last evening', '2027-12-31T22:00:00+01:00', '2028-01-01'],
])('a repeat falls %s', (_name, now, expectedDate) => {
  expect(createRepeatValues(offer, PARIS_OFFSET_MINUTES, Date.parse(now)).date).toBe(expectedDate);
});

test('a repeat uses the time of day in the institution’s zone', () => {
  const now = Date.parse('2027-01-12T11:00:00Z');
  expect(createRepeatValues(offer, MONTREAL_OFFSET_MINUTES, now).date).toBe('2027-01-12');
});

test('a duplicate of a future offer keeps its date', () => {
  const now = Date.parse('2027-01-01T12:00:00Z');
  expect(createDuplicateValues(offer, PARIS_OFFSET_MINUTES, now).date).toBe('2027-01-05');
});

test('a duplicate of a past offer moves to the next start', () => {
  const now = Date.parse('2027-01-12T12:00:00Z');
  expect(createDuplicateValues(offer, PARIS_OFFSET_MINUTES, now).date).toBe('2027-01-13');
});

test('unedited values parse back to the offer’s fields', () => {
  const paidOffer = buildOffer({ hourlyRateCents: 103250, breakMinutes: 20, notes: 'Ward B' });
  expect(offerSchema.parse(createEditValues(paidOffer)).fields).toEqual(getOfferFields(paidOffer));
});
