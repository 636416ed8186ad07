import { removePushTokens } from '../../db/queries/profiles';
import { findQueuedMessage } from '../../db/queries/queued-messages';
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
  { messageId }: JobPayloads['send_email'],
): Promise<void> {
  const message = await findQueuedMessage(context.database, messageId);
  if (message) await sendQueuedMail(context, message.email, message);
}

export async function deliverPush(
  context: ServiceContext,
  { messageId }: JobPayloads['send_push'],
): Promise<void> {
  const { push } = context.gateways;
  if (!push) return;
  const message = await findQueuedMessage(context.database, messageId);
  if (!message?.push_token) return;

  const { push_token: token, subject, paragraphs, path } = message;
  const { isTokenGone } = await trackConnection(context, 'push', () =>
    push.send(token, subject, paragraphs[0] ?? '', path),
  );
  if (isTokenGone)
    await context.database.runTransaction(null, (transaction) => removePushTokens(transaction, [token]));
}
