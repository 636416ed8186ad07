import { bookingRoutes } from '@fingerpost/domain/routes/bookings';
import { EmptyState } from '@/components/base/EmptyState';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { BookingSummaryCard } from '@/components/bookings/BookingSummaryCard';
import { NextSteps } from '@/components/bookings/NextSteps';
import { Screen } from '@/components/screen/Screen';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { isDesk } = useBreakpoints();
  const query = useRouteQuery(bookingRoutes.list, {}, { staleTime: 0 });
  const booking = query.data?.find(({ id }) => id === route.params.id);
  // A cached list may predate the booking, so only a fresh one shows that it is missing.
  const isUnknown = !booking && (query.isFetching || query.isError);

  return (
    <Screen title="Your cleanup" width="wide" queries={[query]}>
      <QueryView query={isUnknown ? { ...query, data: undefined } : query}>
        {() =>
          booking ? (
            <Grid columns={isDesk ? 2 : 1} gap="md">
              <BookingSummaryCard booking={booking} />
              <NextSteps booking={booking} />
            </Grid>
          ) : (
            <EmptyState
              icon="truck-outline"
              title="Booking not found"
              message="Check that you are signed in with the email address that it was booked with."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
