import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';

import { ApiError, parseErrorResponse } from '@/lib/api/api-error';

import type { DownloadRequest, FileTransfer, LocalFile } from '../file-transfer';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** Ours, and those in which the Expo pickers and the image manipulator leave their copies. */
const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];
const IDLE_TIMEOUT_MS = 60_000;
export const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** On Android, blob-util's `timeout` covers only connecting, so a stalled download never ends. */
function fetchToPath({ url, headers }: DownloadRequest, path: string): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({ path, timeout: IDLE_TIMEOUT_MS }).fetch('GET', url, headers);
  const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
  return task.finally(() => clearTimeout(timer));
}

/** Uses blob-util because expo-file-system reports neither the status nor the body of a refusal. */
async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const { fileName } = request;
  // A directory per download keeps `fileName`, which the share sheet shows, free of collisions.
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  const path = decodeURIComponent(file.uri.replace('file://', ''));
  try {
    const response = await fetchToPath(request, path);
    const { status, headers: responseHeaders } = response.info();
    if (status !== 200) throw parseErrorResponse(status, await readJson(file));
    return { uri: file.uri, name: fileName, mime: getMime(responseHeaders) };
  } catch (error) {
    deleteIfPresent(directory);
    throw error instanceof ApiError ? error : new ApiError('network_unreachable');
  }
}

async function readJson(file: File): Promise<unknown> {
  try {
    return JSON.parse(await file.text());
  } catch {
    return undefined;
  }
}

/** Header names are lower case over HTTP/2 and capitalized over HTTP/1.1. */
function getMime(headers: Record<string, string>): string {
  const contentType = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return contentType?.[1].split(';')[0] ?? 'application/octet-stream';
}

export const nativeFileTransfer: FileTransfer = {
  getSize: async (uri) => new File(uri).size,
  // React Native's FormData streams this shape from disk, but the DOM types know only Blob.
  createUploadPart: async ({ uri, name, mime }) => ({ uri, name, type: mime }) as unknown as Blob,
  download: downloadFile,
  share: ({ uri, name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
  remove: (uri) => {
    // A picker may return the user's own file instead of a copy.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
  clearCachedFiles: async () => {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
