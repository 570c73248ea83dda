import { resolveDatePreset } from './date-presets';

const TUESDAY = '2027-01-12';
const SUNDAY = '2027-01-31';

test.each([
  ['today', TUESDAY, '2027-01-12', '2027-01-12'],
  ['tomorrow', SUNDAY, '2027-02-01', '2027-02-01'],
  ['weekend', TUESDAY, '2027-01-16', '2027-01-17'],
  ['weekend', SUNDAY, '2027-01-31', '2027-01-31'],
  ['thisWeek', TUESDAY, '2027-01-12', '2027-01-17'],
  ['nextWeek', TUESDAY, '2027-01-18', '2027-01-24'],
  ['nextWeek', SUNDAY, '2027-02-01', '2027-02-07'],
] as const)('resolves %s on %s to the range from %s to %s', (preset, today, from, to) => {
  expect(resolveDatePreset(preset, today)).toEqual({ from, to });
});
