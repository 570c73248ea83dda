import type { Services } from '@/lib/services/services';

import { DeviceMapView } from './DeviceMapView';
import { nativeFileTransfer } from './native-file-transfer';
import { NativeDateTimeField } from './NativeDateTimeField';
import { NativePdfView } from './NativePdfView';
import { nativeBackgroundRefresh } from './native-background-refresh';
import { createNativePushService } from './native-push-service';
import { secureTokenStore } from './secure-token-store';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    pushService: createNativePushService(apiUrl),
    backgroundRefresh: nativeBackgroundRefresh,
    fileTransfer: nativeFileTransfer,
    DateTimeField: NativeDateTimeField,
    MapView: DeviceMapView,
    PdfView: NativePdfView,
  };
}
