import type { JobName, JobPayloads } from '../job-payloads';
import type { ServiceContext } from '../services/context';
import { deliverGroundEmail } from '../services/grounds/alert-emails';
import { deliverGroundAlerts } from '../services/grounds/alerts';
import { deliverEmail, deliverPush } from '../services/messages/delivery';
import { deliverTeamEmail } from '../services/reports/team-email';

export const QUEUED_JOBS: {
  [Name in JobName]: (context: ServiceContext, payload: JobPayloads[Name]) => Promise<void>;
} = {
  send_email: deliverEmail,
  send_team_email: deliverTeamEmail,
  send_push: deliverPush,
  send_ground_alerts: deliverGroundAlerts,
  send_ground_email: deliverGroundEmail,
};
