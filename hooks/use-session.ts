import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { signOut, type Session } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services-context';
import { getHomeHref } from '@/lib/session/get-home-href';
import { endSession, startSession } from '@/lib/session/session';
import { useSessionStore, type SessionEndReason } from '@/lib/stores/session-store';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Stores the response of a sign-in or sign-up; the route guards then leave the auth screens. */
export function useStartSession(): (session: Session) => Promise<void> {
  const services = useServices();
  return useCallback((session) => startSession(services, session), [services]);
}

/** Clears a session that the server has already revoked. */
export function useEndSession(): (reason: SessionEndReason) => Promise<void> {
  const services = useServices();
  return useCallback(
    async (reason) => {
      // The server closes the WebSocket before it answers a deletion, which can end the session first.
      const hasAlreadyEnded = useSessionStore.getState().session === null;
      await endSession(services, reason);
      if (hasAlreadyEnded) router.replace(getHomeHref(undefined, reason));
    },
    [services],
  );
}

/** Revokes the session if the server answers, and clears this device in any case. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await signOut({ timeout: SIGN_OUT_TIMEOUT_MS, throwOnError: false });
      await endSession(services, 'signed_out');
    },
  });
}
