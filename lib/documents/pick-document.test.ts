import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createTestFileTransfer } from '@/tests/support/test-services';

import { pickDocument } from './pick-document';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const TEN_MEGABYTES = 10 * 1024 * 1024;
const photoResult = { canceled: false, assets: [{ uri: 'file:///original.heic' }] } as never;

function stubPhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(photoResult);
  return { resize: context.resize, saveAsync };
}

beforeEach(() => jest.resetAllMocks());

test('re-encodes even a small photo as JPEG', async () => {
  const { resize, saveAsync } = stubPhoto(800, 600);
  const result = await pickDocument('library', createTestFileTransfer());
  expect(result).toMatchObject({ file: { uri: 'file:///encoded.jpg', mime: 'image/jpeg' } });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(resize).not.toHaveBeenCalled();
});

test.each([
  [4000, 3000, { width: 2400 }],
  [3000, 4000, { height: 2400 }],
])('scales a %i × %i photo by its long side', async (width, height, expectedSize) => {
  const { resize } = stubPhoto(width, height);
  await pickDocument('library', createTestFileTransfer());
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('deletes the copy of the original, which holds the GPS position', async () => {
  stubPhoto(800, 600);
  const fileTransfer = createTestFileTransfer();
  await pickDocument('library', fileTransfer);
  expect(fileTransfer.remove.mock.calls).toEqual([['file:///original.heic']]);
});

test('recovers the photo of an interrupted camera session', async () => {
  stubPhoto(800, 600);
  jest.mocked(getPendingResultAsync).mockResolvedValue(photoResult);
  expect(await pickDocument('interrupted', createTestFileTransfer())).toMatchObject({
    status: 'picked',
  });
});

test('does not open the camera without permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  expect(await pickDocument('camera', createTestFileTransfer())).toMatchObject({
    failure: 'camera_denied',
  });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument('pdf', createTestFileTransfer())).toEqual({ status: 'cancelled' });
});

test.each([
  [TEN_MEGABYTES, { status: 'picked' }],
  [TEN_MEGABYTES + 1, { failure: 'too_large' }],
  [0, { failure: 'unreadable' }],
])('checks a PDF of %i bytes', async (sizeBytes, expectedResult) => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///a.pdf', name: 'a.pdf' }] } as never);
  const fileTransfer = { ...createTestFileTransfer(), getSize: async () => sizeBytes };
  expect(await pickDocument('pdf', fileTransfer)).toMatchObject(expectedResult);
});
