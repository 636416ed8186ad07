import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { HOME_SUMMARY_LIST_NAMES, publicRoutes } from '@fingerpost/domain/routes/public';
import type { AppServices } from './appServices';
import { buildPublicListQuery, buildQueryOptions, hasOfflineCopy } from './queryCache';
import { getListIndex } from './search/listIndexes';

const HOME_LIST_NAMES = [...HOME_SUMMARY_LIST_NAMES, 'events', 'offers'] as const;

/** Starts Home's queries at launch, so that its first render has their stored copies. */
export function prefetchHome({ api, queryClient }: AppServices): void {
  void queryClient.prefetchQuery(buildQueryOptions(api, publicRoutes.getVillage, {}));
  for (const listName of HOME_LIST_NAMES) void queryClient.prefetchQuery(buildPublicListQuery(api, listName));
}

/** Restores and indexes the stored directory. Without one it fetches only the first rows, since the person may never open it. */
async function prefetchDirectory({ api, queryClient }: AppServices): Promise<void> {
  const listQuery = buildPublicListQuery(api, 'businesses');
  if (await hasOfflineCopy(listQuery.queryKey)) {
    const { value: businesses } = await queryClient.ensureQueryData(listQuery);
    await getListIndex('businesses', businesses).buildInBackground();
  } else {
    await queryClient.prefetchQuery(buildQueryOptions(api, publicRoutes.getDirectoryPreview, {}));
  }
}

/** Loads what the other tabs show first and Home does not read. A tab retries a failure when it opens. */
export async function prefetchTabs(services: AppServices): Promise<void> {
  const { api, queryClient } = services;
  await Promise.allSettled([
    prefetchDirectory(services),
    queryClient.prefetchQuery(buildQueryOptions(api, parkingRoutes.listPatterns, {})),
  ]);
}
