import { StyleSheet, View } from 'react-native';
import type { DirectoryState } from '@/hooks/useDirectory';
import { useStore } from '@/hooks/useStore';
import { spacing, useBreakpoints } from '@/styles';
import { SearchField } from '../../form/SearchField';
import { FixedBar } from '../../screen/FixedBar';
import { getColumnStyle } from '../../screen/Screen';
import { CategoryChips } from '../CategoryChips';

/** At desk width the search field sits above the list, which has this width with its padding. */
export const DIRECTORY_LIST_WIDTH = 440;

function DirectorySearchField({ searchTextStore }: Pick<DirectoryState, 'searchTextStore'>) {
  const searchText = useStore(searchTextStore);
  return <SearchField label="Search businesses" value={searchText} onChangeText={searchTextStore.setState} />;
}

export function DirectoryToolbar({ directory }: { directory: DirectoryState }) {
  const { isPhone } = useBreakpoints();
  const { searchTextStore, categories, category, selectCategory } = directory;
  return (
    <FixedBar contentStyle={[getColumnStyle('wide'), isPhone ? styles.toolbar : styles.wideToolbar]}>
      <View style={!isPhone && styles.wideSearch}>
        <DirectorySearchField searchTextStore={searchTextStore} />
      </View>
      <View style={!isPhone && styles.wideCategories}>
        <CategoryChips
          categories={categories}
          selectedName={category?.name ?? null}
          onSelect={selectCategory}
        />
      </View>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.sm },
  wideToolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  wideSearch: { width: DIRECTORY_LIST_WIDTH - 2 * spacing.md, maxWidth: '48%', paddingVertical: spacing.xs },
  wideCategories: { flex: 1 },
});
