import { LIMITS } from '@fingerpost/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { SourcePhoto } from './photoTypes';
import { deleteTemporaryFile, getFileSize } from './temporaryFiles';

/** Tried in order. Only a very noisy photo needs more than the first. */
const COMPRESSION_LEVELS = [
  { maxEdge: 1600, quality: 0.7 },
  { maxEdge: 1200, quality: 0.5 },
  { maxEdge: 800, quality: 0.4 },
];

/** Resolves with null when cancelled. The system's picker needs no permission. */
export async function pickPhoto(): Promise<SourcePhoto | null> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0] ?? null;
}

async function encodeJpeg(
  { uri, width, height }: SourcePhoto,
  maxEdge: number,
  quality: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdge)
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  // Both objects hold a native bitmap until they are released.
  const image = await context.renderAsync().finally(() => context.release());
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return jpeg.uri;
}

/** Returns the URI of a temporary JPEG within `LIMITS.reportPhotoBytes`, and deletes `photo`'s file. */
export async function compressPhoto(photo: SourcePhoto): Promise<string> {
  try {
    for (const { maxEdge, quality } of COMPRESSION_LEVELS) {
      const uri = await encodeJpeg(photo, maxEdge, quality);
      if ((await getFileSize(uri)) <= LIMITS.reportPhotoBytes) return uri;
      deleteTemporaryFile(uri);
    }
    throw new Error(`The photo exceeds ${LIMITS.reportPhotoBytes} bytes at every compression level.`);
  } finally {
    deleteTemporaryFile(photo.uri);
  }
}
