import type { CouncilOptions } from '@fingerpost/domain/records/village';
import { itemCategoriesSchema, MAX_ITEM_NAME_LENGTH } from '@fingerpost/domain/routes/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { useEffect } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { ApiError } from '@/lib/apiErrors';
import { showToast } from '@/lib/toasts';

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
  const { form, createSubmitHandler } = useSchemaForm(formSchema, toFormValues(options));
  const { control, formState } = form;
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const isOutdated = options.version > (formState.defaultValues?.version ?? 0);
  const save = useRouteMutation(staffBookingRoutes.saveOptions);
  useUnsavedChangesGuard(isDirty);

  useEffect(() => {
    if (isOutdated && !isDirty) form.reset(toFormValues(options));
  }, [form, options, isOutdated, isDirty]);

  const submitForm = createSubmitHandler(async (body) => {
    form.reset(toFormValues(await save.mutateAsync({ body })));
    showToast('Saved. Residents see this now.');
  });

  return (
    <>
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
      <SubmitButton control={control} label="Save" onPress={submitForm} />
      {isOutdated && save.error instanceof ApiError && (
        <Button
          label="Load their changes and keep mine"
          variant="secondary"
          onPress={() => form.reset(toFormValues(options), { keepDirtyValues: true })}
        />
      )}
    </>
  );
}
