import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { BookingFields, createBookingValues } from '@/components/bookings/form/BookingFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/screen/Screen';
import { CallerFields, EMPTY_CALLER } from '@/components/staff/CallerFields';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { showToast } from '@/lib/toasts';

export function StaffLodgeBookingScreen() {
  const { replaceWith } = useNavigate();
  const [initialValues] = useState(() => ({ ...createBookingValues(), caller: EMPTY_CALLER }));
  const { form, createSubmitHandler } = useSchemaForm(staffBookingRoutes.lodge.body, initialValues);
  const { isDirty } = useFormState({ control: form.control });
  const { leaveWithoutAsking } = useUnsavedChangesGuard(isDirty);
  const lodgement = useRouteMutation(staffBookingRoutes.lodge);

  const submitForm = createSubmitHandler(async (body) => {
    const { reference } = await lodgement.mutateAsync({ body });
    showToast(`Lodged. The caller’s reference is ${reference}.`);
    leaveWithoutAsking(() => replaceWith('StaffBookings', { q: reference }));
  });

  return (
    <Screen
      title="Lodge a booking"
      subtitle="For someone who phones or visits"
      appearance="staff"
      width="wide"
    >
      <FormProvider {...form}>
        <BookingFields
          callerFields={<CallerFields control={form.control} />}
          submitButton={<SubmitButton control={form.control} label="Lodge booking" onPress={submitForm} />}
        />
      </FormProvider>
    </Screen>
  );
}
