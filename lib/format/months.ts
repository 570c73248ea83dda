import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';

import { getDeviceDate, parseWallDate } from './wall-clock';

/** `YYYY-MM` of an RFC 3339 instant or a date. */
export function getWallMonth(instantOrDate: string): string {
  return instantOrDate.slice(0, 7);
}

export function getFirstDateOfMonth(month: string): string {
  return `${month}-01`;
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  const firstDay = parseWallDate(getFirstDateOfMonth(month));
  return getWallMonth(getDeviceDate(addMonths(firstDay, monthCount)));
}

/** The Monday-to-Sunday weeks that cover `month`, with the dates of its neighbours included. */
export function listMonthWeeks(month: string): string[][] {
  const firstDay = parseWallDate(getFirstDateOfMonth(month));
  return eachWeekOfInterval(
    { start: firstDay, end: endOfMonth(firstDay) },
    { weekStartsOn: 1 },
  ).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map((day) =>
      getDeviceDate(day),
    ),
  );
}
