import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { isCollectionFinished } from '@fingerpost/domain/rules/collection-date-edits';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Grid, Row } from '@/components/base/Layout';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { ScreenList } from '@/components/list/ScreenList';
import { Screen } from '@/components/screen/Screen';
import { AddDatesDialog } from '@/components/staff/bookings/dates/AddDatesDialog';
import { CollectionDayCard } from '@/components/staff/bookings/dates/CollectionDayCard';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';
import { splitIntoRows } from '@/lib/splitIntoRows';
import { useBreakpoints } from '@/styles';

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
  if (isShowingFinished) loads.reverse();
  const columnCount = useBreakpoints().isDesk ? 2 : 1;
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
      width="wide"
      queries={[query]}
      isScrollable={false}
      toolbar={
        <Row wrap justify="space-between">
          <SegmentedControl
            label="Dates to show"
            options={VIEWS}
            value={isShowingFinished}
            onChange={setIsShowingFinished}
          />
          <Button label="Add dates" icon="plus" onPress={() => setIsAdding(true)} />
        </Row>
      }
    >
      <ScreenList
        width="wide"
        queries={[query]}
        items={splitIntoRows(loads, columnCount)}
        getKey={(_row, index) => index}
        renderItem={(row) => (
          <Grid columns={columnCount}>
            {row.map((load) => (
              <CollectionDayCard key={load.id} load={load} />
            ))}
          </Grid>
        )}
        placeholder={<ListPlaceholder query={query} icon="calendar-blank-outline" {...emptyText} />}
      />
      {isAdding && <AddDatesDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
