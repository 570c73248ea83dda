import { onlineManager } from '@tanstack/react-query';

import { signOut } from '@/lib/api/generated';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/**
 * Resolves after the first attempt, and repeats a failed one on the next reconnection. `token`
 * then stays in memory only, because signing out must remove it from storage.
 */
export async function revokeToken(token: string): Promise<void> {
  const { status } = await signOut({
    auth: token,
    timeout: SIGN_OUT_TIMEOUT_MS,
    throwOnError: false,
  });
  if (status === 204 || status === 401) return;

  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (!isOnline) return;
    unsubscribe();
    void revokeToken(token);
  });
}
