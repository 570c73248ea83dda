import { millisecondsInMinute } from 'date-fns/constants';

import type { Offer } from '@/lib/api/generated';
import { addDaysToDate, getWallDate, getWallTime } from '@/lib/format/wall-clock';
import { i18n } from '@/lib/i18n';
import type { OfferFields, OfferFormValues } from '@/lib/validation/offer';

const noRecurrence = { isRecurring: false, weekdays: [], until: '' };

/** The wall-clock date and time of the instant `now` in a zone at `utcOffsetMinutes`. */
export function getWallClock(
  utcOffsetMinutes: number,
  now: number,
): { date: string; time: string } {
  const shiftedInstant = new Date(now + utcOffsetMinutes * millisecondsInMinute).toISOString();
  return { date: getWallDate(shiftedInstant), time: getWallTime(shiftedInstant) };
}

export function createBlankValues(date: string): OfferFormValues {
  return {
    department: '',
    type: 'replacement',
    profession: 'nurse',
    date,
    startTime: '',
    endTime: '',
    seats: 1,
    instantBooking: false,
    notes: '',
    hourlyRate: '',
    breakMinutes: '',
    ...noRecurrence,
  };
}

export function getOfferFields(offer: Offer): OfferFields {
  return {
    department: offer.department,
    type: offer.type,
    profession: offer.profession,
    date: getWallDate(offer.start),
    startTime: getWallTime(offer.start),
    endTime: getWallTime(offer.end),
    seats: offer.seats,
    instantBooking: offer.instantBooking,
    notes: offer.notes ?? '',
    hourlyRateCents: offer.hourlyRateCents ?? 0,
    breakMinutes: offer.breakMinutes,
  };
}

function formatAmount(cents: number): string {
  const options = { minimumFractionDigits: 2, useGrouping: false };
  return new Intl.NumberFormat(i18n.language, options).format(cents / 100);
}

export function createEditValues(offer: Offer): OfferFormValues {
  const { hourlyRateCents, breakMinutes, ...fields } = getOfferFields(offer);
  return {
    ...fields,
    hourlyRate: hourlyRateCents > 0 ? formatAmount(hourlyRateCents) : '',
    breakMinutes: breakMinutes > 0 ? String(breakMinutes) : '',
    ...noRecurrence,
  };
}

/** Copies `offer` to the next occurrence of its start time in the institution's zone. */
export function createRepeatValues(
  offer: Offer,
  utcOffsetMinutes: number,
  now: number,
): OfferFormValues {
  const values = createEditValues(offer);
  const { date, time } = getWallClock(utcOffsetMinutes, now);
  return { ...values, date: values.startTime > time ? date : addDaysToDate(date, 1) };
}

/** Copies `offer` with its own date, unless it has started. */
export function createDuplicateValues(
  offer: Offer,
  utcOffsetMinutes: number,
  now: number,
): OfferFormValues {
  return Date.parse(offer.start) > now
    ? createEditValues(offer)
    : createRepeatValues(offer, utcOffsetMinutes, now);
}
