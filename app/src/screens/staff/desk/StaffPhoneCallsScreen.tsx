import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { QueryView } from '@/components/base/QueryView';
import { getScrollProps, Screen } from '@/components/screen/Screen';
import { DESK_POLLING } from '@/components/staff/desk/deskPolling';
import { PhoneCallCard } from '@/components/staff/desk/PhoneCallCard';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffPhoneCallsScreen() {
  const calls = useRouteQuery(reportDeskRoutes.listPhoneCalls, {}, DESK_POLLING);
  return (
    <Screen
      title="To phone"
      subtitle="Updates for people without email"
      appearance="staff"
      isScrollable={false}
      queries={[calls]}
    >
      <FlatList
        {...getScrollProps([calls], 'narrow')}
        data={calls.data}
        renderItem={({ item }) => <PhoneCallCard call={item} />}
        ListEmptyComponent={
          <QueryView query={calls}>
            {() => (
              <EmptyState
                icon="phone-check"
                title="Nobody to phone"
                message="When a caller without email has their report or cleanup changed, they appear here."
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
