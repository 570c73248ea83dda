import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'wardline.push-id';

/** A random id per installation, because the platforms' push tokens come from a third party. */
export async function getPushId(): Promise<string> {
  const pushId = (await AsyncStorage.getItem(STORAGE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, pushId);
  return pushId;
}
