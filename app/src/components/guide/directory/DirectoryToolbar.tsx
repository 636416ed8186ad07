import type { DirectoryState } from '@/hooks/useDirectory';
import { SearchField } from '../../form/SearchField';
import { CategoryChips } from '../CategoryChips';

export function DirectoryToolbar({ directory }: { directory: DirectoryState }) {
  const { filters, categories, category, updateFilters, prepareSearch } = directory;
  return (
    <>
      <SearchField
        label="Search businesses"
        value={filters.searchText}
        onChangeText={(searchText) => updateFilters({ searchText })}
        onFocus={prepareSearch}
      />
      <CategoryChips
        categories={categories}
        selectedName={category?.name ?? null}
        onSelect={(categoryName) => updateFilters({ categoryName })}
      />
    </>
  );
}
