import { z } from 'zod';

import { zBreakMinutes, zLocalTime } from '@/lib/api/generated/zod.gen';

export const timesheetCorrectionSchema = z.object({
  startTime: zLocalTime,
  endTime: zLocalTime,
  // An empty field means no break.
  breakMinutes: z
    .string()
    .trim()
    .regex(/^\d*$/, 'timesheets.correction.wholeMinutes')
    .transform(Number)
    .pipe(zBreakMinutes),
});
