import { LoadError } from '@/components/base/QueryView';
import { Skeleton } from '@/components/base/Skeleton';
import { Screen, type ScreenLayoutProps } from '@/components/screen/Screen';
import type { QueryState } from '@/hooks/useRouteQuery';

type LoadingScreenProps = Omit<ScreenLayoutProps, 'children'> & { query: QueryState<unknown> };

/** Shown in place of a `FormScreen` until `query` has the form's values. */
export function LoadingScreen({ query, ...screenProps }: LoadingScreenProps) {
  return (
    <Screen {...screenProps} appearance="staff">
      {query.error ? <LoadError error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </Screen>
  );
}
