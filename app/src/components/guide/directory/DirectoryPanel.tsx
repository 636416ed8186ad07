import type { PublicBusiness, PublicOffer } from '@fingerpost/domain/records/guide';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirectory } from '@/hooks/useDirectory';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import type { QueryState } from '@/hooks/useRouteQuery';
import type { SearchableList } from '@/hooks/useSearchableList';
import { spacing } from '@/styles';
import { getColumnStyle } from '../../screen/Screen';
import { SplitView } from '../../screen/SplitView';
import { BusinessCard } from './BusinessCard';
import { BusinessPane } from './BusinessPane';
import { DirectoryList } from './DirectoryList';
import { DirectoryMap } from './DirectoryMap';
import { DIRECTORY_LIST_WIDTH, DirectoryToolbar } from './DirectoryToolbar';
import type { DirectoryView } from './ViewSwitch';

interface DirectoryPanelProps {
  businesses: SearchableList<PublicBusiness>;
  offers: QueryState<PublicOffer[]>;
  queries: QueryState<unknown>[];
  view: DirectoryView;
  selectedId: string | undefined;
  onDeselect(): void;
}

/** The filters and their results. */
export function DirectoryPanel({
  businesses,
  offers,
  queries,
  view,
  selectedId,
  onDeselect,
}: DirectoryPanelProps) {
  const directory = useDirectory(businesses);
  const openBusiness = useOpenRecord('BusinessDetail');
  const businessIdsWithOffer = useMemo(
    () => new Set(offers.data?.map((offer) => offer.business_id)),
    [offers.data],
  );
  const selectedBusiness = selectedId && businesses.records.find(({ id }) => id === selectedId);

  const renderBusiness = (business: PublicBusiness) => (
    <BusinessCard
      business={business}
      localTime={directory.localTime}
      hasOffer={businessIdsWithOffer.has(business.id)}
      distanceLabel={directory.nearestFirst.getDistanceLabel(business)}
      isSelected={business.id === selectedId}
      onOpen={openBusiness}
    />
  );
  const map = (
    <DirectoryMap directory={directory} hasFilters={view === 'map'} renderBusiness={renderBusiness} />
  );

  return (
    <>
      <DirectoryToolbar directory={directory} />
      {view === 'map' ? (
        <View style={[getColumnStyle('wide'), styles.mapView]}>{map}</View>
      ) : (
        <SplitView
          listWidth={DIRECTORY_LIST_WIDTH}
          list={<DirectoryList directory={directory} queries={queries} renderBusiness={renderBusiness} />}
          detail={
            selectedBusiness ? (
              <BusinessPane key={selectedBusiness.id} business={selectedBusiness} onClose={onDeselect} />
            ) : (
              businesses.query.data && map
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ mapView: { flex: 1, paddingBottom: spacing.sm } });
