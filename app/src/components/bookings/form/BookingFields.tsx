import type { NewBooking } from '@fingerpost/domain/routes/bookings';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useBreakpoints } from '@/styles';
import { Card } from '../../base/Card';
import { Grid, Stack } from '../../base/Layout';
import { FormTextField } from '../../form/FormTextField';
import { ExclusionsCallout } from '../ExclusionsCallout';
import { DateChoices } from './DateChoices';
import { ItemChoices } from './ItemChoices';
import { VolumeChoices } from './VolumeChoices';

export type BookingValues = Partial<NewBooking>;

/** The id is fixed before the first attempt, so that the server can recognize a retry. */
export function createBookingValues(address = ''): BookingValues {
  return { id: randomUUID(), address, collection_date_id: '', items: [] };
}

interface BookingFieldsProps {
  /** Set when staff fill in the form for someone else. */
  callerFields?: ReactNode;
  submitButton: ReactNode;
}

/** The sections of the booking form in the surrounding `FormProvider`. */
export function BookingFields({ callerFields, submitButton }: BookingFieldsProps) {
  const { control } = useFormContext<NewBooking>();
  return (
    <Grid columns={useBreakpoints().isDesk ? 2 : 1} gap="md">
      <Stack>
        {callerFields}
        <Card title="Where is the cleanup?">
          <FormTextField
            control={control}
            name="address"
            label="Street address"
            hint="The house number and street, with any unit number."
            autoComplete={callerFields ? 'off' : 'street-address'}
            autoCapitalize="words"
            enterKeyHint="done"
          />
        </Card>
        <Card title="Which day?">
          <DateChoices />
        </Card>
      </Stack>
      <Stack>
        <Card title="What is going out?">
          <ItemChoices />
          <ExclusionsCallout />
        </Card>
        <Card title="About how much?">
          <VolumeChoices />
        </Card>
        {submitButton}
      </Stack>
    </Grid>
  );
}
