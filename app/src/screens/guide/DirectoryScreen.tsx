import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { SearchField } from '@/components/form/SearchField';
import { CategoryChips } from '@/components/guide/CategoryChips';
import { BusinessCard } from '@/components/guide/directory/BusinessCard';
import { BusinessPane } from '@/components/guide/directory/BusinessPane';
import { DirectoryFilters } from '@/components/guide/directory/DirectoryFilters';
import { DirectoryList } from '@/components/guide/directory/DirectoryList';
import { DirectoryMap } from '@/components/guide/directory/DirectoryMap';
import { type DirectoryView, ViewSwitch } from '@/components/guide/directory/ViewSwitch';
import { getColumnStyle, Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { isMapAvailable } from '@/device/mapAvailability';
import { useDirectory } from '@/hooks/useDirectory';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePublicList } from '@/hooks/usePublicList';
import type { ScreenProps } from '@/navigation/screenTable';
import { spacing, useBreakpoints } from '@/styles';

export function DirectoryScreen({ route, navigation }: ScreenProps<'Directory'>) {
  const { isDesk } = useBreakpoints();
  const [view, setView] = useState<DirectoryView>('list');
  const directory = useDirectory();
  const offers = usePublicList('offers');
  const openBusiness = useOpenRecord('BusinessDetail');

  const queries = [directory.query, offers];
  const businessIdsWithOffer = useMemo(
    () => new Set(offers.data?.map((offer) => offer.business_id)),
    [offers.data],
  );
  const selectedId = isDesk ? route.params?.selected : undefined;
  const selectedBusiness = directory.query.data?.find(({ id }) => id === selectedId);
  const hasViewSwitch = !isDesk && isMapAvailable();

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
  const searchField = (
    <SearchField
      label="Search businesses"
      value={directory.filters.searchText}
      onChangeText={(searchText) => directory.updateFilters({ searchText })}
    />
  );
  const viewSwitch = hasViewSwitch && <ViewSwitch view={view} onChange={setView} />;
  const map = <DirectoryMap businesses={directory.results} renderBusiness={renderBusiness} />;

  return (
    <Screen
      title="Directory"
      width="wide"
      queries={queries}
      isScrollable={false}
      actions={isDesk ? <View style={styles.deskSearch}>{searchField}</View> : viewSwitch}
      toolbar={
        <>
          {!isDesk && searchField}
          <CategoryChips
            categories={directory.categories}
            selectedName={directory.category?.name ?? null}
            onSelect={directory.selectCategory}
          />
        </>
      }
    >
      {hasViewSwitch && view === 'map' ? (
        <Stack fill gap="sm" style={[getColumnStyle('wide'), styles.mapView]}>
          <DirectoryFilters directory={directory} />
          <QueryView query={directory.query}>{() => map}</QueryView>
        </Stack>
      ) : (
        <SplitView
          list={<DirectoryList directory={directory} queries={queries} renderBusiness={renderBusiness} />}
          detail={
            selectedBusiness ? (
              <BusinessPane
                key={selectedBusiness.id}
                business={selectedBusiness}
                onClose={() => navigation.setParams({ selected: undefined })}
              />
            ) : (
              directory.query.data && map
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ deskSearch: { width: 440 }, mapView: { paddingBottom: spacing.sm } });
