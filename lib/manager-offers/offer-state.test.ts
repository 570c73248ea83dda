import { buildOffer } from '@/tests/support/builders';

import { getEffectiveStatus, getUrgencyTone } from './offer-state';

const START = '2027-01-15T07:00:00+01:00';
const HOUR_MS = 3_600_000;

test('an open offer is past from its start on', () => {
  expect(getEffectiveStatus(buildOffer({ start: START }), Date.parse(START))).toBe('past');
});

test('a draft stays a draft after its start', () => {
  const draft = buildOffer({ start: START, status: 'draft' });
  expect(getEffectiveStatus(draft, Date.parse(START) + HOUR_MS)).toBe('draft');
});

test.each([
  [1, 'danger'],
  [5, 'warning'],
  [24, undefined],
])('an open offer %p hours ahead has the urgency tone %p', (leadHours, expectedTone) => {
  const now = Date.parse(START) - leadHours * HOUR_MS;
  expect(getUrgencyTone(buildOffer({ start: START }), now)).toBe(expectedTone);
});

test('a filled offer is never urgent', () => {
  const offer = buildOffer({ start: START, status: 'filled', filled: 1 });
  expect(getUrgencyTone(offer, Date.parse(START) - HOUR_MS)).toBeUndefined();
});

test('an offer later in the day is not urgent while applicants are waiting', () => {
  const offer = buildOffer({ start: START, waitingCount: 2 });
  expect(getUrgencyTone(offer, Date.parse(START) - 10 * HOUR_MS)).toBeUndefined();
});
