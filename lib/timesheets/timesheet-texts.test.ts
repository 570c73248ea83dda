import { i18n } from '@/lib/i18n';
import { buildTimesheet } from '@/tests/support/timesheet-builders';

import { describePlanDifference, formatWorkerName } from './timesheet-texts';

test.each([
  ['As planned', {}],
  ['40\u00A0min over plan', { workedMinutes: 520 }],
  ['1\u00A0h\u00A030 under plan', { workedMinutes: 390 }],
  ['Times changed', { start: '2027-01-05T06:00:00+01:00', end: '2027-01-05T14:00:00+01:00' }],
])('describes a timesheet as "%s"', (expectedLabel, overrides) => {
  expect(describePlanDifference(buildTimesheet(overrides), i18n.t).label).toBe(expectedLabel);
});

test('labels the hours of a purged account', () => {
  const timesheet = buildTimesheet({ firstName: undefined, lastName: undefined });

  expect(formatWorkerName(timesheet, i18n.t)).toBe('Deleted account');
});
