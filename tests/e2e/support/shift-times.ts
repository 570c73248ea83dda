const HOUR_MS = 3_600_000;
const SHIFT_HOURS = 7;

/** A zone without daylight saving, in which a time relative to now exists on every date. */
export const FIXED_OFFSET_ZONE = 'Asia/Tokyo';

function formatWallClock(hoursFromNow: number) {
  const instant = new Date(Date.now() + hoursFromNow * HOUR_MS);
  return instant.toLocaleString('sv-SE', { timeZone: FIXED_OFFSET_ZONE });
}

/** Returns the date and times, in FIXED_OFFSET_ZONE, of a shift that starts in `leadHours`. */
export function getShiftTimes(leadHours: number) {
  const start = formatWallClock(leadHours);
  const end = formatWallClock(leadHours + SHIFT_HOURS);
  return { date: start.slice(0, 10), startTime: start.slice(11, 16), endTime: end.slice(11, 16) };
}
