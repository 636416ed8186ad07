import type { CarPark } from '@fingerpost/domain/records/parking';
import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { getParkingStatus, type ParkingStatus } from '@fingerpost/domain/rules/parking';
import { HOUR_MS, MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { useIsOnline } from './useIsOnline';
import { usePublicList } from './usePublicList';
import { useRouteQuery } from './useRouteQuery';

const NO_CAR_PARKS: CarPark[] = [];

/** Without live data, even a recent count is shown as stale. */
export function getShownStatus(carPark: CarPark, now: Date, isLive: boolean): ParkingStatus {
  const status = getParkingStatus(carPark, now);
  return status.state === 'fresh' && !isLive ? { ...status, state: 'stale', band: 'grey' } : status;
}

export function useLiveParking() {
  const query = usePublicList('car-parks', { refetchInterval: MINUTE_MS });
  const { data: patterns } = useRouteQuery(parkingRoutes.listPatterns, {}, { refetchInterval: HOUR_MS });
  const isLive = useIsOnline() && !query.error;
  return { query, carParks: query.data ?? NO_CAR_PARKS, patterns, isLive };
}
