import { findProfile, removePushTokens } from '../../db/queries/profiles';
import { GatewayError } from '../../gateways/gateway-error';
import type { JobPayloads, MessageContent } from '../../job-payloads';
import { trackConnection } from '../connection-tracking';
import type { ServiceContext } from '../context';
import { composeMail } from './mail-layout';

export function sendMail(context: ServiceContext, to: string, content: MessageContent): Promise<void> {
  return trackConnection(context, 'mail', () =>
    context.gateways.mail.send(composeMail(context.settings, to, content)),
  );
}

/** Throws, so that the queue retries, unless the failure is permanent. */
export async function sendQueuedMail(
  context: ServiceContext,
  to: string,
  content: MessageContent,
): Promise<void> {
  try {
    await sendMail(context, to, content);
  } catch (error) {
    if (!(error instanceof GatewayError && error.isPermanent)) throw error;
  }
}

export async function deliverEmail(
  context: ServiceContext,
  { profileId, ...content }: JobPayloads['send_email'],
): Promise<void> {
  const profile = await findProfile(context.database, profileId);
  if (profile) await sendQueuedMail(context, profile.email, content);
}

export async function deliverPush(
  context: ServiceContext,
  { profileId, title, body, path }: JobPayloads['send_push'],
): Promise<void> {
  const { push } = context.gateways;
  if (!push) return;
  const token = (await findProfile(context.database, profileId))?.push_token;
  if (!token) return;
  const { isTokenGone } = await trackConnection(context, 'push', () => push.send(token, title, body, path));
  if (isTokenGone)
    await context.database.runTransaction(null, (transaction) => removePushTokens(transaction, [token]));
}
