import * as fc from 'fast-check';

import {
  addDaysToDate,
  countDaysBetween,
  formatTimeRange,
  getDayPeriod,
  getTodayAt,
} from './wall-clock';

test('shows times as sent, whatever the zone of the device', () => {
  expect(formatTimeRange('2027-01-12T21:00:00-04:00', '2027-01-13T07:00:00-04:00')).toBe(
    '21:00 – 07:00',
  );
});

test('counts one day for an overnight shift across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-27T21:00:00+01:00', '2027-03-28T07:00:00+02:00')).toBe(1);
});

test.each([
  ['2027-06-01T08:00:00-04:00', '2027-01-12'],
  ['2027-06-01T08:00:00Z', '2027-01-12'],
  ['2027-06-01T08:00:00+05:30', '2027-01-13'],
  ['2027-06-01', '2027-01-13'],
])('reads today at the offset of %s as %s', (day, expectedDate) => {
  expect(getTodayAt(day, Date.parse('2027-01-12T23:30:00Z'))).toBe(expectedDate);
});

test('adds days consistently with counting them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
      expect(countDaysBetween('2027-03-27', addDaysToDate('2027-03-27', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test.each([
  ['04:59', 'night'],
  ['07:00', 'morning'],
  ['14:00', 'day'],
  ['19:00', 'night'],
])('classes a start at %s as %s', (time, expectedPeriod) => {
  expect(getDayPeriod(`2027-01-12T${time}:00+01:00`)).toBe(expectedPeriod);
});
