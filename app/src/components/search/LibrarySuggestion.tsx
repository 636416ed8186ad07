import { useNavigate } from '@/hooks/useNavigate';
import { useVillage } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { Chevron, ListRow } from '../base/ListRow';

export function LibrarySuggestion({ searchText }: { searchText: string }) {
  const { navigateTo } = useNavigate();
  if (useVillage().library.mode === 'none') return null;
  return (
    <Card onPress={() => navigateTo('Library', { q: searchText })}>
      <ListRow
        icon="bookshelf"
        tone="teal"
        title={`Search the library for “${searchText}”`}
        subtitle="Books, films and more in the catalogue"
        trailing={<Chevron />}
      />
    </Card>
  );
}
