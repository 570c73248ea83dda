import { z } from 'zod';

import { zEmail, zName, zPhone } from '@/lib/api/generated/zod.gen';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTES = 72;
const MIN_PHONE_DIGITS = 6;
const MAX_PHONE_DIGITS = 17;

export const nameSchema = z.string().trim().pipe(zName);

/** Checks only the general format; the server validates the address. */
export const emailSchema = z
  .string()
  .trim()
  .pipe(zEmail.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'invalid_email'));

export const newPasswordSchema = z
  .string()
  .min(1)
  .refine((password) => Array.from(password).length >= MIN_PASSWORD_LENGTH, 'password_too_short')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'password_too_long',
  );

function isPlausiblePhone(phone: string): boolean {
  const normalizedPhone = phone.normalize('NFKC');
  const digitCount = normalizedPhone.replace(/\D/g, '').length;
  return (
    !/[a-z]/i.test(normalizedPhone) &&
    digitCount >= MIN_PHONE_DIGITS &&
    digitCount <= MAX_PHONE_DIGITS
  );
}

/** Accepts any separators; the server checks the number against its country's numbering plan. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1)
  .pipe(zPhone.refine(isPlausiblePhone, 'invalid_phone'));
