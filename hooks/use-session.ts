import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { signOut, type Session } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services-context';
import { endSession, startSession } from '@/lib/session/session';
import type { SessionEndReason } from '@/lib/stores/session-store';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Stores the response of a sign-in or sign-up; the route guards then leave the auth screens. */
export function useStartSession(): (session: Session) => Promise<void> {
  const services = useServices();
  return useCallback((session) => startSession(services, session), [services]);
}

/** Clears a session that the server has already revoked. */
export function useEndSession(): (reason: SessionEndReason) => Promise<void> {
  const services = useServices();
  return useCallback((reason) => endSession(services, reason), [services]);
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
