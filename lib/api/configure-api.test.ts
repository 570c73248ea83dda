import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { TEST_API_URL } from '@/tests/support/test-services';

import { toApiError } from './api-error';
import { configureApi } from './configure-api';
import { getMe } from './generated';
import { client } from './generated/client.gen';

function failRequestAfter(elapsedMs: number) {
  configureApi(TEST_API_URL, jest.fn());
  client.setConfig({
    adapter: async (config) => {
      jest.setSystemTime(Date.now() + elapsedMs);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },
  });
  return getMe({ throwOnError: true }).catch(toApiError);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test('reports a network error at the timeout as a timeout', async () => {
  expect(await failRequestAfter(15_000)).toMatchObject({ code: 'request_timeout' });
});

test('reports an earlier network error as an unreachable server', async () => {
  expect(await failRequestAfter(14_999)).toMatchObject({ code: 'network_unreachable' });
});
