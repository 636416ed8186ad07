import type { CarPark } from '@fingerpost/domain/records/parking';
import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { getParkingStatus, type ParkingStatus } from '@fingerpost/domain/rules/parking';
import { HOUR_MS, MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { useIsOnline } from './useIsOnline';
import { usePublicList } from './usePublicList';
import { useRouteQuery } from './useRouteQuery';
import { useNow } from './useVillage';

export function useLiveParking() {
  const now = useNow();
  const query = usePublicList('car-parks', { refetchInterval: MINUTE_MS });
  const { data: patterns } = useRouteQuery(parkingRoutes.listPatterns, {}, { refetchInterval: HOUR_MS });
  const isLive = useIsOnline() && !query.error;

  /** Without live data, even a recent count is shown as stale. */
  function getStatus(carPark: CarPark): ParkingStatus {
    const status = getParkingStatus(carPark, now);
    return status.state === 'fresh' && !isLive ? { ...status, state: 'stale', band: 'grey' } : status;
  }

  return {
    query,
    carParks: query.data ?? [],
    isLive,
    getStatus,
    getPattern: (carPark: CarPark) => patterns?.find((pattern) => pattern.car_park_id === carPark.id),
  };
}
