import { findReport, findTeamMailbox } from '../../db/queries/reports';
import type { JobPayloads } from '../../job-payloads';
import type { ServiceContext } from '../context';
import { sendQueuedMail } from '../messages/delivery';
import { buildTeamMessage } from './messages';

/** Reads the mailbox when it sends, so that correcting a mistyped one also corrects the retries. */
export async function deliverTeamEmail(
  context: ServiceContext,
  { reportId }: JobPayloads['send_team_email'],
): Promise<void> {
  const report = await findReport(context.database, reportId);
  if (!report) return;
  const mailbox = await findTeamMailbox(context.database, report.category);
  if (mailbox) await sendQueuedMail(context, mailbox, buildTeamMessage(report));
}
