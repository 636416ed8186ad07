import { randomUUID } from 'node:crypto';
import type { Profile } from '@fingerpost/domain/records/account';
import { pictureRoutes } from '@fingerpost/domain/routes/pictures';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { MAX_PICTURE_WIDTH, PICTURE_WIDTHS } from '@fingerpost/domain/rules/picture-size';
import { findPicture, insertPictures } from '../db/queries/pictures';
import { createNotFoundError } from '../errors';
import type { ServiceContext } from './context';
import { reencodeImage } from './images';

export function resizePicture(image: Buffer, width: number): Promise<Buffer> {
  return reencodeImage(image, { field: 'file', format: 'webp', maxWidth: width, maxHeight: width * 1.5 });
}

/** Stores a listing picture at each of `PICTURE_WIDTHS` and returns its URL path. */
export async function storePicture(
  { database }: ServiceContext,
  actor: Profile | null,
  upload: Buffer,
): Promise<string> {
  const id = randomUUID();
  // The smaller sizes derive from the largest, so that a 50-megapixel upload is decoded only once.
  const largest = await resizePicture(upload, MAX_PICTURE_WIDTH);
  const rows = await Promise.all(
    PICTURE_WIDTHS.map(async (width) => ({
      id,
      width,
      data: width === MAX_PICTURE_WIDTH ? largest : await resizePicture(largest, width),
    })),
  );
  await database.runTransaction(actor, (transaction) => insertPictures(transaction, rows));
  return buildRoutePath(pictureRoutes.get, { id });
}

export async function loadPicture({ database }: ServiceContext, id: string, width: number): Promise<Buffer> {
  const picture = await findPicture(database, id, width);
  if (!picture) throw createNotFoundError('picture');
  return picture.data;
}
