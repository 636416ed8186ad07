import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import { bookingRoutes, newBookingSchema } from '@fingerpost/domain/routes/bookings';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useAppServices } from '@/hooks/useAppServices';
import type { useDraft } from '@/hooks/useDraft';
import { useNavigate } from '@/hooks/useNavigate';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { buildQueryOptions } from '@/lib/queryCache';
import { showToast } from '@/lib/toasts';
import { SubmitButton } from '../../form/SubmitButton';
import { BookingFields, type BookingValues, createBookingValues } from './BookingFields';
import { BookingLimitCallout } from './BookingLimitCallout';

interface NewBookingFormProps {
  /** Its query has loaded. */
  draft: ReturnType<typeof useDraft<BookingValues>>;
  bookings: CleanupBooking[] | undefined;
}

export function NewBookingForm({ draft: { query, saveDraft, deleteDraft }, bookings }: NewBookingFormProps) {
  const { api, queryClient } = useAppServices();
  const { replaceWith } = useNavigate();
  const { requestPush } = usePushRegistration();
  const isFocused = useIsFocused();
  const [initialValues] = useState(() => query.data ?? createBookingValues(bookings?.[0]?.address));
  const { form, createSubmitHandler } = useSchemaForm(newBookingSchema, initialValues);
  const creation = useRouteMutation(bookingRoutes.create, {
    onSuccess: (booking) =>
      queryClient.setQueryData(buildQueryOptions(api, bookingRoutes.list, {}).queryKey, (cached = []) => [
        booking,
        ...cached.filter(({ id }) => id !== booking.id),
      ]),
  });

  useEffect(() => form.watch(() => void saveDraft(form.getValues())).unsubscribe, [form, saveDraft]);

  const showConfirmation = useEffectEvent(({ id, reference }: CleanupBooking) => {
    void deleteDraft();
    showToast(`Booking ${reference} has reached the council.`);
    replaceWith('BookingDetail', { id });
    void requestPush();
  });

  // The list decides, not the reply, so that a booking whose reply was lost also ends the draft.
  const sentBooking = bookings?.find(({ id }) => id === initialValues.id);
  useEffect(() => {
    if (sentBooking && isFocused) showConfirmation(sentBooking);
  }, [sentBooking, isFocused]);

  return (
    <FormProvider {...form}>
      {bookings && <BookingLimitCallout bookings={bookings} />}
      <BookingFields
        submitButton={
          <SubmitButton
            control={form.control}
            label="Book cleanup"
            icon="truck-outline"
            onPress={createSubmitHandler((body) => creation.mutateAsync({ body }))}
          />
        }
      />
    </FormProvider>
  );
}
