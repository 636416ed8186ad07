import { useEffect, useState } from 'react';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/screen/Screen';
import { SearchResults } from '@/components/search/SearchResults';
import { useSearchSources } from '@/components/search/useSearchSources';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/screenTable';

const URL_UPDATE_DELAY_MS = 600;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const [inputText, setInputText] = useState(route.params?.q ?? '');
  const { sources, queries } = useSearchSources();
  const searchText = inputText.trim();

  // Each change of parameters re-renders the navigator, so the URL waits for a pause in typing.
  const urlText = useDebouncedValue(searchText, URL_UPDATE_DELAY_MS);
  useEffect(() => navigation.setParams({ q: urlText || undefined }), [navigation, urlText]);

  return (
    <Screen
      title="Search"
      queries={queries}
      isScrollable={false}
      toolbar={
        <SearchField
          label="Search the guide"
          placeholder="Try coffee or pothole"
          autoFocus={searchText === ''}
          value={inputText}
          onChangeText={setInputText}
        />
      }
    >
      <SearchResults searchText={searchText} sources={sources} queries={queries} />
    </Screen>
  );
}
