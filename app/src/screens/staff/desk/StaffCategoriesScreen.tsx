import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { QueryView } from '@/components/base/QueryView';
import { Text } from '@/components/base/Text';
import { Screen } from '@/components/screen/Screen';
import { CategoryPoliciesForm } from '@/components/staff/desk/CategoryPoliciesForm';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffCategoriesScreen() {
  const query = useRouteQuery(reportDeskRoutes.listPolicies, {});
  return (
    <Screen title="Report categories" appearance="staff" width="wide" queries={[query]}>
      <Text color="mutedText">
        A report that is still open after its target is overdue. The team mailbox is told of each new report.
      </Text>
      <QueryView query={query}>{(policies) => <CategoryPoliciesForm policies={policies} />}</QueryView>
    </Screen>
  );
}
