import { HOME_ROUTES } from '@fingerpost/domain/routes/public';
import type { AppServices } from './appServices';
import { buildQueryOptions } from './queryCache';

/** Starts Home's queries at launch, so that its first render has their stored copies. */
export function prefetchHome({ api, queryClient }: AppServices): void {
  for (const route of HOME_ROUTES) void queryClient.prefetchQuery(buildQueryOptions(api, route, {}));
}
