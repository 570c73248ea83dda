import { z } from 'zod';

import type { CreateOfferRequest } from '@/lib/api/generated';
import {
  zBreakMinutes,
  zHourlyRateCents,
  zLocalDate,
  zLocalTime,
  zNotes,
  zOfferType,
  zProfession,
  zSeats,
} from '@/lib/api/generated/zod.gen';

import { nameSchema } from './fields';

export const MAX_SEATS = 20;

const AMOUNT_PATTERN = /^(\d+)?(?:[.,](\d{0,2}))?$/;

/** Reads "32", "32.5" or "1 032,50" as hundredths; a blank amount is 0. */
export const amountCentsSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/[\s€$£]/g, ''))
  .pipe(z.string().regex(AMOUNT_PATTERN, 'managerOffers.form.invalidRate'))
  .transform((text) => {
    const [, units = '0', fraction = ''] = AMOUNT_PATTERN.exec(text) ?? [];
    return Number(units + fraction.padEnd(2, '0'));
  });

const minutesSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, 'managerOffers.form.invalidBreak')
  .transform(Number);

export type OfferFields = Required<Omit<CreateOfferRequest, 'id'>>;

export interface Recurrence {
  weekdays: number[];
  until: string;
}

export interface OfferSubmission {
  fields: OfferFields;
  recurrence?: Recurrence;
}

export const offerSchema = z
  .object({
    department: nameSchema,
    type: zOfferType,
    profession: zProfession,
    date: zLocalDate,
    startTime: zLocalTime,
    endTime: zLocalTime,
    seats: zSeats,
    instantBooking: z.boolean(),
    notes: z.string().trim().pipe(zNotes),
    hourlyRate: amountCentsSchema.pipe(zHourlyRateCents),
    breakMinutes: minutesSchema.pipe(zBreakMinutes),
    isRecurring: z.boolean(),
    weekdays: z.array(z.number()),
    until: z.string(),
  })
  .refine(({ isRecurring, weekdays }) => !isRecurring || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'managerOffers.form.weekdayRequired',
  })
  .refine(({ isRecurring, until }) => !isRecurring || until !== '', {
    path: ['until'],
    error: 'required',
  })
  .transform(({ hourlyRate, isRecurring, weekdays, until, ...fields }): OfferSubmission => ({
    fields: {
      ...fields,
      hourlyRateCents: hourlyRate,
      instantBooking: fields.instantBooking && fields.profession !== 'other',
    },
    recurrence: isRecurring ? { weekdays, until } : undefined,
  }));

export type OfferFormValues = z.input<typeof offerSchema>;

const requestFieldNames = {
  department: 'department',
  date: 'date',
  startTime: 'startTime',
  endTime: 'endTime',
  seats: 'seats',
  instantBooking: 'instantBooking',
  notes: 'notes',
  hourlyRateCents: 'hourlyRate',
  breakMinutes: 'breakMinutes',
} satisfies Partial<Record<keyof OfferFields, keyof OfferFormValues>>;

/** A series request nests the offer, so its field errors have the prefix `offer.`. */
export const offerFieldByRequestField = Object.fromEntries(
  Object.entries(requestFieldNames).flatMap(([requestField, formField]) => [
    [requestField, formField] as const,
    [`offer.${requestField}`, formField] as const,
  ]),
);
