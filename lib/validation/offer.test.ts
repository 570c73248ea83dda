import * as fc from 'fast-check';

import { createBlankValues } from '@/lib/manager-offers/form-values';

import { getIssueMessages } from './issue-messages';
import { offerSchema, type OfferFormValues } from './offer';

function buildValues(overrides: Partial<OfferFormValues> = {}): OfferFormValues {
  return {
    ...createBlankValues('2027-01-12'),
    department: 'Emergency',
    startTime: '07:00',
    endTime: '14:30',
    ...overrides,
  };
}

function parseFields(overrides: Partial<OfferFormValues>) {
  return offerSchema.parse(buildValues(overrides)).fields;
}

function getMessages(overrides: Partial<OfferFormValues>) {
  return getIssueMessages(offerSchema, buildValues(overrides));
}

test.each([
  ['32', 3200],
  ['32,5', 3250],
  ['32.05', 3205],
  ['32,', 3200],
  [' 32,50 € ', 3250],
  ['1\u202f032,50', 103250],
  ['', 0],
])('reads the hourly rate %p as %p cents', (hourlyRate, expectedCents) => {
  expect(parseFields({ hourlyRate }).hourlyRateCents).toBe(expectedCents);
});

test('reads every amount with two decimals without a rounding error', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1_000_000 }), (cents) => {
    const hourlyRate = (cents / 100).toFixed(2).replace('.', ',');
    expect(parseFields({ hourlyRate }).hourlyRateCents).toBe(cents);
  });
  fc.assert(property, { seed: 1 });
});

test.each(['abc', '-5', '1,000', '3.2.1', '1e3'])('refuses the hourly rate %p', (hourlyRate) => {
  expect(getMessages({ hourlyRate })).toEqual({ hourlyRate: 'Enter an amount such as 32.50.' });
});

test('refuses a break that is not a number of minutes', () => {
  expect(getMessages({ breakMinutes: '1h30' })).toEqual({
    breakMinutes: 'Enter minutes, such as 30.',
  });
});

test('turns instant booking off for the profession "other"', () => {
  expect(parseFields({ profession: 'other', instantBooking: true }).instantBooking).toBe(false);
});

test('requires a weekday and an end date for a series', () => {
  expect(Object.keys(getMessages({ isRecurring: true }))).toEqual(['weekdays', 'until']);
});

test('omits the recurrence while Repeat is off', () => {
  const values = buildValues({ weekdays: [1], until: '2027-02-01' });
  expect(offerSchema.parse(values).recurrence).toBeUndefined();
});
