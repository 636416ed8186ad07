import { useRef, useState } from 'react';
import { Callout } from '@/components/base/Callout';
import { Row, Stack } from '@/components/base/Layout';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { Text } from '@/components/base/Text';
import { ScreenList } from '@/components/list/ScreenList';
import type { ScreenListHandle } from '@/components/list/screenListTypes';
import { NearestFirstChip } from '@/components/map/NearestFirstChip';
import { CarParkCard } from '@/components/parking/CarParkCard';
import { CarParkMap } from '@/components/parking/CarParkMap';
import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { useLiveParking } from '@/hooks/useLiveParking';
import { useNearestFirst } from '@/hooks/useNearestFirst';
import { useBreakpoints } from '@/styles';

export function ParkingScreen() {
  const { isDesk } = useBreakpoints();
  const { query, carParks, patterns, isLive } = useLiveParking();
  const nearestFirst = useNearestFirst(carParks);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const listRef = useRef<ScreenListHandle>(null);

  // The selected card comes first, so that it and the map are on screen together.
  const orderedCarParks = [
    ...carParks.filter(({ id }) => id === selectedId),
    ...nearestFirst.items.filter(({ id }) => id !== selectedId),
  ];

  function selectCarPark(id: string): void {
    setSelectedId(id === selectedId ? null : id);
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  function toggleNearestFirst(): void {
    setSelectedId(null);
    nearestFirst.toggle();
  }

  const map = (
    <CarParkMap carParks={carParks} isLive={isLive} selectedId={selectedId} onSelect={selectCarPark} />
  );

  const header = (
    <Stack gap="sm">
      {!isLive && (
        <Callout
          tone="neutral"
          title="Live data unavailable"
          message="Counts will update when we can reach the council again."
        />
      )}
      {carParks.length > 0 && (
        <>
          {!isDesk && map}
          <Row wrap justify="space-between">
            <Text variant="heading" headingLevel={2}>
              Car parks
            </Text>
            <NearestFirstChip nearestFirst={{ ...nearestFirst, toggle: toggleNearestFirst }} />
          </Row>
        </>
      )}
    </Stack>
  );

  return (
    <Screen title="Parking" queries={[query]} width="wide" isScrollable={false}>
      <SplitView
        detail={map}
        list={
          <ScreenList
            width="wide"
            queries={[query]}
            ref={listRef}
            items={orderedCarParks}
            getKey={({ id }) => id}
            header={header}
            placeholder={
              <ListPlaceholder
                query={query}
                icon="parking"
                title="No car parks listed"
                message="Free spaces will show here once the council adds its car parks."
              />
            }
            renderItem={(carPark) => (
              <CarParkCard
                carPark={carPark}
                isLive={isLive}
                pattern={patterns?.find(({ car_park_id }) => car_park_id === carPark.id)}
                distanceLabel={nearestFirst.getDistanceLabel(carPark)}
                isSelected={carPark.id === selectedId}
              />
            )}
          />
        }
      />
    </Screen>
  );
}
