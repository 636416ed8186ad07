import { formatDateTime } from '@fingerpost/domain/time/format';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';
import { ApiError } from '@/lib/apiErrors';
import { Callout } from '../base/Callout';

/** Explains why the data on screen may be outdated: no connection, or a refused refresh. */
export function OfflineBanner({ queries }: { queries: QueryState<unknown>[] }) {
  const isOnline = useIsOnline();
  const time = useVillageTime();
  const loadedQueries = queries.filter((query) => query.data !== undefined && query.dataUpdatedAt > 0);
  const refusal = loadedQueries.map((query) => query.error).find((error) => error instanceof ApiError);
  if (loadedQueries.length === 0 || (isOnline && !refusal)) return null;

  const lastUpdate = formatDateTime(
    new Date(Math.min(...loadedQueries.map((query) => query.dataUpdatedAt))),
    time,
  );
  return isOnline ? (
    <Callout
      role="alert"
      tone="warning"
      title={`Could not refresh — last updated ${lastUpdate}`}
      message={refusal?.message}
    />
  ) : (
    <Callout role="alert" tone="warning" icon="wifi-off" title={`Offline — last updated ${lastUpdate}`} />
  );
}
