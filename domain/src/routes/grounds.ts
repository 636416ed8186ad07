import * as v from 'valibot';
import type { Ground } from '../records/grounds';
import { groundNoteSchema, groundStatusSchema } from '../schemas/grounds';
import { allowBlank, createRequiredTextSchema } from '../schemas/text';
import { idSchema, timestampSchema, versionSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply, EMPTY_REPLY, FILE_REPLY } from './route';

export const groundConditionSchema = v.object({
  status: groundStatusSchema,
  note: v.optional(allowBlank(groundNoteSchema)),
  next_inspection_at: v.optional(allowBlank(timestampSchema)),
});

const statusChangeSchema = v.object({
  ...groundConditionSchema.entries,
  grounds: v.pipe(
    v.array(v.object({ id: idSchema, version: v.optional(versionSchema) })),
    v.minLength(1, 'Choose at least one ground.'),
  ),
});

export type GroundStatusChange = v.InferOutput<typeof statusChangeSchema>;

const unsubscribeEndpoint = {
  path: '/ground-alerts/unsubscribe',
  access: 'public',
  query: v.object({
    token: createRequiredTextSchema(200, 'This link is incomplete. Open it from the email again.'),
  }),
} as const;

export const groundRoutes = defineRoutes({
  setStatus: {
    method: 'POST',
    path: '/staff/grounds/status',
    access: 'staff',
    body: statusChangeSchema,
    reply: describeJsonReply<Ground[]>(),
  },
  unsubscribe: { ...unsubscribeEndpoint, method: 'POST', reply: EMPTY_REPLY },
  /** A mail client without one-click support (RFC 8058) opens the `List-Unsubscribe` URL in a browser. */
  redirectToUnsubscribePage: { ...unsubscribeEndpoint, method: 'GET', reply: FILE_REPLY },
});
