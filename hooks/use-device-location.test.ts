import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderHookWithProviders } from '@/tests/support/render';

import { useDeviceLocation } from './use-device-location';

jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getForegroundPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 45.75, longitude: 4.85 } }),
}));

test('locates the device on returning from Settings with the permission granted', async () => {
  const addListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  const { result } = renderHookWithProviders(() => useDeviceLocation());
  act(() => result.current.locate());
  await waitFor(() => expect(result.current.result?.status).toBe('denied'));

  act(() => addListener.mock.lastCall![1]('active'));

  await waitFor(() => expect(result.current.result?.status).toBe('located'));
});
