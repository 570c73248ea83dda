import { createElement } from 'react';
import { TextInput } from 'react-native';

import { RecordingPushService } from '@/dev/recording-push-service';
import type { DateTimeFieldProps } from '@/lib/services/date-time-field';
import type { FileTransfer } from '@/lib/services/file-transfer';
import type { Services } from '@/lib/services/services';
import type { TokenStore } from '@/lib/services/token-store';
import type { StoredSession } from '@/lib/stores/session-store';

export const TEST_API_URL = 'https://api.wardline.test';

function createMemoryTokenStore(): TokenStore {
  let storedSession: StoredSession | null = null;
  return {
    read: async () => storedSession,
    write: async (session) => void (storedSession = session),
    clear: async () => void (storedSession = null),
  };
}

/** Call `emitMessage` or `openAlert` to act as the server or as the user. */
export function createTestPushService() {
  return new RecordingPushService({
    register: async () => 'test-push-id',
    isPermissionDenied: async () => false,
    onMessage: () => () => undefined,
    onAlertOpen: () => () => undefined,
    showAlert: async () => undefined,
    replaceReminders: async () => undefined,
    clear: async () => undefined,
  });
}

export function createTestFileTransfer() {
  return {
    getSize: jest.fn(async () => 1024),
    createUploadPart: jest.fn(async () => new Blob(['content'])),
    download: jest.fn(async ({ fileName }) => ({
      uri: `file:///${fileName}`,
      name: fileName,
      mime: 'application/pdf',
    })),
    share: jest.fn(async () => undefined),
    remove: jest.fn(),
    clearCachedFiles: jest.fn(async () => undefined),
  } satisfies FileTransfer;
}

/** Takes a date or time through `fireEvent.changeText`. */
function TestDateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  return createElement(TextInput, { 'aria-label': label, value, onChangeText: onChange });
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    tokenStore: createMemoryTokenStore(),
    pushService: createTestPushService(),
    fileTransfer: createTestFileTransfer(),
    DateTimeField: TestDateTimeField,
    PdfView: () => null,
    ...overrides,
  } as Services;
}
