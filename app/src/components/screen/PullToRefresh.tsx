import { useState } from 'react';
import type { ViewProps } from 'react-native';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useTheme } from '@/styles';
import { RefreshGesture } from './RefreshGesture';

/** A scroll view's `refreshControl`. On Android and the web the scroll view injects `children` and `style`. */
export function PullToRefresh({ queries, ...injectedProps }: ViewProps & { queries: QueryState<unknown>[] }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return (
    <RefreshGesture
      {...injectedProps}
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.action}
      colors={[colors.leafGreen]}
    />
  );
}
