import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { DirectoryState } from '@/hooks/useDirectory';
import { useResultListProps } from '@/hooks/useResultListProps';
import type { QueryState } from '@/hooks/useRouteQuery';
import { spacing } from '@/styles';
import { QueryView } from '../../base/QueryView';
import { getScrollProps } from '../../screen/Screen';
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
  const resultListProps = useResultListProps<PublicBusiness>(filters);

  return (
    <FlatList
      {...getScrollProps(queries, 'wide')}
      {...resultListProps}
      // These rows stay mounted even behind the keyboard, and each keystroke re-renders them.
      initialNumToRender={filters.searchText ? 1 : 6}
      data={results}
      renderItem={({ item }) => renderBusiness(item)}
      ListHeaderComponent={query.data?.length ? <DirectoryFilters directory={directory} /> : null}
      ListHeaderComponentStyle={styles.filters}
      ListEmptyComponent={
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
const styles = StyleSheet.create({ filters: { marginTop: -spacing.md } });
