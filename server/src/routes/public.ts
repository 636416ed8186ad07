import { PUBLIC_LIST_NAMES } from '@fingerpost/domain/lists/names';
import { getPublicListRoute, publicRoutes } from '@fingerpost/domain/routes/public';
import type { ServiceContext } from '../services/context';
import { checkHealth } from '../services/health';
import type { PublicCache } from '../services/public-cache';
import { bindRoute, type RouteBinding } from './http/binding';

const DIRECTORY_PREVIEW_ROW_COUNT = 5;

export function bindPublicRoutes(context: ServiceContext, publicCache: PublicCache): RouteBinding[] {
  return [
    ...PUBLIC_LIST_NAMES.map((listName) =>
      bindRoute(getPublicListRoute(listName), () => publicCache.getList(listName)),
    ),
    bindRoute(publicRoutes.getDirectoryPreview, async () =>
      (await publicCache.getList('businesses')).value.slice(0, DIRECTORY_PREVIEW_ROW_COUNT),
    ),
    bindRoute(publicRoutes.getVillage, () => publicCache.getVillage()),
    bindRoute(publicRoutes.getHealth, () => checkHealth(context)),
  ];
}
