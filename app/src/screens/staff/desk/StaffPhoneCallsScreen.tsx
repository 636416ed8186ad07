import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { ScreenList } from '@/components/list/ScreenList';
import { Screen } from '@/components/screen/Screen';
import { PhoneCallCard } from '@/components/staff/desk/PhoneCallCard';
import { STAFF_POLLING } from '@/components/staff/polling';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffPhoneCallsScreen() {
  const calls = useRouteQuery(reportDeskRoutes.listPhoneCalls, {}, STAFF_POLLING);
  return (
    <Screen
      title="To phone"
      subtitle="Updates for people without email"
      appearance="staff"
      isScrollable={false}
      queries={[calls]}
    >
      <ScreenList
        width="narrow"
        queries={[calls]}
        items={calls.data}
        getKey={({ id }) => id}
        renderItem={(item) => <PhoneCallCard call={item} />}
        placeholder={
          <ListPlaceholder
            query={calls}
            icon="phone-check"
            title="Nobody to phone"
            message="When a caller without email has their report or cleanup changed, they appear here."
          />
        }
      />
    </Screen>
  );
}
