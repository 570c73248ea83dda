import * as Location from 'expo-location';

import { locateDevice, LOCATION_TIMEOUT_MS } from './locate-device';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const position = { coords: { latitude: 45.75, longitude: 4.85 } };

beforeEach(() => {
  jest.clearAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    canAskAgain: true,
  });
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(position);
});

afterEach(() => jest.useRealTimers());

test('returns the position once the permission is granted', async () => {
  expect(await locateDevice({ canPrompt: true })).toEqual({
    status: 'located',
    coordinate: { lat: 45.75, lon: 4.85 },
  });
});

test('uses a recent position without waiting for a new one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(position);
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await locateDevice({ canPrompt: true })).toMatchObject({ status: 'located' });
});

test.each([true, false])('reports a denial with canAskAgain=%s', async (canAskAgain) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await locateDevice({ canPrompt: true })).toEqual({ status: 'denied', canAskAgain });
});

test('shows no permission dialog without canPrompt', async () => {
  await locateDevice({ canPrompt: false });

  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports disabled location services', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locateDevice({ canPrompt: true })).toEqual({ status: 'servicesOff' });
});

test('times out when no position arrives', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = locateDevice({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});

test('reports a native failure instead of rejecting', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('provider failed'));

  expect(await locateDevice({ canPrompt: true })).toEqual({ status: 'unavailable' });
});
