import type { Page } from '@fingerpost/domain/records/common';
import { buildRoutePath, type ReplyOf, type Route } from '@fingerpost/domain/routes/route';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CallInput } from '@/lib/apiClient';
import { PRIVATE_QUERIES } from '@/lib/queryCache';
import { useAppServices } from './useAppServices';
import type { QueryState } from './useRouteQuery';

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

export interface PagedQuery<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): Promise<unknown>;
}

/** Reads a route that replies with a `Page` and takes `cursor`. The previous items stay while a new `input` loads. */
export function usePagedQuery<R extends Route>(
  route: R,
  input: CallInput<R> & { query: object },
  options: { refetchInterval?: number } = {},
): PagedQuery<ItemOf<R>> {
  const { api } = useAppServices();
  const query = useInfiniteQuery({
    ...options,
    queryKey: [...PRIVATE_QUERIES.queryKey, buildRoutePath(route, input), 'pages'],
    queryFn: ({ pageParam }) =>
      api.call(route, { ...input, query: { ...input.query, cursor: pageParam } }) as Promise<Page<ItemOf<R>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { ...query, data: items };
}
