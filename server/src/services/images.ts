import { LIMITS } from '@fingerpost/domain/limits';
import sharp from 'sharp';
import { createTooLargeError, createValidationError } from '../errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

interface ImageOptions {
  /** The request field that a validation error names. */
  field: string;
  format: 'jpeg' | 'webp';
  maxWidth: number;
  maxHeight: number;
}

/** Decodes an uploaded image, applies its EXIF orientation, and re-encodes it without metadata. */
export async function reencodeImage(
  upload: Buffer,
  { field, format, maxWidth, maxHeight }: ImageOptions,
): Promise<Buffer> {
  const rejectImage = (): never => {
    throw createValidationError({ [field]: 'That file is not a readable JPEG, PNG or WebP picture.' });
  };
  if (upload.length === 0) rejectImage();

  const metadata = await sharp(upload, { limitInputPixels: false }).metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) rejectImage();
  if (metadata.width * metadata.height > LIMITS.imagePixels) {
    const message = `A picture can be at most ${LIMITS.imagePixels / 1_000_000} megapixels.`;
    throw createTooLargeError(field, message);
  }

  return sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toFormat(format, { quality: 78 })
    .toBuffer()
    .catch(rejectImage);
}
