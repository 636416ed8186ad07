import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { formatCount } from '@fingerpost/domain/text';
import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { ScreenList } from '@/components/list/ScreenList';
import { LoadSummary } from '../dates/LoadSummary';

interface CollectionListProps {
  loads: CollectionLoad[];
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

/** The collection filter at desk width. */
export function CollectionList({ loads, selectedId, onSelect }: CollectionListProps) {
  const requestedCount = loads.reduce((total, load) => total + load.requested_count, 0);
  return (
    <ScreenList
      width="wide"
      items={loads}
      getKey={({ id }) => id}
      header={
        <Card isSelected={!selectedId} onPress={() => onSelect(undefined)}>
          <ListRow title="All dates" subtitle={`${formatCount(requestedCount, 'booking')} to confirm`} />
        </Card>
      }
      renderItem={(item) => (
        <Card isSelected={item.id === selectedId} onPress={() => onSelect(item.id)}>
          <LoadSummary load={item} />
        </Card>
      )}
    />
  );
}
