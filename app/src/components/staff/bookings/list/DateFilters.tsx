import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { formatCount } from '@fingerpost/domain/text';
import { formatDate } from '@fingerpost/domain/time/format';
import { FlatList } from 'react-native';
import { Card } from '@/components/base/Card';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { ListRow } from '@/components/base/ListRow';
import { getScrollProps } from '@/components/screen/Screen';
import { LoadSummary } from '../dates/LoadSummary';

const MAX_CHIP_COUNT = 8;

interface DateFilterProps {
  loads: CollectionLoad[];
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

/** The date filter at desk width. */
export function DateFilterList({ loads, selectedId, onSelect }: DateFilterProps) {
  const requestedCount = loads.reduce((total, load) => total + load.requested_count, 0);
  return (
    <FlatList
      {...getScrollProps([], 'wide')}
      data={loads}
      ListHeaderComponent={
        <Card isSelected={!selectedId} onPress={() => onSelect(undefined)}>
          <ListRow title="All dates" subtitle={`${formatCount(requestedCount, 'booking')} to confirm`} />
        </Card>
      }
      renderItem={({ item }) => (
        <Card isSelected={item.id === selectedId} onPress={() => onSelect(item.id)}>
          <LoadSummary load={item} />
        </Card>
      )}
    />
  );
}

/** The date filter below desk width. Later dates open from Collection dates. */
export function DateFilterChips({ loads, selectedId, onSelect }: DateFilterProps) {
  const shownLoads = loads.filter(({ id }, index) => index < MAX_CHIP_COUNT || id === selectedId);
  return (
    <ChipGroup role="radiogroup" label="Collection date" isScrollable>
      <Chip role="radio" label="All dates" isSelected={!selectedId} onPress={() => onSelect(undefined)} />
      {shownLoads.map(({ id, date, booked, slots }) => (
        <Chip
          key={id}
          role="radio"
          label={`${formatDate(date, 'short')} · ${booked} of ${slots}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
}
