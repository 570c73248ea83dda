import { create } from 'zustand';

export interface StoredSession {
  token: string;
  userId: string;
}

export type SessionEndReason = 'signed_out' | 'expired' | 'deleted';

interface SessionState {
  /** False until the stored session and its offline cache have been read. */
  isRestored: boolean;
  session: StoredSession | null;
  endReason: SessionEndReason | null;
}

/** Only `lib/session` writes this store. */
export const useSessionStore = create<SessionState>()(() => ({
  isRestored: false,
  session: null,
  endReason: null,
}));

/** Registers a callback that resets state which the next account must not see. */
export function onSessionEnd(callback: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) callback();
  });
}
