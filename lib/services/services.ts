import type { ComponentType } from 'react';

import type { SignInRequest } from '@/lib/api/generated';

import type { BackgroundRefresh } from './background-refresh';
import type { DateTimeFieldProps } from './date-time-field';
import type { FileTransfer } from './file-transfer';
import type { MapViewProps } from './map-view';
import type { PdfViewProps } from './pdf-view';
import type { PushService } from './push-service';
import type { TokenStore } from './token-store';

export interface SignInAccessoryProps {
  onSubmit: (credentials: SignInRequest) => void;
}

/** What an entry point provides: whatever has no browser implementation or must be faked. */
export interface Services {
  apiUrl: string;
  /** Where managers ask for verification or the end of a suspension. */
  operatorEmail?: string;
  tokenStore: TokenStore;
  pushService: PushService;
  /** Absent where the app cannot run while closed. */
  backgroundRefresh?: BackgroundRefresh;
  fileTransfer: FileTransfer;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType<SignInAccessoryProps>;
}
