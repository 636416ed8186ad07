import { randomUUID } from 'node:crypto';
import { pictureRoutes } from '@fingerpost/domain/routes/pictures';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { PICTURE_WIDTHS } from '@fingerpost/domain/rules/picture-size';
import sharp from 'sharp';
import { EVENT_DRAWINGS, SHOPFRONT_DRAWINGS } from './drawings';

const PICTURE_IDS = new Map(
  [...SHOPFRONT_DRAWINGS, ...Object.values(EVENT_DRAWINGS)].map((drawing) => [drawing, randomUUID()]),
);

export function getPictureUrl(drawing: string | undefined): string | null {
  return drawing ? buildRoutePath(pictureRoutes.get, { id: PICTURE_IDS.get(drawing) }) : null;
}

function renderAllPictures() {
  return Promise.all(
    [...PICTURE_IDS].flatMap(([drawing, id]) =>
      PICTURE_WIDTHS.map(async (width) => ({
        id,
        width,
        data: await sharp(Buffer.from(drawing))
          .resize({ width, withoutEnlargement: true })
          .webp({ effort: 0, quality: 85 })
          .toBuffer(),
      })),
    ),
  );
}

let renderedPictures: ReturnType<typeof renderAllPictures> | undefined;

/** Renders once per process, since browser tests seed the village many times. */
export function renderSamplePictures() {
  renderedPictures ??= renderAllPictures();
  return renderedPictures;
}
