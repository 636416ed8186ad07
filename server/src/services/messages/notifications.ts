import type { Owner } from '@fingerpost/domain/records/owner';
import type { Transaction } from '../../db/executor';
import { insertPhoneCalls } from '../../db/queries/phone-calls';
import { enqueueMessages } from '../../db/queries/queued-messages';
import type { MessageContent } from '../../job-payloads';

export interface Notification {
  recipient: Pick<Owner, 'user_id' | 'caller_phone'>;
  topic: { report_id: string } | { booking_id: string };
  /** The push shows `subject` and the first paragraph. */
  content: MessageContent;
}

/** Queues a push and an email for each recipient with a profile, and a phone call for each caller without one. */
export async function queueNotifications(
  transaction: Transaction,
  notifications: Notification[],
): Promise<void> {
  const messages = notifications.flatMap(({ recipient, content }) =>
    recipient.user_id ? [{ ...content, profileId: recipient.user_id }] : [],
  );
  const phoneCalls = notifications
    .filter(({ recipient }) => !recipient.user_id && recipient.caller_phone)
    .map(({ topic, content }) => ({ ...topic, message: content.paragraphs.join('\n') }));

  await enqueueMessages(transaction, 'send_email', messages);
  await enqueueMessages(transaction, 'send_push', messages);
  await insertPhoneCalls(transaction, phoneCalls);
}
