import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { CATEGORY_SCREEN_PROPS, CategoryPoliciesForm } from '@/components/staff/desk/CategoryPoliciesForm';
import { LoadingScreen } from '@/components/staff/LoadingScreen';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffCategoriesScreen() {
  const query = useRouteQuery(reportDeskRoutes.listPolicies, {}, { staleTime: 0 });
  return query.data ? (
    <CategoryPoliciesForm policies={query.data} />
  ) : (
    <LoadingScreen {...CATEGORY_SCREEN_PROPS} query={query} />
  );
}
