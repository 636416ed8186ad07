import type { QueryState } from '@/hooks/useRouteQuery';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryView } from './QueryView';

/** A list's `ListEmptyComponent`: a skeleton or the error until `query` has data, then the empty state. */
export function ListPlaceholder({ query, ...props }: EmptyStateProps & { query: QueryState<unknown> }) {
  return <QueryView query={query}>{() => <EmptyState {...props} />}</QueryView>;
}
