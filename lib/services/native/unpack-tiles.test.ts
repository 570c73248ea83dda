import { strToU8, zipSync } from 'fflate';

import manifest from '@/assets/map/manifest.json';

import { unpackTiles } from './unpack-tiles';

const ARCHIVE_URI = 'file:///bundle/tiles.zip';
const DIRECTORY_URI = 'file:///cache/map-tiles/light/';
const MARKER_URI = `${DIRECTORY_URI}complete`;

const mockFiles = new Map<string, string | Uint8Array>();
const mockWrite = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/tiles.zip' }) }),
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    listUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.listUris().length > 0;
    }
    create() {
      if (mockFiles.has(this.uri)) throw new Error(`${this.uri} already exists`);
      mockFiles.set(this.uri, '');
    }
    delete = () => this.listUris().forEach((uri) => mockFiles.delete(uri));
    write = (content: string) => mockWrite(this.uri, content);
    text = async () => mockFiles.get(this.uri);
    copy = (destination: Entry) => mockFiles.set(destination.uri, mockFiles.get(this.uri)!);
    bytes = async () => {
      // As on iOS, where this call requires write permission.
      if (this.uri.startsWith('file:///bundle/')) throw new Error(`${this.uri} is read-only`);
      return mockFiles.get(this.uri);
    };
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set(
    ARCHIVE_URI,
    zipSync({
      'light/0/0/0': strToU8('a'),
      'light/1/0/1': strToU8('b'),
      'dark/0/0/0': strToU8('c'),
    }),
  );
  mockWrite.mockReset().mockImplementation((uri, content) => mockFiles.set(uri, content));
});

test('writes the tiles of one scheme, then the completion marker', async () => {
  await unpackTiles('light');

  expect(mockWrite.mock.calls).toEqual([
    [`${DIRECTORY_URI}0/0/0`, strToU8('a')],
    [`${DIRECTORY_URI}1/0/1`, strToU8('b')],
    [MARKER_URI, manifest.version],
  ]);
});

test('keeps no copy of the archive', async () => {
  await unpackTiles('light');

  expect([...mockFiles.keys()].filter((uri) => uri.endsWith('.zip'))).toEqual([ARCHIVE_URI]);
});

test('returns the directory with a trailing slash', async () => {
  expect(await unpackTiles('light')).toBe(DIRECTORY_URI);
});

test('writes nothing once the tiles are unpacked', async () => {
  mockFiles.set(MARKER_URI, manifest.version);

  await unpackTiles('light');

  expect(mockWrite).not.toHaveBeenCalled();
});

test('starts again after an interrupted run', async () => {
  mockWrite.mockImplementationOnce(() => {
    throw new Error('disk full');
  });
  await expect(unpackTiles('light')).rejects.toThrow('disk full');

  await unpackTiles('light');

  expect(mockFiles.get(`${DIRECTORY_URI}0/0/0`)).toEqual(strToU8('a'));
});

test('deletes the tiles of an earlier archive', async () => {
  mockFiles.set(MARKER_URI, 'earlier-version').set(`${DIRECTORY_URI}9/9/9`, 'outdated');

  await unpackTiles('light');

  expect(mockFiles.has(`${DIRECTORY_URI}9/9/9`)).toBe(false);
});
