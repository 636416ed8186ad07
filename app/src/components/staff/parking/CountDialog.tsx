import type { CarPark } from '@fingerpost/domain/records/parking';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { createIntegerSchema } from '@fingerpost/domain/schemas/values';
import * as v from 'valibot';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';
import { FormDialog } from '../FormDialog';
import { FormNumberField } from '../FormNumberField';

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
    <FormDialog
      title={carPark.name}
      control={form.control}
      submitLabel="Save count"
      onSubmit={saveCount}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="free_spaces"
        label="Free spaces now"
        hint="It stands until the next reading, and shows as out of date after 10 minutes."
        autoFocus
        onSubmitEditing={saveCount}
      />
    </FormDialog>
  );
}
