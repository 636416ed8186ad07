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

/** `useQuery` that neither fetches nor re-renders while its screen is hidden. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>) {
  const isFocused = useIsFocused();
  return useQuery({
    ...options,
    enabled: isFocused && options.enabled !== false,
    notifyOnChangeProps: isFocused ? undefined : [],
  });
}

/** Reads a GET route: the stored copy first, refreshed behind it. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: CallInput<R>,
  options: RouteQueryOptions<ReplyOf<R>> = {},
) {
  const { api } = useAppServices();
  return useScreenQuery({ ...buildQueryOptions(api, route, input), ...options });
}
