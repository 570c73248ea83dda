import { getISODay } from 'date-fns/getISODay';

import { addDaysToDate, parseWallDate } from '@/lib/format/wall-clock';

/** Both dates are `YYYY-MM-DD` and inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const datePresets = ['today', 'tomorrow', 'weekend', 'thisWeek', 'nextWeek'] as const;

export type DatePreset = (typeof datePresets)[number];

/** Weeks run from Monday to Sunday. */
export function resolveDatePreset(preset: DatePreset, today: string): DateRange {
  const daysToSunday = 7 - getISODay(parseWallDate(today));
  const dayOffsets: Record<DatePreset, [number, number]> = {
    today: [0, 0],
    tomorrow: [1, 1],
    weekend: [Math.max(0, daysToSunday - 1), daysToSunday],
    thisWeek: [0, daysToSunday],
    nextWeek: [daysToSunday + 1, daysToSunday + 7],
  };
  const [fromOffset, toOffset] = dayOffsets[preset];
  return { from: addDaysToDate(today, fromOffset), to: addDaysToDate(today, toOffset) };
}
