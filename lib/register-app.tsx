import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/shell/AppRoot';
import { initializeApp } from '@/lib/initialize-app';
import type { Services } from '@/lib/services/services';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  initializeApp(services);
  registerRootComponent(() => <AppRoot services={services} />);
}
