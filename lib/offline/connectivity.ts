import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { checkHealth } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';

export const PROBE_INTERVAL_MS = 3_000;

/** Sets the online state from the server's answer; `configureApi` handles a network error. */
export async function probeServer(): Promise<void> {
  const { status } = await checkHealth({ throwOnError: false });
  if (status === 204) onlineManager.setOnline(true);
}

/** Keeps TanStack Query's online and focus states current. Returns a function that stops it. */
export function monitorConnectivity(apiUrl: string): () => void {
  // NetInfo's own reachability check would poll a Google address on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false });

  // A background task starts the app without any AppState event.
  focusManager.setFocused(AppState.currentState !== 'background');

  const probeIfOffline = (): void => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
  };
  const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeIfOffline();
  });
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
    if (isOnline) void queryClient.invalidateQueries();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    probeIfOffline();
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeNetwork();
    unsubscribeOnline();
    appStateSubscription.remove();
  };
}
