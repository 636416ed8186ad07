import type { JobName, JobPayloads } from '../job-payloads';
import type { ServiceContext } from '../services/context';
import { deliverEmail, deliverPush, sendQueuedMail } from '../services/messages/delivery';

export const QUEUED_JOBS: {
  [Name in JobName]: (context: ServiceContext, payload: JobPayloads[Name]) => Promise<void>;
} = {
  send_email: deliverEmail,
  send_team_email: (context, { mailbox, ...content }) => sendQueuedMail(context, mailbox, content),
  send_push: deliverPush,
};
