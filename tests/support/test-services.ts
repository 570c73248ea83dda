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

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    tokenStore: createMemoryTokenStore(),
    ...overrides,
  } as Services;
}
