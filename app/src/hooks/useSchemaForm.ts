import { VALIDATION_CONFIG } from '@fingerpost/domain/schemas/validate';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { ApiError } from '@/lib/apiErrors';

/** A react-hook-form form that validates with the same schema as the server. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema, VALIDATION_CONFIG),
    defaultValues,
  });

  function showRefusal(error: Error): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}) as [
      Path<Input>,
      string,
    ][];
    const ownFieldErrors = fieldErrors.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of ownFieldErrors) form.setError(name, { message }, { shouldFocus: true });
    if (ownFieldErrors.length === 0) form.setError('root', { message: error.message });
  }

  /** Validates, then calls `submitValues`. A rejection appears by its field, or else above `SubmitButton`. */
  function createSubmitHandler(submitValues: (values: Output) => Promise<unknown>): () => void {
    return () => void form.handleSubmit((values) => submitValues(values).catch(showRefusal))();
  }

  return { form, createSubmitHandler };
}
