import type { Coordinates } from '@fingerpost/domain/records/common';
import { type Control, useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { StaffPinPicker } from '../pins/StaffPinPicker';

/** Edits the `lat` and `lng` fields together. */
export function PinField({ control }: { control: Control }) {
  const { field: lat, fieldState } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });

  function movePin(position: Coordinates): void {
    lat.onChange(position.lat);
    lng.onChange(position.lng);
  }

  return (
    <Field label="Pin">
      <StaffPinPicker
        value={lat.value === null ? null : { lat: lat.value, lng: lng.value }}
        onChange={movePin}
        error={fieldState.error?.message}
      />
    </Field>
  );
}
