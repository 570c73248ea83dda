import { parseProductionApiUrl } from '@/lib/api/parse-production-api-url';
import { registerApp } from '@/lib/register-app';
import { createNativeServices } from '@/lib/services/native/create-native-services';

registerApp({
  ...createNativeServices(parseProductionApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  operatorEmail: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
});
