import { ApiError, parseErrorResponse } from '@/lib/api/api-error';
import type { FileTransfer } from '@/lib/services/file-transfer';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files as object URLs, and shares one by saving it to the browser's downloads. */
export const browserFileTransfer: FileTransfer = {
  getSize: async (uri) => (await readBlob(uri)).size,
  createUploadPart: async ({ uri, name, mime }) =>
    new File([await readBlob(uri)], name, { type: mime }),
  async download({ url, headers, fileName }) {
    const response = await fetch(url, { headers }).catch(() => {
      throw new ApiError('network_unreachable');
    });
    if (!response.ok)
      throw parseErrorResponse(response.status, await response.json().catch(() => null));
    const blob = await response.blob();
    return { uri: URL.createObjectURL(blob), name: fileName, mime: blob.type };
  },
  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  remove: (uri) => URL.revokeObjectURL(uri),
  // Object URLs are never written to disk.
  clearCachedFiles: async () => {},
};
