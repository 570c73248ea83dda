import { addMonthsToMonth, listMonthWeeks } from './months';

test('adds months across a year boundary', () => {
  expect(addMonthsToMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-01', 5, '2026-12-28', '2027-01-31'],
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2027-05', 6, '2027-04-26', '2027-06-06'],
])('covers %s with %i weeks, from Monday %s to Sunday %s', (month, weekCount, first, last) => {
  const dates = listMonthWeeks(month).flat();

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([weekCount * 7, first, last]);
});
