import { randomUUID } from 'node:crypto';

import type { Timesheet, TimesheetSummary } from '@/lib/api/generated';

export function buildTimesheet(overrides: Partial<Timesheet> = {}): Timesheet {
  const start = '2027-01-05T07:00:00+01:00';
  const end = '2027-01-05T15:00:00+01:00';
  return {
    id: randomUUID(),
    offerId: randomUUID(),
    institutionId: randomUUID(),
    institutionName: 'Hôpital des Tilleuls',
    firstName: 'Zoé',
    lastName: 'Marchand',
    department: 'Cardiology',
    type: 'replacement',
    status: 'pending',
    plannedStart: start,
    plannedEnd: end,
    plannedBreakMinutes: 0,
    plannedMinutes: 480,
    start,
    end,
    breakMinutes: 0,
    workedMinutes: 480,
    nightMinutes: 0,
    sundayMinutes: 0,
    version: 1,
    ...overrides,
  };
}

export function buildTimesheetSummary(overrides: Partial<TimesheetSummary> = {}): TimesheetSummary {
  return {
    month: '2027-01',
    workedMinutes: 0,
    nightMinutes: 0,
    sundayMinutes: 0,
    approvedCount: 0,
    pendingCount: 0,
    weeks: [],
    generatedAt: '2027-01-12T08:00:00Z',
    ...overrides,
  };
}
