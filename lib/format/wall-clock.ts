// The server sends each instant with the offset of the ward's zone. These functions read the
// wall-clock part as sent, so a phone set to another zone still shows the ward's time.
import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` of an RFC 3339 instant; a date is returned unchanged. */
export function getWallDate(instantOrDate: string): string {
  return instantOrDate.slice(0, 10);
}

/** `HH:MM` of an RFC 3339 instant. */
export function getWallTime(instant: string): string {
  return instant.slice(11, 16);
}

export function formatTimeRange(start: string, end: string): string {
  return `${getWallTime(start)} – ${getWallTime(end)}`;
}

/** Midnight of that wall-clock day in the device's zone, for date-fns and the pickers. */
export function parseWallDate(instantOrDate: string): Date {
  return parseISO(getWallDate(instantOrDate));
}

/** `YYYY-MM-DD` in the device's zone. */
export function getDeviceDate(moment: Date | number = Date.now()): string {
  return formatISO(moment, { representation: 'date' });
}

/** `HH:MM` in the device's zone. */
export function getDeviceTime(moment: Date | number): string {
  return format(moment, 'HH:mm');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getDeviceDate(addDays(parseWallDate(date), dayCount));
}

/** Calendar days from `start` to `end`: 1 for an overnight shift. */
export function countDaysBetween(start: string, end: string): number {
  return differenceInCalendarDays(parseWallDate(end), parseWallDate(start));
}

/** Today's date at the offset of `instantOrDate`, or on the device when it has no offset. */
export function getTodayAt(instantOrDate: string, now: number): string {
  const offset = /T.*(Z|[+-]\d\d:\d\d)$/.exec(instantOrDate)?.[1];
  if (offset === undefined) return getDeviceDate(now);
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return getWallDate(new Date(now + offsetMs).toISOString());
}

/** Elapsed minutes from `now` to `instant`; negative once it has passed. */
export function getMinutesUntil(instant: string, now: number): number {
  return Math.round((Date.parse(instant) - now) / millisecondsInMinute);
}

export type DayPeriod = 'morning' | 'day' | 'night';

export function getDayPeriod(start: string): DayPeriod {
  const time = getWallTime(start);
  if (time < '05:00' || time >= '19:00') return 'night';
  return time < '12:00' ? 'morning' : 'day';
}
