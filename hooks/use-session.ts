import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { type Session } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services-context';
import { getHomeHref } from '@/lib/session/get-home-href';
import { revokeToken } from '@/lib/session/revoke-token';
import { endSession, startSession } from '@/lib/session/session';
import { useSessionStore, type SessionEndReason } from '@/lib/stores/session-store';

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

/** Clears this device even if the server cannot be reached to revoke the session. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const { session } = useSessionStore.getState();
      if (session) await revokeToken(session.token);
      await endSession(services, 'signed_out');
    },
  });
}
