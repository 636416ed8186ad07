import * as v from 'valibot';
import type { Profile } from '../records/account';
import { createRequiredTextSchema } from '../schemas/text';
import { booleanSchema, idSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply, EMPTY_REPLY, FILE_REPLY } from './route';

// The unique index on `push_token` cannot hold an entry much longer than 2,700 bytes.
const pushTokenSchema = v.pipe(createRequiredTextSchema(1024), v.regex(/^[!-~]+$/));

const profileChangesSchema = v.partial(
  v.object({
    push_token: v.nullable(pushTokenSchema),
    ground_alerts: booleanSchema,
    alert_ground_ids: v.nullable(
      v.pipe(v.array(idSchema), v.minLength(1, 'Choose at least one ground.'), v.maxLength(1000)),
    ),
  }),
);

export type ProfileChanges = v.InferOutput<typeof profileChangesSchema>;

export const accountRoutes = defineRoutes({
  get: { method: 'GET', path: '/me', access: 'signedIn', reply: describeJsonReply<Profile>() },
  update: {
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    body: profileChangesSchema,
    reply: describeJsonReply<Profile>(),
  },
  delete: { method: 'DELETE', path: '/me', access: 'signedIn', reply: EMPTY_REPLY },
  exportData: { method: 'GET', path: '/me/export', access: 'signedIn', reply: FILE_REPLY },
});
