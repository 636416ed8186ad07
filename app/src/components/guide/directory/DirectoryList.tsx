import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { DirectoryState } from '@/hooks/useDirectory';
import { useDirectoryResults } from '@/hooks/useDirectoryResults';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useVisibleResultCount } from '@/hooks/useVisibleResultCount';
import { QueryView } from '../../base/QueryView';
import { ScreenList } from '../../list/ScreenList';
import { DirectoryFilters } from './DirectoryFilters';
import { DirectoryPreview } from './DirectoryPreview';
import { NoBusinesses } from './NoBusinesses';

const TYPICAL_ROW_HEIGHT = 102;

interface DirectoryListProps {
  directory: DirectoryState;
  queries: QueryState<unknown>[];
  renderBusiness(business: PublicBusiness): ReactElement;
}

export function DirectoryList({ directory, queries, renderBusiness }: DirectoryListProps) {
  const { query, filters } = directory;
  const results = useDirectoryResults(directory);
  const { searchText } = results;
  const searchKey = useMemo(() => ({ searchText, filters }), [searchText, filters]);
  const visibleRowCount = useVisibleResultCount(TYPICAL_ROW_HEIGHT);
  const hasFilters = !!query.data?.length;

  return (
    <ScreenList
      width="wide"
      queries={queries}
      searchKey={searchKey}
      minRenderCount={visibleRowCount}
      items={results.businesses}
      // Index keys let a keystroke update the mounted rows instead of replacing them.
      getKey={(_business, index) => index}
      renderItem={renderBusiness}
      header={hasFilters ? <DirectoryFilters directory={directory} results={results} /> : null}
      contentStyle={hasFilters && styles.content}
      placeholder={
        <QueryView
          query={query}
          skeleton={searchText ? undefined : <DirectoryPreview renderBusiness={renderBusiness} />}
        >
          {() => <NoBusinesses directory={directory} />}
        </QueryView>
      }
    />
  );
}

// The filters continue the toolbar's chips, so they cancel the list's top padding.
const styles = StyleSheet.create({ content: { paddingTop: 0 } });
