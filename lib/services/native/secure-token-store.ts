import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/lib/services/token-store';

const TOKEN_KEY = 'wardline.token';
const USER_ID_KEY = 'wardline.user-id';

// The background refresh reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async read() {
    const userId = await AsyncStorage.getItem(USER_ID_KEY);
    if (!userId) {
      // The iOS keychain survives a reinstall and AsyncStorage does not.
      await SecureStore.deleteItemAsync(TOKEN_KEY, options);
      return null;
    }
    const token = await SecureStore.getItemAsync(TOKEN_KEY, options);
    return token ? { token, userId } : null;
  },

  async write({ token, userId }) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, options);
    await AsyncStorage.setItem(USER_ID_KEY, userId);
  },

  async clear() {
    await Promise.all([
      AsyncStorage.removeItem(USER_ID_KEY),
      SecureStore.deleteItemAsync(TOKEN_KEY, options),
    ]);
  },
};
