import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secure-token-store';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

const session = { token: 'secret-token', userId: 'user-1' };

beforeEach(async () => {
  mockKeychain.clear();
  await secureTokenStore.write(session);
});

test('reads the session that it wrote', async () => {
  expect(await secureTokenStore.read()).toEqual(session);
});

test('keeps the token out of AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(session.token);
});

test('stores the token for this device only, readable while it is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), session.token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('removes the token on clear', async () => {
  await secureTokenStore.clear();

  expect(mockKeychain.size).toBe(0);
});

test('discards a token that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await secureTokenStore.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
