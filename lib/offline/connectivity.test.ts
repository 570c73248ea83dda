import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { configureApi } from '@/lib/api/configure-api';
import { getMe } from '@/lib/api/generated';
import { createProblem, stubApi } from '@/tests/support/stub-api';
import { TEST_API_URL } from '@/tests/support/test-services';

import { monitorConnectivity, PROBE_INTERVAL_MS } from './connectivity';

let stopMonitoring;

beforeEach(() => {
  jest.useFakeTimers();
  configureApi(TEST_API_URL, jest.fn());
  stopMonitoring = monitorConnectivity(TEST_API_URL);
});

afterEach(() => {
  stopMonitoring();
  jest.useRealTimers();
});

test("replaces NetInfo's third-party reachability URL", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${TEST_API_URL}/healthz` }),
  );
});

test('goes offline when the device loses its network', () => {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('goes offline when a request cannot reach the server', async () => {
  stubApi({});

  await getMe({ throwOnError: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('stays online when the server answers with an error', async () => {
  stubApi({ 'GET /me': createProblem(500, 'internal_error') });

  await getMe({ throwOnError: false });

  expect(onlineManager.isOnline()).toBe(true);
});

test('goes online when the server answers a probe', async () => {
  onlineManager.setOnline(false);
  stubApi({ 'GET /healthz': null });

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(onlineManager.isOnline()).toBe(true);
});
