import type { MessageContent } from '@fingerpost/server/job-payloads';
import { composeMail } from '@fingerpost/server/services/messages/mail-layout';
import type { MemoryContext } from './store';

// This server has no job queue, so it sends each message before it replies.

export function sendEmail(
  { gateways, settings }: MemoryContext,
  address: string,
  content: MessageContent,
): Promise<void> {
  return gateways.mail.send(composeMail(settings, address, content));
}

export async function notifyResident(
  context: MemoryContext,
  profileId: string | null,
  content: MessageContent,
): Promise<void> {
  const profile = context.store.profiles.get(profileId ?? '');
  if (!profile) return;
  if (profile.push_token) {
    await context.gateways.push?.send(
      profile.push_token,
      content.subject,
      content.paragraphs[0] ?? '',
      content.path,
    );
  }
  await sendEmail(context, profile.email, content);
}
