import type { CarPark } from '@fingerpost/domain/records/parking';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { createIntegerSchema } from '@fingerpost/domain/schemas/values';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { Dialog } from '@/components/base/Dialog';
import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';

export function CountDialog({ carPark, onClose }: { carPark: CarPark; onClose(): void }) {
  const update = useRouteMutation(getStaffListRoutes('car-parks').update);
  // Stricter than the server, which clamps: a typed count above the capacity is a mistake.
  const { form, createSubmitHandler } = useSchemaForm(
    v.object({ free_spaces: createIntegerSchema(0, carPark.capacity) }),
    {},
  );
  const saveCount = createSubmitHandler(async (body) => {
    await update.mutateAsync({ id: carPark.id, body });
    onClose();
    showToast(`Count saved for ${carPark.name}.`);
  });

  return (
    <Dialog title={carPark.name} onClose={onClose}>
      <Controller
        control={form.control}
        name="free_spaces"
        render={({ field, fieldState }) => (
          <NumberField
            label="Free spaces now"
            hint="It stands until the next reading, and shows as out of date after 10 minutes."
            autoFocus
            ref={field.ref}
            value={field.value ?? null}
            onChange={field.onChange}
            onSubmitEditing={saveCount}
            error={fieldState.error?.message}
          />
        )}
      />
      <SubmitButton control={form.control} label="Save count" onPress={saveCount} />
    </Dialog>
  );
}
