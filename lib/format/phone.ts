import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups the digits of an E.164 number: "+33 6 12 34 56 78". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
