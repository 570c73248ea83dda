import { create } from 'zustand';

import type { DocumentUpload } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/services/file-transfer';

import { onSessionEnd } from './session-store';

export interface UploadRequest extends Omit<DocumentUpload, 'file'> {
  /** Sent with every attempt, so that a retry cannot create a second document. */
  id: string;
  file: LocalFile;
}

export interface Upload {
  request: UploadRequest;
  /** From 0 to 1. */
  progress: number;
  /** Set once the attempt has failed. */
  error?: unknown;
  controller: AbortController;
}

interface UploadsState {
  uploads: Record<string, Upload>;
  setUpload: (upload: Upload) => void;
  updateUpload: (id: string, changes: Partial<Upload>) => void;
  removeUpload: (id: string) => void;
}

/** Unfinished uploads. They are kept outside the screen, so leaving it loses neither file nor Retry. */
export const useUploadsStore = create<UploadsState>()((set) => ({
  uploads: {},
  setUpload: (upload) =>
    set(({ uploads }) => ({ uploads: { ...uploads, [upload.request.id]: upload } })),
  updateUpload: (id, changes) =>
    set(({ uploads }) => ({
      uploads: uploads[id] ? { ...uploads, [id]: { ...uploads[id], ...changes } } : uploads,
    })),
  removeUpload: (id) =>
    set(({ uploads: { [id]: _removed, ...otherUploads } }) => ({ uploads: otherUploads })),
}));

onSessionEnd(() => {
  for (const { controller } of Object.values(useUploadsStore.getState().uploads))
    controller.abort();
  useUploadsStore.setState({ uploads: {} });
});
