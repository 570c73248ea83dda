import type { Application, ScheduleMonth } from '@/lib/api/generated';
import { getWallDate } from '@/lib/format/wall-clock';

export const dayMarks = ['confirmed', 'applied', 'unavailable'] as const;

export type DayMark = (typeof dayMarks)[number];

/** A shift belongs to the day on which it starts. */
export function listDayApplications({ items }: ScheduleMonth, date: string): Application[] {
  return items.filter(({ offer }) => offer && getWallDate(offer.start) === date);
}

export function listDayMarks(month: ScheduleMonth, date: string): DayMark[] {
  const dayStatuses = listDayApplications(month, date).map(({ status }) => status);
  const hasMark: Record<DayMark, boolean> = {
    confirmed: dayStatuses.includes('selected'),
    applied: dayStatuses.includes('applied'),
    unavailable: month.unavailableDates.includes(date),
  };
  return dayMarks.filter((mark) => hasMark[mark]);
}
