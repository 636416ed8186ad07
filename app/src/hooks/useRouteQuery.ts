import type { ReplyOf, Route } from '@fingerpost/domain/routes/route';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { CallInput } from '@/lib/apiClient';
import { buildQueryOptions } from '@/lib/queryCache';
import { useAppServices } from './useAppServices';

/** The part of a query result that `Screen` and `QueryView` read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

export type RouteQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'placeholderData' | 'staleTime'> & {
  enabled?: boolean;
  refetchInterval?: number;
};

/** Reads a GET route: the stored copy first, refreshed behind it. It pauses while its screen is hidden. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: CallInput<R>,
  options: RouteQueryOptions<ReplyOf<R>> = {},
) {
  const { api } = useAppServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...buildQueryOptions(api, route, input),
    ...options,
    enabled: isFocused && options.enabled !== false,
  });
}
