import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { getCategoryAppearance } from '@/components/guide/categoryAppearance';
import { ScreenList } from '@/components/list/ScreenList';
import type { PinQueue } from './usePinQueue';

export function PendingPinList({ queue }: { queue: PinQueue }) {
  return (
    <ScreenList
      width="wide"
      queries={[queue.query]}
      items={queue.pending}
      getKey={({ id }) => id}
      renderItem={(item) => (
        <Card padding="sm" isSelected={item === queue.current} onPress={() => queue.selectBusiness(item.id)}>
          <ListRow title={item.name} subtitle={item.address} {...getCategoryAppearance(item.category)} />
        </Card>
      )}
    />
  );
}
