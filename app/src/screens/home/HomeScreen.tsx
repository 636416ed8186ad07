import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '@/components/base/Deferred';
import { IconTile } from '@/components/base/IconTile';
import { Grid, Row, Stack } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { Skeleton } from '@/components/base/Skeleton';
import { OfferCard } from '@/components/guide/OfferCard';
import { GroundsSummaryCard } from '@/components/home/GroundsSummaryCard';
import { HEADER_OVERLAP, HomeHeader } from '@/components/home/HomeHeader';
import { NoticeBanner } from '@/components/home/NoticeBanner';
import { ParkingSummaryCard } from '@/components/home/ParkingSummaryCard';
import { PreviewSection } from '@/components/home/PreviewSection';
import { UpcomingEventCard } from '@/components/home/UpcomingEventCard';
import { FocusScope } from '@/components/screen/FocusScope';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { getScrollProps } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { usePublicList } from '@/hooks/usePublicList';
import { spacing, useBreakpoints } from '@/styles';

const LIVE_QUERY_OPTIONS = { refetchInterval: MINUTE_MS };

export function HomeScreen() {
  const { navigateTo } = useNavigate();
  const { isDesk, isPhone } = useBreakpoints();
  const insets = useSafeAreaInsets();
  const carParks = usePublicList('car-parks', LIVE_QUERY_OPTIONS);
  const grounds = usePublicList('grounds', LIVE_QUERY_OPTIONS);
  const notices = usePublicList('notices', LIVE_QUERY_OPTIONS);
  const events = usePublicList('events');
  const offers = usePublicList('offers');
  const queries = [carParks, grounds, notices, events, offers];

  const groundsAndShortcuts = (
    <>
      <Stack fill={isDesk}>
        <QueryView query={grounds} skeleton={<Skeleton rowCount={1} rowHeight={102} />}>
          {(records) => <GroundsSummaryCard grounds={records} />}
        </QueryView>
      </Stack>
      <Grid columns={2} fill={isDesk}>
        <IconTile
          label="Report an issue"
          icon="map-marker-alert-outline"
          onPress={() => navigateTo('NewReport')}
        />
        <IconTile label="Book a cleanup" icon="truck-outline" onPress={() => navigateTo('NewBooking')} />
      </Grid>
    </>
  );

  return (
    <FocusScope style={{ flex: 1, paddingTop: insets.top }}>
      <ScrollView {...getScrollProps(queries, 'wide', { gap: spacing.md })}>
        <OfflineBanner queries={queries} />
        <View>
          <HomeHeader />
          <Row gap="md" align="stretch" style={styles.overlappingRow}>
            <Stack fill>
              <ParkingSummaryCard carParks={carParks} />
            </Stack>
            {isDesk && groundsAndShortcuts}
          </Row>
        </View>
        {notices.data?.map((notice) => (
          <NoticeBanner key={notice.id} notice={notice} />
        ))}
        {!isDesk && groundsAndShortcuts}
        <Deferred placeholder={<Skeleton rowCount={1} rowHeight={360} />}>
          <Grid columns={isPhone ? 1 : 2} gap="md">
            <PreviewSection
              title="Upcoming events"
              query={events}
              renderItem={(event) => <UpcomingEventCard key={event.id} event={event} />}
              emptyRow={{
                icon: 'calendar-blank-outline',
                title: 'No upcoming events',
                subtitle: 'Check back soon for what is on.',
              }}
              onSeeAll={() => navigateTo('Events')}
            />
            <PreviewSection
              title="Local offers"
              query={offers}
              renderItem={(offer) => <OfferCard key={offer.id} offer={offer} />}
              emptyRow={{
                icon: 'tag-outline',
                title: 'No current offers',
                subtitle: 'Browse the directory to see who is nearby.',
              }}
              onSeeAll={() => navigateTo('Offers')}
            />
          </Grid>
        </Deferred>
      </ScrollView>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  overlappingRow: { marginTop: -HEADER_OVERLAP, marginHorizontal: spacing.sm + spacing.xs },
});
