import { z } from 'zod';

import { zLocalTime } from '@/lib/api/generated/zod.gen';

export const quietHoursSchema = z
  .object({ startTime: zLocalTime, endTime: zLocalTime })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    message: 'timeOff.quietHours.sameTimes',
  });
