import { z } from 'zod';

import { countDaysBetween } from '@/lib/format/wall-clock';

const MAX_UNAVAILABLE_DAY_COUNT = 366;

export const dateRangeSchema = z
  .object({ from: z.string().min(1), to: z.string().min(1) })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'end_before_start' });

export const unavailableRangeSchema = dateRangeSchema.refine(
  ({ from, to }) => countDaysBetween(from, to) < MAX_UNAVAILABLE_DAY_COUNT,
  { path: ['to'], message: 'timeOff.unavailability.tooLong' },
);
