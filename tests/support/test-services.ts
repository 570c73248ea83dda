import { RecordingPushService } from '@/dev/recording-push-service';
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
    onMessage: () => () => undefined,
    onAlertOpen: () => () => undefined,
    showAlert: async () => undefined,
    replaceReminders: async () => undefined,
    clear: async () => undefined,
  });
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    tokenStore: createMemoryTokenStore(),
    pushService: createTestPushService(),
    fileTransfer: { clearCachedFiles: jest.fn() },
    ...overrides,
  } as Services;
}
