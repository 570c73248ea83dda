import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/services-context';

// Fast Refresh updates routes only if `require.context` is in a module that exports components.
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../../app')} />
    </ServicesContext>
  );
}
