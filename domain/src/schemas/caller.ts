import * as v from 'valibot';
import { allowBlank, createRequiredTextSchema, emailSchema, phoneSchema } from './text';

/** Identifies the person for whom staff lodge a report or booking. */
export const callerSchema = v.pipe(
  v.object({
    email: v.optional(allowBlank(emailSchema), null),
    name: v.optional(allowBlank(createRequiredTextSchema(120)), null),
    phone: v.optional(allowBlank(phoneSchema), null),
  }),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.value.email !== null) return;
    const input = dataset.value;
    for (const [key, label] of [
      ['name', 'name'],
      ['phone', 'phone number'],
    ] as const) {
      if (input[key] !== null) continue;
      addIssue({
        message: `Without an email address, enter their ${label}.`,
        path: [{ type: 'object', origin: 'value', input, key, value: null }],
      });
    }
  }),
);

export type Caller = v.InferOutput<typeof callerSchema>;
