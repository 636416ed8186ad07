import type { Owner } from '@fingerpost/domain/records/owner';
import {
  type IssueReport,
  type RedactedReport,
  REPORT_CATEGORY_LABELS,
  REPORT_STATUS_LABELS,
  type ReportStatus,
} from '@fingerpost/domain/records/reports';
import type { MessageContent } from '../../job-payloads';
import type { Notification } from '../messages/notifications';

const STATUS_SENTENCES: Record<ReportStatus, string> = {
  submitted: 'The report is waiting to be assessed.',
  acknowledged: 'The council has seen the report and will look into it.',
  in_progress: 'Work on this issue is under way.',
  resolved: 'The council has marked this issue as fixed.',
  rejected: 'The council has closed the report and will not be taking it further.',
};

function formatReportName({ reference, category }: RedactedReport): string {
  return `${reference} (${REPORT_CATEGORY_LABELS[category].toLowerCase()})`;
}

function buildReportLink({ id }: RedactedReport) {
  return { path: `/reports/${id}`, linkLabel: 'View the report' };
}

export function buildReceipt(report: IssueReport): MessageContent {
  return {
    subject: `We have your report ${formatReportName(report)}`,
    paragraphs: [
      `Thank you for telling us. We will let you know as it progresses. If you phone about it, quote ${report.reference}.`,
      `Your report: ${report.description}`,
    ],
    ...buildReportLink(report),
  };
}

/** Holds nothing that the reporter wrote, since account deletion cannot reach a team's mailbox. */
export function buildTeamMessage(report: RedactedReport): MessageContent {
  return {
    subject: `New report ${formatReportName(report)}`,
    paragraphs: [
      `A new report at ${report.lat.toFixed(5)}, ${report.lng.toFixed(5)} is waiting on the desk.`,
    ],
    path: `/staff/reports/${report.id}`,
    linkLabel: 'Open it on the desk',
  };
}

/** Describes the report's current status. `reply` must be null unless `recipient` is its reporter. */
export function buildProgressNotification(
  recipient: Pick<Owner, 'user_id' | 'caller_phone'>,
  report: RedactedReport,
  reply: string | null,
): Notification {
  const statusSentence = STATUS_SENTENCES[report.status];
  return {
    recipient,
    topic: { report_id: report.id },
    content: {
      subject: `Update on report ${formatReportName(report)}: ${REPORT_STATUS_LABELS[report.status]}`,
      paragraphs: reply ? [reply, statusSentence] : [statusSentence],
      ...buildReportLink(report),
    },
  };
}
