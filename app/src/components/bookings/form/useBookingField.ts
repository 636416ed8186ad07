import type { NewBooking } from '@fingerpost/domain/routes/bookings';
import { useController } from 'react-hook-form';

/** Reads one field of the booking form in the surrounding `FormProvider`. An error focuses `ref`. */
export function useBookingField<Name extends keyof NewBooking>(name: Name) {
  const { field, fieldState } = useController<NewBooking, Name>({ name });
  return { ref: field.ref, value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
