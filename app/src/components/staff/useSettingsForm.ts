import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, type FormState, useFormState } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

interface SettingsFormOptions<Input extends FieldValues, Output> {
  schema: GenericSchema<Input, Output>;
  storedValues: NoInfer<Input>;
  /** Returns a number that grows with each save. */
  getVersion(values: Input): number;
  /** Resolves with the values as stored. */
  saveValues(values: Output, dirtyFields: FormState<Input>['dirtyFields']): Promise<NoInfer<Input>>;
}

/** Returns the form props of a `FormScreen` that stays open after a save. It follows `storedValues` until it is edited. */
export function useSettingsForm<Input extends FieldValues, Output>({
  schema,
  storedValues,
  getVersion,
  saveValues,
}: SettingsFormOptions<Input, Output>) {
  const { form, createSubmitHandler } = useSchemaForm(schema, storedValues as DefaultValues<Input>);
  const { defaultValues, dirtyFields, errors, isDirty } = useFormState({ control: form.control });
  const isOutdated = getVersion(storedValues) > getVersion(defaultValues as Input);
  useUnsavedChangesGuard(isDirty);

  useEffect(() => {
    if (isOutdated && !isDirty) form.reset(storedValues);
  }, [form, storedValues, isOutdated, isDirty]);

  function mergeStoredValues(): void {
    form.reset(storedValues, { keepDirty: true, keepDirtyValues: true });
  }

  return {
    control: form.control,
    onSubmit: createSubmitHandler(async (values) => form.reset(await saveValues(values, dirtyFields))),
    onMerge: isOutdated && errors.root ? mergeStoredValues : undefined,
  };
}
