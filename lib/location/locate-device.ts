import * as Location from 'expo-location';

import type { Coordinate } from '@/lib/map/projection';

export const LOCATION_TIMEOUT_MS = 12_000;
/** A position this recent and this accurate is used without waiting for a new one. */
const RECENT_POSITION = { maxAge: 120_000, requiredAccuracy: 500 };

export type LocationFailure =
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'servicesOff' | 'timeout' | 'unavailable' };

export type LocationResult = { status: 'located'; coordinate: Coordinate } | LocationFailure;

async function readPosition(): Promise<LocationResult> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { status: 'located', coordinate: { lat: coords.latitude, lon: coords.longitude } };
}

/** expo-location has no timeout of its own, and can wait forever indoors. */
async function readPositionWithTimeout(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<LocationResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'timeout' }), LOCATION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([readPosition(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Never rejects. Shows the system's permission dialog only if `canPrompt`. */
export async function locateDevice({ canPrompt }: { canPrompt: boolean }): Promise<LocationResult> {
  try {
    // With services off, iOS reports the permission as denied, so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };
    const { granted, canAskAgain } = canPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    return granted ? await readPositionWithTimeout() : { status: 'denied', canAskAgain };
  } catch {
    return { status: 'unavailable' };
  }
}
