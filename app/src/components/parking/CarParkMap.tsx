import type { CarPark } from '@fingerpost/domain/records/parking';
import { StyleSheet } from 'react-native';
import { getShownStatus } from '@/hooks/useLiveParking';
import { useNow } from '@/hooks/useVillage';
import { useBreakpoints } from '@/styles';
import { VillageMap } from '../map/VillageMap';
import { buildCarParkPin } from './parkingAppearance';

interface CarParkMapProps {
  carParks: CarPark[];
  isLive: boolean;
  selectedId: string | null;
  onSelect(id: string): void;
}

export function CarParkMap({ carParks, isLive, selectedId, onSelect }: CarParkMapProps) {
  const now = useNow();
  return (
    <VillageMap
      label="Map of car parks"
      pins={carParks.map((carPark) => buildCarParkPin(carPark, getShownStatus(carPark, now, isLive)))}
      selectedPinId={selectedId}
      onSelectPin={onSelect}
      style={useBreakpoints().isDesk ? styles.sideMap : styles.topMap}
    />
  );
}

const styles = StyleSheet.create({ topMap: { height: 280 }, sideMap: { flex: 1 } });
