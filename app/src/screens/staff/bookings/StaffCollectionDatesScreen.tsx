import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { isCollectionFinished } from '@fingerpost/domain/rules/collection-date-edits';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { QueryView } from '@/components/base/QueryView';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { getScrollProps, Screen } from '@/components/screen/Screen';
import { AddDatesDialog } from '@/components/staff/bookings/dates/AddDatesDialog';
import { CollectionDayCard } from '@/components/staff/bookings/dates/CollectionDayCard';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';

const VIEWS = [
  { value: false, label: 'To do' },
  { value: true, label: 'Finished' },
];

export function StaffCollectionDatesScreen() {
  const query = useRouteQuery(staffBookingRoutes.listLoads, {});
  const today = getToday(useVillageTime());
  const [isShowingFinished, setIsShowingFinished] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const loads = (query.data ?? []).filter((load) => isCollectionFinished(load, today) === isShowingFinished);
  const emptyText = isShowingFinished
    ? {
        title: 'Nothing finished yet',
        message: 'A date moves here once it has passed with nothing left to collect.',
      }
    : { title: 'No collection dates', message: 'Add a date, or a weekly run, so that residents can book.' };

  return (
    <Screen
      title="Collection dates"
      appearance="staff"
      queries={[query]}
      isScrollable={false}
      actions={
        <Button
          label="Add dates"
          icon="plus"
          variant="inverse"
          size="small"
          onPress={() => setIsAdding(true)}
        />
      }
      toolbar={
        <SegmentedControl
          label="Dates to show"
          options={VIEWS}
          value={isShowingFinished}
          onChange={setIsShowingFinished}
        />
      }
    >
      <FlatList
        {...getScrollProps([query], 'narrow')}
        data={isShowingFinished ? loads.reverse() : loads}
        renderItem={({ item }) => <CollectionDayCard load={item} />}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => <EmptyState icon="calendar-blank-outline" {...emptyText} />}
          </QueryView>
        }
      />
      {isAdding && <AddDatesDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
