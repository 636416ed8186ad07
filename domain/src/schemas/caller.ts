import * as v from 'valibot';
import { allowBlank, createRequiredTextSchema, emailSchema, phoneSchema } from './text';

/** Identifies the person for whom staff lodge a report or booking. */
export const callerSchema = v.pipe(
  v.object({
    email: v.optional(allowBlank(emailSchema), null),
    name: v.optional(allowBlank(createRequiredTextSchema(120)), null),
    phone: v.optional(allowBlank(phoneSchema), null),
  }),
  v.forward(
    v.check(
      ({ email, name }) => email !== null || name !== null,
      'Without an email address, enter their name.',
    ),
    ['name'],
  ),
  v.forward(
    v.check(
      ({ email, phone }) => email !== null || phone !== null,
      'Without an email address, enter their phone number.',
    ),
    ['phone'],
  ),
);

export type Caller = v.InferOutput<typeof callerSchema>;
