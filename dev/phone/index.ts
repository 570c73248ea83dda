import 'expo-dev-client';

import { TestLoginButtons } from '@/dev/TestLoginButtons';
import { registerApp } from '@/lib/register-app';
import { createNativeServices } from '@/lib/services/native/create-native-services';

registerApp({
  SignInAccessory: TestLoginButtons,
  ...createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080'),
});
