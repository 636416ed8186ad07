import { CommonActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/styles';
import { SearchField } from '../form/SearchField';
import { getColumnStyle } from '../screen/Screen';
import { SearchResults, type SearchResultsProps } from './SearchResults';

const URL_UPDATE_DELAY_MS = 600;

interface SearchPanelProps extends Omit<SearchResultsProps, 'searchText'> {
  /** The `q` parameter. It is the field's initial text, and follows it from then on. */
  urlText: string;
}

/** The field and its results. The text is state here, so that a keystroke re-renders nothing else. */
export function SearchPanel({ urlText, ...resultsProps }: SearchPanelProps) {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState(urlText);
  const searchText = inputText.trim();
  // The field shows before the suggestions, but results must not wait for that low-priority render.
  const shouldShowResults = useDeferredValue(true, false) || searchText !== '';

  // Each change of parameters re-renders the navigator, so the URL waits for a pause in typing.
  const settledText = useDebouncedValue(searchText, URL_UPDATE_DELAY_MS);
  const updateUrl = useEffectEvent(() => {
    if (settledText !== urlText)
      navigation.dispatch(CommonActions.setParams({ q: settledText || undefined }));
  });
  useEffect(() => updateUrl(), [settledText]);

  return (
    <>
      <View style={[getColumnStyle('narrow'), styles.field]}>
        <SearchField
          label="Search the guide"
          placeholder="Try coffee or pothole"
          autoFocus={urlText === ''}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      {shouldShowResults && <SearchResults {...resultsProps} searchText={searchText} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: spacing.sm } });
