import { useVillage } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { SearchResultRow } from './SearchResultRow';

export function LibrarySuggestion({ searchText }: { searchText: string }) {
  if (useVillage().library.mode === 'none') return null;
  return (
    <Card>
      <SearchResultRow
        icon="bookshelf"
        tone="teal"
        title={`Search the library for “${searchText}”`}
        subtitle="Books, films and more in the catalogue"
        target={['Library', { q: searchText }]}
      />
    </Card>
  );
}
