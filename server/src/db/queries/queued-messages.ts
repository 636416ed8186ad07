import type { Profile } from '@fingerpost/domain/records/account';
import type { MessageContent } from '../../job-payloads';
import type { Executor, Transaction } from '../executor';
import { enqueueJobs } from './job-queue';

/** Stores each message and queues the job that sends it. A message to a profile that was just deleted is dropped. */
export async function enqueueMessages(
  transaction: Transaction,
  jobName: 'send_email' | 'send_push',
  messages: (MessageContent & { profileId: string })[],
): Promise<void> {
  if (messages.length === 0) return;
  const payloads = await transaction.manager.query<{ messageId: string }[]>(
    `INSERT INTO queued_messages (profile_id, subject, paragraphs, path, link_label)
     SELECT messages.*
     FROM json_to_recordset($1)
       AS messages ("profileId" uuid, subject text, paragraphs text[], path text, "linkLabel" text)
     WHERE EXISTS (SELECT FROM profiles WHERE id = "profileId" FOR KEY SHARE)
     RETURNING id AS "messageId"`,
    [JSON.stringify(messages)],
  );
  await enqueueJobs(transaction, jobName, payloads);
}

/** Returns the message with its recipient's current address and token, or undefined after account deletion. */
export async function findQueuedMessage({ manager }: Executor, id: string) {
  const [message] = await manager.query<(MessageContent & Pick<Profile, 'email' | 'push_token'>)[]>(
    `SELECT subject, paragraphs, path, link_label AS "linkLabel", email, push_token
     FROM queued_messages JOIN profiles ON profiles.id = profile_id WHERE queued_messages.id = $1`,
    [id],
  );
  return message;
}

/** Deletes the messages whose job has completed or been given up. */
export async function deleteFinishedMessages({ manager }: Transaction): Promise<void> {
  await manager.query(
    `DELETE FROM queued_messages
     WHERE NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE key = queued_messages.id::text)`,
  );
}
