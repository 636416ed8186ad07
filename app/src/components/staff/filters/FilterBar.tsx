import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { ChipGroup } from '@/components/base/Chip';
import { Stack } from '@/components/base/Layout';
import { useBreakpoints } from '@/styles';
import { FilterSearch, type FilterSearchProps } from './FilterSearch';

interface FilterBarProps {
  search?: FilterSearchProps;
  isFiltered: boolean;
  onClear(): void;
  /** The filter chips. */
  children: ReactNode;
}

/** The `toolbar` of a screen whose filter is in its URL. */
export function FilterBar({ search, isFiltered, onClear, children }: FilterBarProps) {
  const { isDesk } = useBreakpoints();
  return (
    <Stack gap="sm" style={isDesk && styles.row}>
      {search && (
        <View style={isDesk && styles.search}>
          <FilterSearch {...search} />
        </View>
      )}
      <View style={styles.chips}>
        <ChipGroup label="Filters" isScrollable>
          {children}
          {isFiltered && (
            <Button
              label="Clear"
              accessibleName="Clear filters"
              variant="quiet"
              size="small"
              onPress={onClear}
            />
          )}
        </ChipGroup>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 300 },
  chips: { maxWidth: '100%' },
});
