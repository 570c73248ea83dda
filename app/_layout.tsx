import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { RootNavigator } from '@/components/shell/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
