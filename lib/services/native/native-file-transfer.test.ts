import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import { DOWNLOAD_TIMEOUT_MS, nativeFileTransfer } from './native-file-transfer';

const mockFiles = new Map<string, string>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'download-id' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    findUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.findUris().length > 0;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.findUris()) mockFiles.delete(uri);
    }
    async text() {
      return mockFiles.get(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: new Entry('file:///cache') } };
});

const request = {
  url: 'https://api.wardline.test/me/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'data.zip',
};
const downloadedFile = {
  uri: 'file:///cache/Downloads/download-id/data.zip',
  name: 'data.zip',
  mime: 'application/zip',
};

function stubResponse(status: number, body: string, headers = {}) {
  const fetch = jest.fn(async () => ({ info: () => ({ status, headers }) }));
  jest.mocked(BlobUtil.config).mockImplementation(({ path }) => {
    mockFiles.set(`file://${path}`, body);
    return { fetch } as never;
  });
  return fetch;
}

beforeEach(() => mockFiles.clear());

test('sends the authorization header with a download', async () => {
  const fetch = stubResponse(200, 'PK');
  await nativeFileTransfer.download(request);
  expect(fetch).toHaveBeenCalledWith('GET', request.url, request.headers);
});

test.each(['Content-Type', 'content-type'])(
  'reads the type of a download from %s',
  async (headerName) => {
    stubResponse(200, 'PK', { [headerName]: 'application/zip; charset=binary' });
    expect(await nativeFileTransfer.download(request)).toEqual(downloadedFile);
  },
);

test('rejects a refused download with its code and keeps no file', async () => {
  stubResponse(
    404,
    JSON.stringify({ type: 'about:blank', title: 'Not Found', status: 404, code: 'not_found' }),
  );
  await expect(nativeFileTransfer.download(request)).rejects.toMatchObject({ code: 'not_found' });
  expect(mockFiles.size).toBe(0);
});

test('cancels a stalled download', async () => {
  jest.useFakeTimers();
  let cancel;
  const stalledTask = new Promise((_resolve, reject) => (cancel = reject));
  stubResponse(200, 'P').mockReturnValue(Object.assign(stalledTask, { cancel }) as never);

  const download = nativeFileTransfer.download(request);
  jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);
  jest.useRealTimers();

  await expect(download).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('reports an interrupted download as unreachable and keeps no partial file', async () => {
  stubResponse(200, 'P').mockRejectedValue(new Error('connection lost'));
  await expect(nativeFileTransfer.download(request)).rejects.toMatchObject({
    code: 'network_unreachable',
  });
  expect(mockFiles.size).toBe(0);
});

test('builds the multipart value that React Native streams from disk', async () => {
  expect(await nativeFileTransfer.createUploadPart(downloadedFile)).toEqual({
    uri: downloadedFile.uri,
    name: 'data.zip',
    type: 'application/zip',
  });
});

test('shares a file with its type', async () => {
  await nativeFileTransfer.share(downloadedFile);
  expect(shareAsync).toHaveBeenCalledWith(
    downloadedFile.uri,
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

test('removes a file from the cache, but never one outside it', () => {
  const uris = [downloadedFile.uri, 'content://media/photo'];
  for (const uri of uris) mockFiles.set(uri, '');
  for (const uri of uris) nativeFileTransfer.remove(uri);
  expect([...mockFiles.keys()]).toEqual(['content://media/photo']);
});

test('ignores the removal of a missing file', () => {
  expect(() => nativeFileTransfer.remove(downloadedFile.uri)).not.toThrow();
});

test('clears downloads and picked files, and nothing else in the cache', async () => {
  for (const name of ['Downloads', 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'tiles']) {
    mockFiles.set(`file:///cache/${name}/file`, '');
  }
  await nativeFileTransfer.clearCachedFiles();
  expect([...mockFiles.keys()]).toEqual(['file:///cache/tiles/file']);
});
