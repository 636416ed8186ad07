import type { CouncilOptions } from '@fingerpost/domain/records/village';
import { itemCategoriesSchema, MAX_ITEM_NAME_LENGTH } from '@fingerpost/domain/routes/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import * as v from 'valibot';
import { Card } from '@/components/base/Card';
import { FormTextField } from '@/components/form/FormTextField';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/lib/toasts';
import { FormScreen } from '../FormScreen';
import { useSettingsForm } from '../useSettingsForm';

export const CLEANUP_SCREEN_PROPS = { title: 'Cleanup rules', subtitle: 'What residents see when they book' };

const formSchema = v.object({
  ...staffBookingRoutes.saveOptions.body.entries,
  cleanup_items: v.pipe(
    v.string(),
    v.transform((text) => text.split('\n').filter((line) => line.trim() !== '')),
    v.everyItem(
      (line) => line.trim().length <= MAX_ITEM_NAME_LENGTH,
      `Put each category on its own line, in at most ${MAX_ITEM_NAME_LENGTH} characters.`,
    ),
    itemCategoriesSchema,
  ),
});

function toFormValues({ cleanup_items, cleanup_exclusions, cleanup_instructions, version }: CouncilOptions) {
  return { cleanup_items: cleanup_items.join('\n'), cleanup_exclusions, cleanup_instructions, version };
}

export function CleanupOptionsForm({ options }: { options: CouncilOptions }) {
  const update = useRouteMutation(staffBookingRoutes.saveOptions, {
    onSuccess: () => showToast('Saved. Residents see this now.'),
  });
  const formProps = useSettingsForm({
    schema: formSchema,
    storedValues: toFormValues(options),
    getVersion: ({ version = 0 }) => version,
    saveValues: async (body) => toFormValues(await update.mutateAsync({ body })),
  });
  const { control } = formProps;

  return (
    <FormScreen {...CLEANUP_SCREEN_PROPS} {...formProps} submitLabel="Save rules">
      <Card title="What the crew takes">
        <FormTextField
          control={control}
          name="cleanup_items"
          label="Item categories"
          hint="One on each line, in the order to show them. Existing bookings keep theirs."
          multiline
          numberOfLines={8}
        />
        <FormTextField
          control={control}
          name="cleanup_exclusions"
          label="Not accepted"
          isOptional
          multiline
        />
      </Card>
      <Card title="On the day">
        <FormTextField
          control={control}
          name="cleanup_instructions"
          label="Put-out instructions"
          hint="Shown after booking, and in the receipt and the reminder."
          multiline
        />
      </Card>
    </FormScreen>
  );
}
