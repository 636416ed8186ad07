import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import { bookingRoutes } from '@fingerpost/domain/routes/bookings';
import { isBookingOpen } from '@fingerpost/domain/rules/booking-status';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { Section } from '@/components/base/Section';
import { BookingCard } from '@/components/bookings/BookingCard';
import { HeaderButton } from '@/components/screen/HeaderButton';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useBreakpoints } from '@/styles';

function BookingSection({ title, bookings }: { title: string; bookings: CleanupBooking[] }) {
  const { isPhone } = useBreakpoints();
  if (bookings.length === 0) return null;
  return (
    <Section title={title}>
      <Grid columns={isPhone ? 1 : 2}>
        {bookings.map((booking) => (
          <BookingCard key={booking.id} booking={booking} />
        ))}
      </Grid>
    </Section>
  );
}

export function MyBookingsScreen() {
  const { navigateTo } = useNavigate();
  const query = useRouteQuery(bookingRoutes.list, {});
  const hasBookings = Boolean(query.data?.length);
  const newBookingProps = {
    label: 'New booking',
    icon: 'plus',
    onPress: () => navigateTo('NewBooking'),
  } as const;

  return (
    <Screen
      title="My bookings"
      width="wide"
      queries={[query]}
      actions={hasBookings && <HeaderButton {...newBookingProps} />}
    >
      <QueryView query={query}>
        {(bookings) =>
          hasBookings ? (
            <>
              <BookingSection title="Open" bookings={bookings.filter(isBookingOpen).reverse()} />
              <BookingSection
                title="History"
                bookings={bookings.filter((booking) => !isBookingOpen(booking))}
              />
            </>
          ) : (
            <EmptyState
              icon="truck-outline"
              title="No bookings yet"
              message="Too big for the bin? Book a day, and the council will collect it from your kerb."
            >
              <Button {...newBookingProps} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
