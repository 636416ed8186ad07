import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { QueryState } from '@/hooks/useRouteQuery';
import { spacing } from '@/styles';
import { SearchField } from '../form/SearchField';
import { getColumnStyle } from '../screen/Screen';
import { SearchResults } from './SearchResults';
import type { SearchSource } from './useSearchSources';

const URL_UPDATE_DELAY_MS = 600;

interface SearchPanelProps {
  initialText: string;
  sources: SearchSource[];
  queries: QueryState<unknown>[];
}

/** The field and its results. The text is state here, so that a keystroke re-renders nothing else. */
export function SearchPanel({ initialText, sources, queries }: SearchPanelProps) {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState(initialText);
  const searchText = inputText.trim();

  // Each change of parameters re-renders the navigator, so the URL waits for a pause in typing.
  const urlText = useDebouncedValue(searchText, URL_UPDATE_DELAY_MS);
  useEffect(
    () => navigation.dispatch(CommonActions.setParams({ q: urlText || undefined })),
    [navigation, urlText],
  );

  return (
    <>
      <View style={[getColumnStyle('narrow'), styles.field]}>
        <SearchField
          label="Search the guide"
          placeholder="Try coffee or pothole"
          autoFocus={initialText === ''}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      <SearchResults searchText={searchText} sources={sources} queries={queries} />
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: spacing.sm } });
