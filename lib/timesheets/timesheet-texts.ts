import type { TFunction } from 'i18next';

import type { Timesheet } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { formatFullName } from '@/lib/format/names';
import type { Tone } from '@/lib/theme';

/** Approved hours outlive a purged account, without its name. */
export function formatWorkerName({ firstName, lastName }: Timesheet, t: TFunction): string {
  return firstName && lastName
    ? formatFullName({ firstName, lastName })
    : t('timesheets.deletedAccount');
}

export function describePlanDifference(
  timesheet: Timesheet,
  t: TFunction,
): { label: string; tone: Tone } {
  const minutes = timesheet.workedMinutes - timesheet.plannedMinutes;
  if (minutes !== 0) {
    const duration = formatDuration(Math.abs(minutes));
    const label = t(minutes > 0 ? 'timesheets.overPlan' : 'timesheets.underPlan', { duration });
    return { label, tone: 'warning' };
  }
  // The same total at other times can still change the night and Sunday minutes.
  const hasPlannedTimes =
    timesheet.start === timesheet.plannedStart && timesheet.end === timesheet.plannedEnd;
  return hasPlannedTimes
    ? { label: t('timesheets.asPlanned'), tone: 'success' }
    : { label: t('timesheets.timesChanged'), tone: 'warning' };
}
