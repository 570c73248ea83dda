import { getCalendars, getLocales } from 'expo-localization';
import { z } from 'zod';

import type { Institution, InstitutionKind, Sector } from '@/lib/api/generated';
import {
  zAddress,
  zCurrency,
  zInstitutionKind,
  zLatitude,
  zLongitude,
  zSector,
  zTimeZone,
} from '@/lib/api/generated/zod.gen';
import { getDeviceCountryCode } from '@/lib/device-country';
import { formatPhone } from '@/lib/format/phone';
import type { Coordinate } from '@/lib/map/projection';

import { nameSchema, phoneSchema } from './fields';

const JOIN_CODE_LENGTH = 6;

/** People type codes in lower case, and in groups. */
const codeSchema = z.string().transform((code) =>
  code
    .normalize('NFKC')
    .replace(/[^0-9a-z]/gi, '')
    .toUpperCase(),
);

export const joinCodeFormSchema = z.object({
  code: codeSchema.pipe(z.string().length(JOIN_CODE_LENGTH, 'networks.join.wrongLength')),
});

export const invitationFormSchema = z.object({
  code: codeSchema.pipe(z.string().min(1)),
  displayName: nameSchema,
});

export interface InstitutionFormValues {
  name: string;
  kind: InstitutionKind | '';
  sector: Sector | '';
  phone: string;
  /** The country of a phone number typed without its prefix. */
  phoneRegion: string | undefined;
  address: string;
  pin: Coordinate | null;
  isPinConfirmed: boolean;
  timeZone: string;
  currency: string;
  displayName: string;
}

export const institutionFormSchema = z
  .object({
    name: nameSchema,
    kind: zInstitutionKind,
    sector: zSector,
    phone: phoneSchema,
    phoneRegion: z.string().optional(),
    address: z.string().trim().pipe(zAddress),
    pin: z.object({ lat: zLatitude, lon: zLongitude }, 'institution.pin.missing'),
    isPinConfirmed: z.literal(true, 'institution.pin.unconfirmed'),
    timeZone: zTimeZone,
    currency: zCurrency,
    displayName: nameSchema,
  })
  .transform(({ pin, isPinConfirmed: _isPinConfirmed, ...fields }) => ({ ...fields, ...pin }));

/** Without an institution, the time zone and currency are the device's. */
export function getInstitutionFormValues(
  displayName = '',
  institution?: Institution,
): InstitutionFormValues {
  const { currencyCode } = getLocales()[0];
  return {
    name: institution?.name ?? '',
    kind: institution?.kind ?? '',
    sector: institution?.sector ?? '',
    phone: formatPhone(institution?.phone ?? ''),
    phoneRegion: getDeviceCountryCode(),
    address: institution?.address ?? '',
    pin: institution ? { lat: institution.lat, lon: institution.lon } : null,
    isPinConfirmed: institution !== undefined,
    timeZone: institution?.timeZone ?? getCalendars()[0].timeZone ?? 'Europe/Paris',
    currency: institution?.currency ?? currencyCode ?? 'EUR',
    displayName,
  };
}
