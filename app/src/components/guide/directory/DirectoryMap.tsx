import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { DirectoryState } from '@/hooks/useDirectory';
import { useDirectoryResults } from '@/hooks/useDirectoryResults';
import { Stack } from '../../base/Layout';
import { QueryView } from '../../base/QueryView';
import { VillageMap } from '../../map/VillageMap';
import { toBusinessPins } from '../business/businessPins';
import { DirectoryFilters } from './DirectoryFilters';

interface DirectoryMapProps {
  directory: DirectoryState;
  /** False beside the list, which shows the filters itself. */
  hasFilters: boolean;
  renderBusiness(business: PublicBusiness): ReactElement;
}

/** The businesses as pins, with the card of the chosen one below them. */
export function DirectoryMap({ directory, hasFilters, renderBusiness }: DirectoryMapProps) {
  const results = useDirectoryResults(directory);
  const { businesses } = results;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Clustering waits for a pause in typing, so that it never delays the list.
  const pinnedBusinesses = useDebouncedValue(businesses);
  const pins = useMemo(() => toBusinessPins(pinnedBusinesses), [pinnedBusinesses]);
  const selectedBusiness = businesses.find(({ id }) => id === selectedId);

  return (
    <Stack fill gap="sm">
      {hasFilters && <DirectoryFilters directory={directory} results={results} />}
      <QueryView query={directory.query}>
        {() => (
          <VillageMap
            label="Map of businesses"
            pins={pins}
            selectedPinId={selectedBusiness?.id}
            onSelectPin={setSelectedId}
            onPressMap={() => setSelectedId(null)}
            style={styles.map}
          />
        )}
      </QueryView>
      {selectedBusiness && renderBusiness(selectedBusiness)}
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
