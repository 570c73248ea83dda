import * as fc from 'fast-check';

import { buildDayTimeline } from './day-timeline';

test('positions a day shift on an axis from midnight to midnight', () => {
  expect(buildDayTimeline('2027-01-15T06:00:00+01:00', '2027-01-15T18:00:00+01:00')).toEqual({
    ticks: ['00:00', '12:00', '24:00'],
    offset: 0.25,
    width: 0.5,
  });
});

test('positions a night shift on an axis from noon to noon', () => {
  expect(buildDayTimeline('2027-01-15T21:00:00+01:00', '2027-01-16T03:00:00+01:00')).toEqual({
    ticks: ['12:00', '00:00', '12:00'],
    offset: 0.375,
    width: 0.25,
  });
});

test('starts the axis with a 24-hour shift', () => {
  expect(buildDayTimeline('2027-01-15T08:30:00+01:00', '2027-01-16T08:30:00+01:00')).toEqual({
    ticks: ['08:30', '20:30', '08:30'],
    offset: 0,
    width: 1,
  });
});

test('keeps every shift within the axis', () => {
  const formatInstant = (minute: number) =>
    new Date(Date.UTC(2027, 0, 15, 0, minute)).toISOString();

  fc.assert(
    fc.property(fc.nat(1439), fc.integer({ min: 60, max: 1440 }), (startMinute, duration) => {
      const { offset, width } = buildDayTimeline(
        formatInstant(startMinute),
        formatInstant(startMinute + duration),
      );
      expect(offset).toBeGreaterThanOrEqual(0);
      expect(Math.round((offset + width) * 1440)).toBeLessThanOrEqual(1440);
    }),
    { seed: 1 },
  );
});
