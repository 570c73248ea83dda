import { AxiosError } from 'axios';

import { createProblem, stubApi } from '@/tests/support/stub-api';

import {
  getErrorMessage,
  getFieldErrorMessages,
  parseErrorResponse,
  toApiError,
} from './api-error';
import { getMe } from './generated';

function catchRequestError(response: unknown) {
  stubApi({ 'GET /me': response });
  return getMe().catch((error) => error);
}

test("translates a problem's code", async () => {
  const error = await catchRequestError(createProblem(404, 'unknown_join_code'));

  expect(getErrorMessage(error)).toBe('No institution matches this code.');
});

test('translates each field error', async () => {
  const error = await catchRequestError(
    createProblem(422, 'validation_failed', { phone: 'invalid_phone' }),
  );

  expect(getFieldErrorMessages(error)).toEqual({ phone: 'Enter a valid phone number.' });
});

test('rejects a response that violates the schema', async () => {
  const error = await catchRequestError({ id: 'not-a-uuid' });

  expect(error.name).toMatch(/ZodError/);
  expect(toApiError(error).code).toBe('unexpected_error');
});

test.each([
  [AxiosError.ECONNABORTED, 'request_timeout'],
  [AxiosError.ERR_NETWORK, 'network_unreachable'],
])('maps %s to %s', (axiosCode, expectedCode) => {
  expect(toApiError(new AxiosError('Request failed', axiosCode)).code).toBe(expectedCode);
});

test("maps a proxy's error page to service_unavailable", () => {
  expect(parseErrorResponse(502, '<html>Bad Gateway</html>').code).toBe('service_unavailable');
});
