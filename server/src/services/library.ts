import type { LibraryItem } from '@fingerpost/domain/records/library';
import { CATALOGUE_UNAVAILABLE_MESSAGE } from '@fingerpost/domain/routes/library';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { ServiceError } from '../errors';
import { GatewayError } from '../gateways/gateway-error';
import { trackConnection } from './connection-tracking';
import type { ServiceContext } from './context';
import { consumeRateLimit, type RateLimit } from './rate-limits';

const CACHE_LIFETIME_MS = MINUTE_MS;

const NETWORK_LIMIT: RateLimit = {
  name: 'library_network',
  maxCount: 30,
  windowSeconds: 60,
  message: 'You can search the catalogue 30 times a minute. Try again shortly.',
};

const CATALOGUE_LIMIT: RateLimit = {
  name: 'library_total',
  maxCount: 120,
  windowSeconds: 60,
  message: 'The catalogue takes 120 searches a minute and is busy. Try again shortly.',
};

export function createCatalogueUnavailableError(): ServiceError {
  return new ServiceError('unavailable', 'catalogue_unavailable', CATALOGUE_UNAVAILABLE_MESSAGE);
}

async function searchCatalogue(context: ServiceContext, query: string): Promise<LibraryItem[]> {
  const { catalogue } = context.gateways;
  if (!catalogue) throw createCatalogueUnavailableError();
  await consumeRateLimit(context, CATALOGUE_LIMIT, 'all');
  try {
    return await trackConnection(context, 'catalogue', () => catalogue.search(query));
  } catch (error) {
    throw error instanceof GatewayError ? createCatalogueUnavailableError() : error;
  }
}

/** Returns a search function whose equal queries, concurrent ones included, share one catalogue request. */
export function createLibrarySearch(context: ServiceContext) {
  // `CATALOGUE_LIMIT` bounds the number of unexpired entries.
  const cache = new Map<string, { items: Promise<LibraryItem[]>; expiresAtMs: number }>();

  return async function searchLibrary(query: string, networkAddress: string): Promise<LibraryItem[]> {
    const nowMs = context.clock.getTime().getTime();
    for (const [key, { expiresAtMs }] of cache) if (expiresAtMs <= nowMs) cache.delete(key);

    const cacheKey = query.toLowerCase().replace(/\s+/g, ' ');
    if (!cache.has(cacheKey)) await consumeRateLimit(context, NETWORK_LIMIT, networkAddress);
    const cachedEntry = cache.get(cacheKey);
    if (cachedEntry) return cachedEntry.items;

    const items = searchCatalogue(context, query);
    cache.set(cacheKey, { items, expiresAtMs: nowMs + CACHE_LIFETIME_MS });
    items.catch(() => cache.delete(cacheKey));
    return items;
  };
}
