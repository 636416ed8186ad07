import * as v from 'valibot';
import type { Credentials } from '../records/account';
import { createRequiredTextSchema, emailSchema } from '../schemas/text';
import { defineRoutes, describeJsonReply, EMPTY_REPLY } from './route';

const CODE_MESSAGE = 'Enter the 6-digit code from the email.';

/** A path within the app, which cannot name another origin. */
export const appPathSchema = v.pipe(v.string(), v.maxLength(300), v.regex(/^(\/[\w-]+)+(\?[\w%&=.-]*)?$/));

export const codeSignInSchema = v.object({
  email: emailSchema,
  code: v.pipe(
    v.string(CODE_MESSAGE),
    v.transform((code) => code.replace(/[\s-]/g, '')),
    v.regex(/^\d{6}$/, CODE_MESSAGE),
  ),
});

const linkSignInSchema = v.object({ link_token: createRequiredTextSchema(200) });

const codeRequestSchema = v.object({
  email: emailSchema,
  // The screen that the emailed link returns to. An unusable value is dropped, so that it cannot block sign-in.
  return_path: v.optional(v.fallback(v.optional(appPathSchema), undefined)),
});

export type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

export const authRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    access: 'public',
    body: codeRequestSchema,
    reply: EMPTY_REPLY,
  },
  createSession: {
    method: 'POST',
    path: '/auth/sessions',
    access: 'public',
    body: v.lazy((input) =>
      input instanceof Object && 'link_token' in input ? linkSignInSchema : codeSignInSchema,
    ),
    status: 201,
    reply: describeJsonReply<Credentials>(),
  },
  deleteSession: { method: 'DELETE', path: '/auth/sessions/current', access: 'signedIn', reply: EMPTY_REPLY },
});
