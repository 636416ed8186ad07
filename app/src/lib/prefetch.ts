import type { PublicListName } from '@fingerpost/domain/lists/names';
import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { HOME_SUMMARY_LIST_NAMES, publicRoutes } from '@fingerpost/domain/routes/public';
import type { AppServices } from './appServices';
import { buildPublicListQuery, buildQueryOptions, hasOfflineCopy } from './queryCache';

const HOME_LIST_NAMES = [...HOME_SUMMARY_LIST_NAMES, 'events', 'offers'] as const;

/** Starts Home's queries at launch, so that its first render has their stored copies. */
export function prefetchHome({ api, queryClient }: AppServices): void {
  void queryClient.prefetchQuery(buildQueryOptions(api, publicRoutes.getVillage, {}));
  for (const listName of HOME_LIST_NAMES) void queryClient.prefetchQuery(buildPublicListQuery(api, listName));
}

/** Loads the device's copy of a list into memory. Returns false when there is none. */
async function restoreList({ api, queryClient }: AppServices, listName: PublicListName): Promise<boolean> {
  const listQuery = buildPublicListQuery(api, listName);
  if (!(await hasOfflineCopy(listQuery.queryKey))) return false;
  await queryClient.ensureQueryData(listQuery);
  return true;
}

/** Without a stored directory it fetches only the first rows, since the person may never open it. */
async function prefetchDirectory(services: AppServices): Promise<void> {
  const { api, queryClient } = services;
  if (await restoreList(services, 'businesses')) return;
  await queryClient.prefetchQuery(buildQueryOptions(api, publicRoutes.getDirectoryPreview, {}));
}

/** Loads what Search and the other tabs show first and Home does not read. A tab retries a failure when it opens. */
export async function prefetchTabs(services: AppServices): Promise<void> {
  const { api, queryClient } = services;
  await Promise.allSettled([
    prefetchDirectory(services),
    restoreList(services, 'services'),
    restoreList(services, 'contacts'),
    queryClient.prefetchQuery(buildQueryOptions(api, parkingRoutes.listPatterns, {})),
  ]);
}
