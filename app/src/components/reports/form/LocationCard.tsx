import type { Coordinates } from '@fingerpost/domain/records/common';
import type { NewReportInput } from '@fingerpost/domain/routes/reports';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../base/Card';
import { FormTextField } from '../../form/FormTextField';
import { PinPicker } from '../../map/PinPicker';

/** Returns the form's pin, or null until it is placed. */
export function usePin(): Coordinates | null {
  const [lat, lng] = useWatch<NewReportInput, ['lat', 'lng']>({ name: ['lat', 'lng'] });
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export function LocationCard() {
  const { control } = useFormContext<NewReportInput>();
  const {
    field: { ref, onChange: setLatitude },
    fieldState,
  } = useController({ control, name: 'lat' });
  const setLongitude = useController({ control, name: 'lng' }).field.onChange;

  function placePin({ lat, lng }: Coordinates): void {
    setLatitude(lat);
    setLongitude(lng);
  }

  return (
    <Card title="Where is it?">
      <PinPicker ref={ref} value={usePin()} onChange={placePin} error={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="landmark"
        label="Nearest address or landmark"
        hint="It helps the crew find the spot."
        autoComplete="off"
        isOptional
      />
    </Card>
  );
}
