import { getLocales } from 'expo-localization';

/** The device's ISO 3166 country, in which a phone number without a country code is read first. */
export function getDeviceCountryCode(): string | undefined {
  const { regionCode } = getLocales()[0];
  // A region can also be a three-digit area, such as 419 for Latin America.
  return regionCode?.length === 2 ? regionCode : undefined;
}
