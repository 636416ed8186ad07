import * as v from 'valibot';

/** A query parameter that may be absent or, as in `?status=`, empty. */
export function createParameterSchema<Input extends string, Output>(schema: v.GenericSchema<Input, Output>) {
  return v.optional(
    v.pipe(
      v.custom<Input>(() => true),
      v.transform((value) => value || undefined),
      v.optional(schema),
    ),
  );
}
