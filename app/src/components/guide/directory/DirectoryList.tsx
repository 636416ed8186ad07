import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DirectoryState } from '@/hooks/useDirectory';
import type { QueryState } from '@/hooks/useRouteQuery';
import { QueryView } from '../../base/QueryView';
import { ScreenList } from '../../list/ScreenList';
import { DirectoryFilters } from './DirectoryFilters';
import { DirectoryPreview } from './DirectoryPreview';
import { NoBusinesses } from './NoBusinesses';

interface DirectoryListProps {
  directory: DirectoryState;
  queries: QueryState<unknown>[];
  renderBusiness(business: PublicBusiness): ReactElement;
}

export function DirectoryList({ directory, queries, renderBusiness }: DirectoryListProps) {
  const { query, filters, results } = directory;
  const hasFilters = !!query.data?.length;

  return (
    <ScreenList
      width="wide"
      queries={queries}
      searchKey={filters}
      minRenderCount={6}
      items={results}
      // Index keys let a keystroke update the mounted rows instead of replacing them.
      getKey={(_business, index) => index}
      renderItem={renderBusiness}
      header={hasFilters ? <DirectoryFilters directory={directory} /> : null}
      contentStyle={hasFilters && styles.content}
      placeholder={
        <QueryView
          query={query}
          skeleton={filters.searchText ? undefined : <DirectoryPreview renderBusiness={renderBusiness} />}
        >
          {() => <NoBusinesses directory={directory} />}
        </QueryView>
      }
    />
  );
}

// The filters continue the toolbar's chips, so they cancel the list's top padding.
const styles = StyleSheet.create({ content: { paddingTop: 0 } });
