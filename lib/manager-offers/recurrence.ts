import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';

import { getDeviceDate, parseWallDate } from '@/lib/format/wall-clock';
import type { Recurrence } from '@/lib/validation/offer';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getWeekday(date: string): number {
  return getISODay(parseWallDate(date));
}

/** A date that falls on `weekday`, for formatting its name: 1 January 2024 is a Monday. */
export function getSampleDate(weekday: number): string {
  return `2024-01-0${weekday}`;
}

export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return ISO_WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === weekday));
}

export function listRecurrenceDates(firstDate: string, { weekdays, until }: Recurrence): string[] {
  return eachDayOfInterval({ start: parseWallDate(firstDate), end: parseWallDate(until) })
    .filter((day) => weekdays.includes(getISODay(day)))
    .map((day) => getDeviceDate(day));
}
