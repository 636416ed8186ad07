import { pictureRoutes } from '@fingerpost/domain/routes/pictures';
import { MAX_PICTURE_WIDTH } from '@fingerpost/domain/rules/picture-size';
import type { ServiceContext } from '../services/context';
import { loadPicture, storePicture } from '../services/pictures';
import { bindRoute, type RouteBinding } from './http/binding';
import { IMMUTABLE_CACHE_CONTROL } from './http/replies';
import { requireFile } from './http/request-body';

export function bindPictureRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(pictureRoutes.upload, async ({ actor, file }) => ({
      url: await storePicture(context, actor, requireFile(file).data),
    })),
    bindRoute(pictureRoutes.get, async ({ id, query }) => ({
      contentType: 'image/webp',
      cacheControl: IMMUTABLE_CACHE_CONTROL,
      body: await loadPicture(context, id, Number(query.width ?? MAX_PICTURE_WIDTH)),
    })),
  ];
}
