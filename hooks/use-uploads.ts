import { useTranslation } from 'react-i18next';

import { deleteDocument, uploadDocument } from '@/lib/api/generated';
import { invalidateResources } from '@/lib/api/query-client';
import { useServices } from '@/lib/services/services-context';
import { type UploadRequest, useUploadsStore } from '@/lib/stores/uploads-store';

import { useToast } from './use-toast';

/** Allows 10 MB over a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** The generated serializer would send React Native's file reference as JSON text. */
function buildFormData({ id, type, expiresOn, replacesId }: UploadRequest, file: Blob): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ id, type, expiresOn, replacesId })) {
    if (value !== undefined) formData.append(name, value);
  }
  formData.append('file', file);
  return formData;
}

interface UploadActions {
  /** Starts or retries an upload. The outcome goes to the uploads store and a toast. */
  startUpload: (request: UploadRequest) => Promise<void>;
  discardUpload: (request: UploadRequest) => Promise<void>;
}

export function useUploadActions(): UploadActions {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const { showSuccess, showError } = useToast();
  const { setUpload, updateUpload, removeUpload } = useUploadsStore.getState();

  async function finishUpload({ id, file }: UploadRequest): Promise<void> {
    // The stored row is loaded first, so that it takes the local row's position without a gap.
    await invalidateResources(['document']);
    removeUpload(id);
    fileTransfer.remove(file.uri);
  }

  async function startUpload(request: UploadRequest): Promise<void> {
    const controller = new AbortController();
    setUpload({ request, progress: 0, controller });
    try {
      // A fixed name keeps the user's file name, which may hold any character, out of the headers.
      const file = await fileTransfer.createUploadPart({ ...request.file, name: 'document' });
      await uploadDocument({
        body: { ...request, file },
        bodySerializer: () => buildFormData(request, file),
        // Without it, axios may label the body as URL-encoded, which Android refuses to send.
        headers: { 'Content-Type': 'multipart/form-data' },
        signal: controller.signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => updateUpload(request.id, { progress }),
      });
    } catch (error) {
      if (controller.signal.aborted) return;
      updateUpload(request.id, { error });
      showError(t('documents.upload.failed'));
      return;
    }
    await finishUpload(request);
    showSuccess(t('documents.upload.succeeded'));
  }

  async function discardUpload(request: UploadRequest): Promise<void> {
    // The server may have kept a failed row, or none. One that remains is listed with Delete.
    await deleteDocument({ path: { id: request.id }, throwOnError: false });
    await finishUpload(request);
  }

  return { startUpload, discardUpload };
}
