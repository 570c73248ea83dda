import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False without a network, and from a request that cannot reach the server until it answers. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
