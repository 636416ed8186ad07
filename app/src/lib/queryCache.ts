import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import { getPublicListRoute } from '@fingerpost/domain/routes/public';
import { buildRoutePath, type ReplyOf, type Route } from '@fingerpost/domain/routes/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import { offlineStorage } from '@/device/offlineStorage';
import type { ApiClient, CallInput } from './apiClient';
import { createPersister } from './queryPersister';
import { yieldToFrame } from './scheduling';
import { attachIndex, type ListReply } from './search/listIndexes';
import { PRIVATE_KEY_PREFIX } from './storage';
import { waitForTypingPause } from './typingPause';

export const PRIVATE_QUERIES = { queryKey: ['private'] };

const PUBLIC_KEY_PREFIX = 'cache';

// Staff replies hold residents' details, so they are never written to the device.
const PERSISTERS: Partial<Record<Route['access'], ReturnType<typeof createPersister>>> = {
  public: createPersister(PUBLIC_KEY_PREFIX, offlineStorage),
  signedIn: createPersister(`${PRIVATE_KEY_PREFIX}cache`, AsyncStorage),
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests fail instead of pausing while offline; reconnecting refetches the queries.
      queries: { networkMode: 'always', retry: false, staleTime: 10_000 },
      mutations: { networkMode: 'always' },
    },
  });
}

function buildRouteQuery<Data>(
  route: Route,
  input: object,
  fetchData: (cachedData: Data | undefined, client: QueryClient) => Promise<Data>,
) {
  return queryOptions<Data>({
    queryKey: [route.access === 'public' ? 'public' : 'private', buildRoutePath(route, input)],
    async queryFn({ client, queryKey }) {
      const cachedData = client.getQueryData<Data>(queryKey);
      // Starting a request takes milliseconds, so a screen that has data is drawn before it is refreshed.
      if (cachedData !== undefined) await yieldToFrame();
      return fetchData(cachedData, client);
    },
    // A route with query parameters is a search, whose replies would accumulate without bound.
    persister: route.query ? undefined : PERSISTERS[route.access],
  });
}

export function buildQueryOptions<R extends Route>(api: ApiClient, route: R, input: CallInput<R>) {
  return buildRouteQuery<ReplyOf<R>>(route, input, () => api.call(route, input));
}

/** The data keeps its `ETag`, so that an unchanged list is neither downloaded nor parsed again. */
export function buildPublicListQuery<Name extends PublicListName>(api: ApiClient, listName: Name) {
  type Reply = ListReply<PublicRecords[Name]>;
  const route = getPublicListRoute(listName);

  /** A first download is shown without waiting for its index, which a refresh then stores. */
  async function storeIndexLater(reply: Reply, client: QueryClient): Promise<void> {
    const { invertedIndex } = await attachIndex(listName, reply);
    if (invertedIndex) await client.prefetchQuery({ ...listQuery, staleTime: 0 });
  }

  async function fetchList(cachedReply: Reply | undefined, client: QueryClient): Promise<Reply> {
    const reply = await api.revalidate(route, cachedReply);
    if (!cachedReply) {
      void storeIndexLater(reply, client);
      return reply;
    }
    const indexedReply = await attachIndex(listName, reply);
    // A changed reply is stored next, which blocks input.
    if (indexedReply !== cachedReply) await waitForTypingPause();
    return indexedReply;
  }

  // The `ETag` already tells whether a list changed, and comparing a large one record by record blocks input.
  const listQuery = { ...buildRouteQuery(route, {}, fetchList), structuralSharing: false };
  return listQuery;
}

export async function hasOfflineCopy(publicQueryKey: QueryKey): Promise<boolean> {
  return (await AsyncStorage.getItem(`${PUBLIC_KEY_PREFIX}-${hashKey(publicQueryKey)}`)) !== null;
}
