import type { Services } from '@/lib/services/services';

import { secureTokenStore } from './secure-token-store';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
  };
}
