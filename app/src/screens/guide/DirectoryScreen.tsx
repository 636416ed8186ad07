import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { type Option, SegmentedControl } from '@/components/base/SegmentedControl';
import { BusinessCard } from '@/components/guide/directory/BusinessCard';
import { BusinessPane } from '@/components/guide/directory/BusinessPane';
import { DirectoryFilters } from '@/components/guide/directory/DirectoryFilters';
import { DirectoryList } from '@/components/guide/directory/DirectoryList';
import { DirectoryMap } from '@/components/guide/directory/DirectoryMap';
import { DirectoryToolbar } from '@/components/guide/directory/DirectoryToolbar';
import { getColumnStyle, Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { isMapAvailable } from '@/device/mapAvailability';
import { useDirectory } from '@/hooks/useDirectory';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePublicList } from '@/hooks/usePublicList';
import type { ScreenProps } from '@/navigation/screenTable';
import { spacing, useBreakpoints } from '@/styles';

type DirectoryView = 'list' | 'map';

const VIEW_OPTIONS: Option<DirectoryView>[] = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
];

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
  const map = <DirectoryMap businesses={directory.results} renderBusiness={renderBusiness} />;

  return (
    <Screen
      title="Directory"
      width="wide"
      queries={queries}
      isScrollable={false}
      actions={
        hasViewSwitch && (
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        )
      }
      toolbar={<DirectoryToolbar directory={directory} />}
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

const styles = StyleSheet.create({ mapView: { paddingBottom: spacing.sm } });
