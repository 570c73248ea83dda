import '@expo/metro-runtime';

import { exposePushRecorder } from '@/dev/recording-push-service';
import { TestLoginButtons } from '@/dev/TestLoginButtons';
import { registerApp } from '@/lib/register-app';

import { browserFileTransfer } from './browser-file-transfer';
import { createBrowserPushService } from './browser-push-service';
import { browserTokenStore } from './browser-token-store';
import { exposePreviewControls } from './preview-controls';
import { PreviewDateTimeField } from './PreviewDateTimeField';
import { PreviewMapView } from './PreviewMapView';
import { PreviewPdfView } from './PreviewPdfView';

// A test sets the API address per browser context, so one export fits any server.
const apiUrl =
  localStorage.getItem('wardline.api-url') ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://127.0.0.1:8080';

exposePreviewControls();
registerApp({
  SignInAccessory: TestLoginButtons,
  apiUrl,
  operatorEmail: 'operator@example.org',
  tokenStore: browserTokenStore,
  pushService: exposePushRecorder(createBrowserPushService(apiUrl)),
  fileTransfer: browserFileTransfer,
  DateTimeField: PreviewDateTimeField,
  MapView: PreviewMapView,
  PdfView: PreviewPdfView,
});
