import { publicRoutes } from '@fingerpost/domain/routes/public';
import { CLEANUP_SCREEN_PROPS, CleanupOptionsForm } from '@/components/staff/bookings/CleanupOptionsForm';
import { LoadingScreen } from '@/components/staff/LoadingScreen';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffCleanupOptionsScreen() {
  const query = useRouteQuery(publicRoutes.getVillage, {}, { staleTime: 0 });
  return query.data ? (
    <CleanupOptionsForm options={query.data} />
  ) : (
    <LoadingScreen {...CLEANUP_SCREEN_PROPS} query={query} />
  );
}
