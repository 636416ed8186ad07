import { buildRoutePath, type ReplyOf, type Route } from '@fingerpost/domain/routes/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, queryOptions } from '@tanstack/react-query';
import { offlineStorage } from '@/device/offlineStorage';
import type { ApiClient, CallInput } from './apiClient';
import { createPersister } from './queryPersister';
import { PRIVATE_KEY_PREFIX } from './storage';

export const PRIVATE_QUERIES = { queryKey: ['private'] };

// Staff replies hold residents' details, so they are never written to the device.
const PERSISTERS: Partial<Record<Route['access'], ReturnType<typeof createPersister>>> = {
  public: createPersister('cache', offlineStorage),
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

export function buildQueryOptions<R extends Route>(api: ApiClient, route: R, input: CallInput<R>) {
  return queryOptions<ReplyOf<R>>({
    queryKey: [route.access === 'public' ? 'public' : 'private', buildRoutePath(route, input as object)],
    queryFn: () => api.call(route, input),
    // A route with query parameters is a search, whose replies would accumulate without bound.
    persister: route.query ? undefined : PERSISTERS[route.access],
  });
}
