import { configureApi } from '@/lib/api/configure-api';
import { getMe, signIn } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { useSessionStore } from '@/lib/stores/session-store';
import { buildUser } from '@/tests/support/builders';
import { createProblem, stubApi } from '@/tests/support/stub-api';
import { createTestServices } from '@/tests/support/test-services';

import { endSession, restoreSession, startSession } from './session';

let services;

beforeEach(async () => {
  services = createTestServices({
    fileTransfer: { clearCachedFiles: jest.fn() },
    backgroundRefresh: { stop: jest.fn() },
  });
  configureApi(services.apiUrl, () => endSession(services, 'expired'));
  await startSession(services, { token: 'first-token', user: buildUser() });
});

afterEach(() => endSession(services, 'signed_out'));

test('clears the token, cache, files and reminders when the session ends', async () => {
  await services.pushService.replaceReminders([{ id: 'reminder-1' }]);

  await endSession(services, 'signed_out');

  expect(await services.tokenStore.read()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(services.fileTransfer.clearCachedFiles).toHaveBeenCalled();
  expect(services.pushService.reminders).toEqual([]);
  expect(services.backgroundRefresh.stop).toHaveBeenCalled();
});

test('clears the token even if deleting cached files fails', async () => {
  services.fileTransfer.clearCachedFiles.mockRejectedValue(new Error('I/O error'));

  await endSession(services, 'signed_out');

  expect(await services.tokenStore.read()).toBeNull();
});

test('ends the session on a 401', async () => {
  stubApi({ 'GET /me': createProblem(401, 'unauthenticated') });

  await getMe({ throwOnError: false });

  expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
});

test('keeps the session on a 401 for wrong credentials', async () => {
  stubApi({ 'POST /auth/signin': createProblem(401, 'invalid_credentials') });

  await signIn({ body: { email: 'zoe@example.org', password: 'wrong' }, throwOnError: false });

  expect(useSessionStore.getState().session).not.toBeNull();
});

test("keeps the session on a late 401 for the previous session's token", async () => {
  stubApi({
    'GET /me': async () => {
      await startSession(services, { token: 'second-token', user: buildUser() });
      return createProblem(401, 'unauthenticated');
    },
  });

  await getMe({ throwOnError: false });

  expect(useSessionStore.getState().session?.token).toBe('second-token');
});

test('starts signed out when the token is unreadable', async () => {
  services.tokenStore.read = () => Promise.reject(new Error('Decryption failed'));

  await restoreSession(services);

  expect(useSessionStore.getState()).toMatchObject({ isRestored: true, session: null });
});
