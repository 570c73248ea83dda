import '@/lib/i18n';

import { configureApi } from '@/lib/api/configure-api';
import { refreshInBackground } from '@/lib/notifications/refresh-in-background';
import { monitorConnectivity } from '@/lib/offline/connectivity';
import type { Services } from '@/lib/services/services';
import { endSession, restoreSession } from '@/lib/session/session';
import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { useReceivedNotificationsStore } from '@/lib/stores/received-notifications-store';

async function restoreState(services: Services): Promise<void> {
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    useReceivedNotificationsStore.persist.rehydrate(),
  ]);
  await restoreSession(services);
}

/**
 * Runs outside React, because a background task starts the app without mounting it. Returns a
 * function that stops the connectivity monitor.
 */
export function initializeApp(services: Services): () => void {
  configureApi(services.apiUrl, () => void endSession(services, 'expired'));
  const restoration = restoreState(services);
  services.backgroundRefresh?.defineTask(async () => {
    await restoration;
    await refreshInBackground(services.pushService);
  });
  return monitorConnectivity(services.apiUrl);
}
