import { onlineManager, type Query } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { Dimensions } from 'react-native';

import { parseQueryKey, queryClient } from '@/lib/api/query-client';

/** The navigator unmounts every screen while the account has no data. */
function isScreenQuery({ queryKey }: Query): boolean {
  return parseQueryKey(queryKey).operationId !== 'getMe';
}

const controls = {
  /** The system text size that layouts read, from the next change of window size. */
  fontScale: 1,
  replaceRoute: (href: string): void => router.replace(href as Href),
  isFetching: (): boolean => queryClient.isFetching() + queryClient.isMutating() > 0,
  isOnline: (): boolean => onlineManager.isOnline(),
  resetQueries(): void {
    void queryClient.resetQueries({ predicate: isScreenQuery });
    void queryClient.refetchQueries({ predicate: (query) => !isScreenQuery(query) });
  },
};

declare global {
  var previewControls: typeof controls;
}

/** Lets a script visit every screen and state without reloading the bundle for each. */
export function exposePreviewControls(): void {
  globalThis.previewControls = controls;
  // A browser has no text size setting, so react-native-web always reports 1.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = controls.fontScale;
  });
}
