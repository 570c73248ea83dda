import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, FieldErrorCode } from '@/lib/api/generated';
import { client } from '@/lib/api/generated/client.gen';

import { TEST_API_URL } from './test-services';

export interface RecordedRequest {
  /** The method and path, such as `GET /me`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
}

class StubResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

export function createProblem(
  status: number,
  code: ErrorCode,
  fieldErrors?: Record<string, FieldErrorCode>,
) {
  return new StubResponse(status, { type: 'about:blank', title: code, status, code, fieldErrors });
}

/**
 * Answers each route with a JSON body, `null` for 204, a `createProblem()` result, or a function
 * that returns one of those. Any other route fails as a network error.
 */
export function stubApi(responses: Record<string, unknown>): RecordedRequest[] {
  const requests: RecordedRequest[] = [];

  async function handleRequest(config: InternalAxiosRequestConfig) {
    const [path, search] = config.url!.replace(TEST_API_URL, '').split('?');
    const request = {
      route: `${config.method!.toUpperCase()} ${path}`,
      query: Object.fromEntries(new URLSearchParams(search)),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    if (!(request.route in responses)) {
      throw new AxiosError(`No stub for ${request.route}`, AxiosError.ERR_NETWORK, config);
    }

    const stub = responses[request.route];
    const result = typeof stub === 'function' ? await stub(request) : stub;
    const { status, data } =
      result instanceof StubResponse
        ? result
        : { status: result === null ? 204 : 200, data: result };
    const response = { status, data, statusText: '', headers: {}, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  client.setConfig({ baseURL: TEST_API_URL, adapter: handleRequest });
  return requests;
}
