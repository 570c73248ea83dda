import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FileTransfer, LocalFile } from '@/lib/services/file-transfer';

const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
/** About 200 dpi on an A4 page, which keeps small print legible. */
const MAX_PHOTO_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.7;
const photoOptions: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** `interrupted` is the photo of a camera session during which Android stopped the app. */
export type DocumentSource = 'camera' | 'library' | 'pdf' | 'interrupted';

export type PickFailure = 'camera_denied' | 'too_large' | 'unreadable';

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PickFailure };

/** Re-encoding turns HEIC into JPEG, applies the EXIF rotation and drops the GPS position. */
async function encodePhoto(
  result: ImagePickerResult,
  fileTransfer: FileTransfer,
): Promise<LocalFile | undefined> {
  const original = result.assets?.[0];
  if (!original) return undefined;
  try {
    const context = ImageManipulator.manipulate(original.uri);
    // The decoded size is used because a picker may report it before rotation, or as zero.
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PIXELS) {
      const longSide = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PIXELS }).renderAsync();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, name: 'photo.jpg', mime: 'image/jpeg' };
  } finally {
    fileTransfer.remove(original.uri);
  }
}

async function pickFile(
  source: DocumentSource,
  fileTransfer: FileTransfer,
): Promise<LocalFile | undefined> {
  switch (source) {
    case 'camera':
      return encodePhoto(await launchCameraAsync(photoOptions), fileTransfer);
    case 'library':
      return encodePhoto(await launchImageLibraryAsync(photoOptions), fileTransfer);
    case 'interrupted': {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? encodePhoto(result, fileTransfer) : undefined;
    }
    case 'pdf': {
      const pdf = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
      return pdf && { uri: pdf.uri, name: pdf.name, mime: 'application/pdf' };
    }
  }
}

export async function pickDocument(
  source: DocumentSource,
  fileTransfer: FileTransfer,
): Promise<PickResult> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'failed', failure: 'camera_denied' };
    }
    const file = await pickFile(source, fileTransfer);
    if (!file) return { status: 'cancelled' };
    const sizeBytes = await fileTransfer.getSize(file.uri);
    if (sizeBytes > 0 && sizeBytes <= MAX_DOCUMENT_BYTES)
      return { status: 'picked', file: { ...file, sizeBytes } };
    fileTransfer.remove(file.uri);
    return { status: 'failed', failure: sizeBytes === 0 ? 'unreadable' : 'too_large' };
  } catch {
    return { status: 'failed', failure: 'unreadable' };
  }
}
