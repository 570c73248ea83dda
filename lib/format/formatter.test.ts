import { i18n } from '@/lib/i18n';

import { createFormatter } from './formatter';

const NOW = Date.parse('2027-01-12T09:40:00+01:00');
const english = createFormatter('en', i18n.getFixedT('en'));
const french = createFormatter('fr', i18n.getFixedT('fr'));

test.each([
  ['2027-01-12T21:00:00+01:00', 'Today · Tue 12 Jan'],
  ['2027-01-13', 'Tomorrow · Wed 13 Jan'],
  ['2027-01-11', 'Yesterday · Mon 11 Jan'],
  ['2027-01-15', 'Fri 15 Jan'],
  ['2028-01-14', 'Fri 14 Jan 2028'],
])('labels %s as "%s"', (day, expectedLabel) => {
  expect(english.formatDayLabel(day, NOW)).toBe(expectedLabel);
});

test('labels a day relative to the ward, where it may still be yesterday', () => {
  expect(english.formatDayLabel('2027-01-12T07:00:00-10:00', NOW)).toBe('Tomorrow · Tue 12 Jan');
});

test('dates a UTC instant in the zone of the device', () => {
  expect(english.formatMomentDate('2027-01-11T23:30:00Z')).toBe('12\u00A0Jan\u00A02027');
});

test('labels a day in French', () => {
  expect(french.formatDayLabel('2027-01-12', NOW)).toBe('Aujourd’hui · mar. 12 janv.');
});

test.each([
  ['2027-01-12T14:00:00+01:00', 'in 4\u00A0h\u00A020'],
  ['2027-01-12T09:40:10+01:00', 'just now'],
  ['2027-01-12T09:00:00+01:00', '40\u00A0min ago'],
  ['2027-01-12T08:10:00+01:00', '1\u00A0h ago'],
  ['2027-01-09T09:00:00+01:00', '3 days ago'],
])('describes %s as "%s"', (instant, expectedText) => {
  expect(english.formatRelativeTime(instant, NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-12T01:47:00Z', '02:47'],
  ['2027-01-11T21:10:00Z', '11\u00A0Jan, 22:10'],
])('shows the moment %s in the zone of the device as "%s"', (moment, expectedText) => {
  expect(english.formatMoment(moment, NOW)).toBe(expectedText);
});

test('formats money by language', () => {
  expect([english.formatMoney(3250, 'EUR'), french.formatMoney(3250, 'EUR')]).toEqual([
    '€32.50',
    '32,50\u00a0€',
  ]);
});

test('formats file sizes by language', () => {
  expect([english.formatFileSize(300), french.formatFileSize(1_258_291)]).toEqual([
    '1 KB',
    '1,2 Mo',
  ]);
});

test('writes the first day of a month as an ordinal in French', () => {
  expect(french.formatDate('2027-05-01', 'withYear')).toBe('1er\u00A0mai\u00A02027');
});
