import type { Timestamp, VersionedRecord } from './common';
import type { IssueReport, ManagedReport, ReportCategory, ReportEvent, ReportStatus } from './reports';

export interface ReplyTemplate extends VersionedRecord {
  title: string;
  body: string;
  /** The status that choosing the template also selects. */
  status: ReportStatus | null;
}

/** Visible to staff only. */
export interface ReportNote {
  id: string;
  report_id: string;
  author_id: string | null;
  text: string;
  at: Timestamp;
}

export interface CategoryPolicy {
  category: ReportCategory;
  /** An open report older than this is overdue. */
  target_days: number | null;
  team_email: string | null;
  version: number;
}

/** A report as the desk lists it. */
export interface DeskReport extends ManagedReport {
  reporter_email: string | null;
  assignee_email: string | null;
  duplicate_of_reference: string | null;
  follower_count: number;
  /** Null unless the report is open and its category has a target. */
  due_at: Timestamp | null;
}

export interface RelatedReport extends Pick<IssueReport, 'id' | 'reference' | 'status'> {
  relation: 'original' | 'duplicate' | 'previous' | 'follow_up';
}

export type ReportSummary = Pick<
  IssueReport,
  'id' | 'reference' | 'category' | 'description' | 'lat' | 'lng'
>;

export interface DeskReportDetail extends DeskReport {
  history: ReportEvent[];
  notes: (ReportNote & { author_email: string | null })[];
  related_reports: RelatedReport[];
  /** Open reports that may be the same issue, nearest first. */
  nearby_reports: ReportSummary[];
}
