import type { ReactNode } from 'react';
import type { QueryState } from '@/hooks/useRouteQuery';
import { ApiError } from '@/lib/apiErrors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export function LoadError({ error, onRetry }: { error: Error; onRetry(): void }) {
  if (error instanceof ApiError && error.status === 404) {
    return <EmptyState icon="sign-direction" title="Nothing here" message={error.message} />;
  }
  const description =
    error instanceof ApiError
      ? ({ icon: 'alert-circle-outline', title: 'This could not be loaded', message: error.message } as const)
      : ({
          icon: 'wifi-off',
          title: 'No connection',
          message: 'This has not been saved on your device yet. Check your connection and try again.',
        } as const);
  return (
    <EmptyState {...description} tone="warning">
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if stale; without any, its error or a skeleton. */
export function QueryView<Data>({ query, skeleton = <Skeleton />, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadError error={query.error} onRetry={query.refetch} /> : skeleton;
}
