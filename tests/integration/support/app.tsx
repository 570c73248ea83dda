import './native-modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import type { ComponentType } from 'react';
import { AppRegistry, Linking } from 'react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

import type { Session } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { clearOfflineCache } from '@/lib/offline/offline-cache';
import { createNativeServices } from '@/lib/services/native/create-native-services';
import { restoreSession } from '@/lib/session/session';
import { startDevServer } from '@/tests/support/dev-server';

import { API_URL, network, responseLog } from './native-network';

/** A first build of the Go server is slow. */
const SERVER_START_TIMEOUT_MS = 300_000;
const OFFLINE_CACHE_KEY = 'wardline.offline-cache';

const services = createNativeServices(API_URL);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const startInterval = jest.spyOn(globalThis, 'setInterval');
const logError = jest.spyOn(console, 'error');

/** Runs the Go dev server and the production entry for the tests of the calling file. */
export function setUpApp() {
  let server: Awaited<ReturnType<typeof startDevServer>>;

  beforeAll(async () => {
    server = await startDevServer();
    process.env.E2E_API_URL = server.apiUrl;
    process.env.EXPO_PUBLIC_API_URL = API_URL;
    jest.requireActual('@/index');
  }, SERVER_START_TIMEOUT_MS);

  beforeEach(() => {
    network.isStalled = false;
    responseLog.length = 0;
    logError.mockClear();
    // Responses and socket messages update the app at any time, so they cannot be inside `act`.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });

  afterEach(closeApp);

  afterAll(async () => {
    // The entry's connectivity monitor runs for as long as the process.
    for (const { value } of startInterval.mock.results) clearInterval(value);
    await server.stop();
  });
}

/** Mounts the registered root as the system does for a deep link, with `session` in the keychain. */
export async function launchApp(session: Session | null, href: string) {
  const url = `wardline:/${href}`;
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  if (session) await services.tokenStore.write({ token: session.token, userId: session.user.id });
  await restoreSession(services);

  const Root: ComponentType = registerComponent.mock.lastCall![1]();
  render(<Root />);
}

export function readOfflineCache() {
  return AsyncStorage.getItem(OFFLINE_CACHE_KEY);
}

/** Acts as the end of the process: what is in memory is lost, and what is stored remains. */
export async function closeApp() {
  const storedCache = await readOfflineCache();
  await cleanupAsync();
  await clearOfflineCache();
  if (storedCache) await AsyncStorage.setItem(OFFLINE_CACHE_KEY, storedCache);
}

export async function waitUntilIdle() {
  await waitFor(() => expect(queryClient.isFetching() + network.pendingRequestCount).toBe(0));
}

export function listLoggedErrors() {
  return logError.mock.calls;
}

/** A browser draws a string in any element, but a phone draws it only inside Text. */
export function listStringsOutsideText(
  nodes: ReactTestRendererNode[] = [screen.toJSON() ?? []].flat(),
): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return node;
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
  });
}
