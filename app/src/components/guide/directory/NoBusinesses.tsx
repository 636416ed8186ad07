import { StackActions, useNavigation } from '@react-navigation/native';
import type { DirectoryState } from '@/hooks/useDirectory';
import { useStore } from '@/hooks/useStore';
import { Button } from '../../base/Button';
import { EmptyState } from '../../base/EmptyState';
import { ContactCouncilButton } from '../../contact/ContactCouncilButton';

export function NoBusinesses({ directory }: { directory: DirectoryState }) {
  const { query, filters, searchTextStore, clearFilters } = directory;
  const navigation = useNavigation();
  const searchText = useStore(searchTextStore).trim();

  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No businesses listed yet"
        message="If you run a local business, ask the council to add it."
      >
        <ContactCouncilButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="store-search-outline"
      title="No businesses match"
      message={
        filters.isSavedOnly
          ? 'Tap the heart on a business to keep it here.'
          : 'Try other words, or fewer filters.'
      }
    >
      <Button label="Show all businesses" variant="secondary" onPress={clearFilters} />
      {searchText !== '' && (
        <Button
          label="Search the whole guide"
          variant="quiet"
          onPress={() => navigation.dispatch(StackActions.push('Search', { q: searchText }))}
        />
      )}
    </EmptyState>
  );
}
