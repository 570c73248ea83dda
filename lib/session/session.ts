import type { Session } from '@/lib/api/generated';
import { getMeQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { clearOfflineCache, openOfflineCache } from '@/lib/offline/offline-cache';
import type { Services } from '@/lib/services/services';
import { useSessionStore, type SessionEndReason } from '@/lib/stores/session-store';

export async function restoreSession(services: Services): Promise<void> {
  // A token that the keystore can no longer decrypt requires a new sign-in.
  const session = await services.tokenStore.read().catch(() => null);
  if (session) await openOfflineCache(session.userId);
  useSessionStore.setState({ isRestored: true, session });
}

export async function startSession(services: Services, { token, user }: Session): Promise<void> {
  const session = { token, userId: user.id };
  await clearOfflineCache();
  await services.tokenStore.write(session);
  await openOfflineCache(user.id);
  queryClient.setQueryData(getMeQueryKey(), user);
  useSessionStore.setState({ session, endReason: null });
}

/** Deletes the account's data from this device. One failed step does not skip another. */
export async function endSession(services: Services, endReason: SessionEndReason): Promise<void> {
  useSessionStore.setState({ session: null, endReason });
  await Promise.allSettled([
    services.tokenStore.clear(),
    clearOfflineCache(),
    services.fileTransfer.clearCachedFiles(),
    services.pushService.clear(),
    services.backgroundRefresh?.stop(),
  ]);
}
