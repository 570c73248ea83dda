import { useSessionStore } from '@/lib/stores/session-store';
import { type UploadRequest, useUploadsStore } from '@/lib/stores/uploads-store';
import { renderHookWithProviders } from '@/tests/support/render';
import { createProblem, stubApi } from '@/tests/support/stub-api';
import { createTestFileTransfer } from '@/tests/support/test-services';

import { useUploadActions } from './use-uploads';

const request: UploadRequest = {
  id: '0b9f6c1e-54f1-4d0e-9c55-0d7a3f2b8a11',
  type: 'diploma',
  file: { uri: 'file:///photo.jpg', name: 'photo.jpg', mime: 'image/jpeg' },
};
const storedDocument = {
  id: request.id,
  userId: request.id,
  type: 'diploma',
  mime: 'image/jpeg',
  sizeBytes: 1,
  validity: 'valid',
  status: 'uploaded',
  createdAt: '2027-01-05T08:00:00Z',
};

function renderActions() {
  const fileTransfer = createTestFileTransfer();
  const { result } = renderHookWithProviders(useUploadActions, { services: { fileTransfer } });
  return { ...result.current, fileTransfer };
}

afterEach(() => jest.restoreAllMocks());
beforeEach(() => useUploadsStore.setState({ uploads: {} }));

test('appends the file reference unchanged, after the fields', async () => {
  stubApi({ 'POST /documents': storedDocument });
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  const { startUpload, fileTransfer } = renderActions();
  const fileReference = { uri: request.file.uri, name: 'document', type: 'image/jpeg' };
  fileTransfer.createUploadPart.mockResolvedValue(fileReference as unknown as Blob);
  await startUpload(request);
  expect(append.mock.calls).toEqual([
    ['id', request.id],
    ['type', 'diploma'],
    ['file', fileReference],
  ]);
});

test('deletes the local file once it is uploaded', async () => {
  stubApi({ 'POST /documents': storedDocument });
  const { startUpload, fileTransfer } = renderActions();
  await startUpload(request);
  expect(fileTransfer.remove).toHaveBeenCalledWith(request.file.uri);
  expect(useUploadsStore.getState().uploads).toEqual({});
});

test('keeps the file of a failed upload for a retry', async () => {
  stubApi({ 'POST /documents': createProblem(500, 'internal_error') });
  const { startUpload, fileTransfer } = renderActions();
  await startUpload(request);
  expect(useUploadsStore.getState().uploads[request.id]).toMatchObject({
    request,
    error: expect.anything(),
  });
  expect(fileTransfer.remove).not.toHaveBeenCalled();
});

test('clears unfinished uploads when the session ends', async () => {
  useSessionStore.setState({ session: { token: 'token', userId: 'user' } });
  stubApi({});
  await renderActions().startUpload(request);
  useSessionStore.setState({ session: null });
  expect(useUploadsStore.getState().uploads).toEqual({});
});
