import './native-modules';

import { cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import WebSocket from 'ws';

import { signIn, type Session } from '@/lib/api/generated';
import { createClient } from '@/lib/api/generated/client';
import { client } from '@/lib/api/generated/client.gen';
import { queryClient } from '@/lib/api/query-client';
import { initializeApp } from '@/lib/initialize-app';
import { clearOfflineCache } from '@/lib/offline/offline-cache';
import { createNativeServices } from '@/lib/services/native/create-native-services';
import { ServicesContext } from '@/lib/services/services-context';
import { testPassword } from '@/dev/test-logins';
import { startDevServer } from '@/tests/support/dev-server';

const SERVER_START_TIMEOUT_MS = 300_000;

// Node's HTTP and WebSocket clients stand in for React Native's native networking.
const adapter = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');
const transport = { adapter, proxy: false } as const;

let devServer: Awaited<ReturnType<typeof startDevServer>>;
let stopApp: (() => void) | undefined;

beforeAll(async () => {
  devServer = await startDevServer();
  client.setConfig(transport);
  globalThis.WebSocket = class extends WebSocket {
    // Unlike React Native's WebSocket, `ws` throws an error event that has no listener.
    errorListener = this.on('error', () => undefined);
  };
}, SERVER_START_TIMEOUT_MS);

// The first render of a route transforms its modules, which blocks for long with a cold cache.
configure({ asyncUtilTimeout: 60_000 });
jest.setTimeout(120_000);

beforeEach(() => {
  // Responses and socket messages update the app at any time, so they cannot be inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  stopApp?.();
  await clearOfflineCache();
});

afterAll(() => devServer.stop());

/** Signs in as a seeded account; `client` makes generated SDK calls as that account. */
export async function signInThroughApi(email: string) {
  const config = { ...transport, baseURL: devServer.apiUrl, throwOnError: true };
  const { data } = await signIn({
    client: createClient(config),
    body: { email, password: testPassword },
  });
  return { ...data, client: createClient({ ...config, auth: data.token }) };
}

/** Starts the app as `index.ts` does, with `session` already in the keychain. */
export async function launchApp(session: Session | null, initialUrl = '/') {
  const services = createNativeServices(devServer.apiUrl);
  if (session) await services.tokenStore.write({ token: session.token, userId: session.user.id });

  let pathname: string;
  function PathnameRecorder({ children }: { children: ReactNode }) {
    pathname = usePathname();
    return children;
  }

  stopApp = initializeApp(services);
  // Not renderRouter, whose fake timers would stall the requests.
  render(
    <ServicesContext value={services}>
      <ExpoRoot
        context={getMockContext('./app')}
        location={initialUrl}
        wrapper={PathnameRecorder}
      />
    </ServicesContext>,
  );
  return { getPathname: () => pathname };
}

export function waitForRequests() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
