import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { useDraft } from '@/hooks/useDraft';
import { useSchemaForm } from '@/hooks/useSchemaForm';

/** A form that is stored on the device as it is typed, and emptied once `sendValues` succeeds. */
export function useDraftForm<Input extends FieldValues, Output>(
  draftName: string,
  schema: GenericSchema<Input, Output>,
  emptyValues: NoInfer<DefaultValues<Input>>,
  sendValues: (values: Output) => Promise<unknown>,
) {
  const { form, createSubmitHandler } = useSchemaForm(schema, emptyValues);
  const {
    query: { data: storedValues },
    saveDraft,
    deleteDraft,
  } = useDraft<Input>(draftName);

  useEffect(() => {
    if (storedValues) form.reset(storedValues);
  }, [form, storedValues]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset has no field `name`, and must not store the emptied form.
        callback: ({ name, values }) => void (name && saveDraft(values)),
      }),
    [form, saveDraft],
  );

  const submitForm = createSubmitHandler(async (values) => {
    await sendValues(values);
    form.reset(emptyValues);
    await deleteDraft();
  });

  return { form, submitForm };
}
