import type { QueryState } from '@/hooks/useRouteQuery';
import { getScrollProps } from '../screen/Screen';

/** The props of the guide's virtualized lists. A small window keeps a change of filter to few renders. */
export function getListProps(queries: QueryState<unknown>[]) {
  return { ...getScrollProps(queries, 'wide'), initialNumToRender: 7, maxToRenderPerBatch: 4, windowSize: 7 };
}

export function getSectionListProps(queries: QueryState<unknown>[]) {
  // Each section's header and footer count as items.
  return { ...getListProps(queries), initialNumToRender: 14, stickySectionHeadersEnabled: true };
}
