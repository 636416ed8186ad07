import { Screen } from '@/components/screen/Screen';
import { SearchPanel } from '@/components/search/SearchPanel';
import { useSavedResults } from '@/components/search/useSavedResults';
import { useSearchSources } from '@/components/search/useSearchSources';
import type { ScreenProps } from '@/navigation/screenTable';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { sources, queries } = useSearchSources();
  const savedResults = useSavedResults();
  return (
    <Screen title="Search" queries={queries} isScrollable={false}>
      <SearchPanel
        urlText={route.params?.q ?? ''}
        sources={sources}
        savedResults={savedResults}
        queries={queries}
      />
    </Screen>
  );
}
