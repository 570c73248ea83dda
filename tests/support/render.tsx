import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/lib/api/query-client';
import type { Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/services-context';

import { createTestServices } from './test-services';

interface ProviderOptions {
  services?: Partial<Services>;
}

function createWrapper(options: ProviderOptions) {
  const services = createTestServices(options.services);
  return function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

export function renderWithProviders(element: ReactElement, options: ProviderOptions = {}) {
  return render(element, { wrapper: createWrapper(options) });
}

export function renderHookWithProviders<Result>(hook: () => Result, options: ProviderOptions = {}) {
  return renderHook(hook, { wrapper: createWrapper(options) });
}
