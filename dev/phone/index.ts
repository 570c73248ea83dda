import 'expo-dev-client';

import { exposePushRecorder } from '@/dev/recording-push-service';
import { TestLoginButtons } from '@/dev/TestLoginButtons';
import { registerApp } from '@/lib/register-app';
import { createNativeServices } from '@/lib/services/native/create-native-services';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080');

registerApp({
  ...services,
  operatorEmail: 'operator@example.org',
  pushService: exposePushRecorder(services.pushService),
  SignInAccessory: TestLoginButtons,
});
