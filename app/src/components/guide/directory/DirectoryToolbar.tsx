import { StyleSheet, View } from 'react-native';
import type { DirectoryState } from '@/hooks/useDirectory';
import { spacing, useBreakpoints } from '@/styles';
import { SearchField } from '../../form/SearchField';
import { getColumnStyle } from '../../screen/Screen';
import { CategoryChips } from '../CategoryChips';

/** At desk width the search field sits above the list, which has this width with its padding. */
export const DIRECTORY_LIST_WIDTH = 440;

export function DirectoryToolbar({ directory }: { directory: DirectoryState }) {
  const { isDesk } = useBreakpoints();
  const { filters, categories, category, updateFilters, selectCategory } = directory;
  return (
    <View style={[getColumnStyle('wide'), isDesk ? styles.deskToolbar : styles.toolbar]}>
      <View style={isDesk && styles.deskSearch}>
        <SearchField
          label="Search businesses"
          value={filters.searchText}
          onChangeText={(searchText) => updateFilters({ searchText })}
        />
      </View>
      <View style={isDesk && styles.deskCategories}>
        <CategoryChips
          categories={categories}
          selectedName={category?.name ?? null}
          onSelect={selectCategory}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.sm },
  deskToolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  deskSearch: { width: DIRECTORY_LIST_WIDTH - 2 * spacing.md, paddingVertical: spacing.xs },
  deskCategories: { flex: 1 },
});
