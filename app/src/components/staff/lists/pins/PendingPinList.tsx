import { FlatList } from 'react-native';
import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { getCategoryAppearance } from '@/components/guide/categoryAppearance';
import { getScrollProps } from '@/components/screen/Screen';
import type { PinQueue } from './usePinQueue';

export function PendingPinList({ queue }: { queue: PinQueue }) {
  return (
    <FlatList
      {...getScrollProps([queue.query], 'wide')}
      data={queue.pending}
      windowSize={5}
      renderItem={({ item }) => (
        <Card padding="sm" isSelected={item === queue.current} onPress={() => queue.selectBusiness(item.id)}>
          <ListRow title={item.name} subtitle={item.address} {...getCategoryAppearance(item.category)} />
        </Card>
      )}
    />
  );
}
