import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';

/** Returns the future dates other than `sourceId`, whether or not they have room. */
export function useMoveTargets(sourceId: string): CollectionLoad[] {
  const today = getToday(useVillageTime());
  const loads = useRouteQuery(staffBookingRoutes.listLoads, {}).data ?? [];
  return loads.filter(({ id, date }) => id !== sourceId && date > today);
}
