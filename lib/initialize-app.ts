import '@/lib/i18n';

import { configureApi } from '@/lib/api/configure-api';
import { monitorConnectivity } from '@/lib/offline/connectivity';
import type { Services } from '@/lib/services/services';
import { endSession, restoreSession } from '@/lib/session/session';
import { usePreferencesStore } from '@/lib/stores/preferences-store';

/** Runs outside React, because a background task starts the app without mounting it. */
export async function initializeApp(services: Services): Promise<void> {
  configureApi(services.apiUrl, () => void endSession(services, 'expired'));
  monitorConnectivity(services.apiUrl);
  await usePreferencesStore.persist.rehydrate();
  await restoreSession(services);
}
