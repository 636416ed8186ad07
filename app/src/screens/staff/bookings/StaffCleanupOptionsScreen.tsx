import { publicRoutes } from '@fingerpost/domain/routes/public';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { CleanupOptionsForm } from '@/components/staff/bookings/CleanupOptionsForm';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffCleanupOptionsScreen() {
  const query = useRouteQuery(publicRoutes.getVillage, {}, { staleTime: 0 });
  return (
    <Screen
      title="Cleanup rules"
      subtitle="What residents see when they book"
      appearance="staff"
      queries={[query]}
    >
      <QueryView query={query}>{(village) => <CleanupOptionsForm options={village} />}</QueryView>
    </Screen>
  );
}
