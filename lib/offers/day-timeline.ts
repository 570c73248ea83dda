import { minutesInDay } from 'date-fns/constants';

import { countDaysBetween, getWallTime } from '@/lib/format/wall-clock';

const NOON_MINUTES = 12 * 60;

interface DayTimeline {
  /** The `HH:MM` times at the start, middle and end of the 24-hour axis. */
  ticks: [string, string, string];
  /** The shift's position on the axis, as fractions of it. */
  offset: number;
  width: number;
}

function getMinuteOfDay(instant: string): number {
  const time = getWallTime(instant);
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatMinuteOfDay(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** The axis starts at midnight or at noon if the shift then fits on it, else with the shift. */
export function buildDayTimeline(start: string, end: string): DayTimeline {
  const startMinute = getMinuteOfDay(start);
  const endMinute = getMinuteOfDay(end) + countDaysBetween(start, end) * minutesInDay;
  const axisStart =
    [0, NOON_MINUTES].find(
      (minute) => minute <= startMinute && endMinute <= minute + minutesInDay,
    ) ?? startMinute;
  return {
    ticks: [
      formatMinuteOfDay(axisStart),
      formatMinuteOfDay((axisStart + NOON_MINUTES) % minutesInDay),
      formatMinuteOfDay(axisStart || minutesInDay),
    ],
    offset: (startMinute - axisStart) / minutesInDay,
    width: (endMinute - startMinute) / minutesInDay,
  };
}
