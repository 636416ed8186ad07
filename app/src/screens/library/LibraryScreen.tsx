import { EMPTY_QUERY_MESSAGE } from '@fingerpost/domain/routes/library';
import { useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Row, Stack } from '@/components/base/Layout';
import { ContactCouncilButton } from '@/components/contact/ContactCouncilButton';
import { FieldError } from '@/components/form/Field';
import { SearchField } from '@/components/form/SearchField';
import { LibraryResults } from '@/components/library/LibraryResults';
import { useCatalogueBrowser } from '@/components/library/useCatalogueBrowser';
import { Screen } from '@/components/screen/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVillage } from '@/hooks/useVillage';
import type { ScreenProps } from '@/navigation/screenTable';

export function LibraryScreen({ route, navigation }: ScreenProps<'Library'>) {
  const { library } = useVillage();
  const isOnline = useIsOnline();
  const { openPage, browser } = useCatalogueBrowser();
  const submittedQuery = route.params?.q?.trim() ?? '';
  const [typedQuery, setTypedQuery] = useState(submittedQuery);
  const [isQueryMissing, setIsQueryMissing] = useState(false);
  // Keys the results, so that searching for the same words retries after an error.
  const [submitCount, setSubmitCount] = useState(0);
  const errorId = useId();

  function submitQuery(): void {
    const query = typedQuery.trim();
    setIsQueryMissing(query === '');
    if (query === '' || !isOnline) return;
    Keyboard.dismiss();
    setSubmitCount(submitCount + 1);
    navigation.setParams({ q: query });
    if (library.mode === 'link') openPage(library.search_url.replace('{q}', encodeURIComponent(query)));
  }

  if (library.mode === 'none') {
    return (
      <Screen title="Library">
        <EmptyState
          icon="bookshelf"
          title="The catalogue is not connected yet"
          message="The council can tell you how to reach the library."
        >
          <ContactCouncilButton />
        </EmptyState>
      </Screen>
    );
  }

  const hasResults = library.mode === 'search' && submittedQuery !== '';
  return (
    <Screen
      title="Library"
      toolbar={
        <>
          <Row>
            <Stack fill>
              <SearchField
                label="Search the catalogue"
                placeholder="Title or author"
                aria-invalid={isQueryMissing}
                aria-describedby={errorId}
                value={typedQuery}
                onChangeText={setTypedQuery}
                onSubmitEditing={submitQuery}
              />
            </Stack>
            <Button label="Search" size="small" disabled={!isOnline} onPress={submitQuery} />
          </Row>
          {isQueryMissing && <FieldError id={errorId} message={EMPTY_QUERY_MESSAGE} />}
        </>
      }
    >
      {!isOnline && (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title="Library search needs a connection"
          message="Try again once you are back online."
        />
      )}
      {isOnline && hasResults && (
        <LibraryResults key={submitCount} query={submittedQuery} onOpen={openPage} />
      )}
      {isOnline && !hasResults && (
        <EmptyState
          icon="bookshelf"
          title="What would you like to borrow?"
          message={
            library.mode === 'link'
              ? 'Your search opens on the library’s own website.'
              : 'Search by title, author or subject, and see what is on the shelf.'
          }
        />
      )}
      {browser}
    </Screen>
  );
}
