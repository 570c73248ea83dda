import { buildApplication, buildOffer } from '@/tests/support/builders';

import { listDayMarks } from './day-marks';

const nightShift = buildOffer({
  start: '2027-01-15T21:00:00+01:00',
  end: '2027-01-16T07:00:00+01:00',
});
const month = {
  month: '2027-01',
  confirmedMinutes: 600,
  items: [buildApplication(nightShift), buildApplication(buildOffer(), { status: 'applied' })],
  unavailableDates: ['2027-01-15'],
};

test('gives a day every mark that applies', () => {
  expect(listDayMarks(month, '2027-01-15')).toEqual(['confirmed', 'applied', 'unavailable']);
});

test('does not mark the day on which a night shift ends', () => {
  expect(listDayMarks(month, '2027-01-16')).toEqual([]);
});
