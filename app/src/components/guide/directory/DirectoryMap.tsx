import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { Stack } from '../../base/Layout';
import { VillageMap } from '../../map/VillageMap';
import { toBusinessPins } from '../business/businessPins';

interface DirectoryMapProps {
  businesses: PublicBusiness[];
  renderBusiness(business: PublicBusiness): ReactElement;
}

/** The businesses as pins, with the card of the chosen one below them. */
export function DirectoryMap({ businesses, renderBusiness }: DirectoryMapProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Clustering waits for a pause in typing, so that it never delays the list.
  const pinnedBusinesses = useDebouncedValue(businesses);
  const pins = useMemo(() => toBusinessPins(pinnedBusinesses), [pinnedBusinesses]);
  const selectedBusiness = businesses.find(({ id }) => id === selectedId);

  return (
    <Stack fill gap="sm">
      <VillageMap
        label="Map of businesses"
        pins={pins}
        selectedPinId={selectedBusiness?.id}
        onSelectPin={setSelectedId}
        onPressMap={() => setSelectedId(null)}
        style={styles.map}
      />
      {selectedBusiness && renderBusiness(selectedBusiness)}
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
