import type { Timestamp, VersionedRecord } from './common';
import type { ReportCategory, ReportStatus } from './reports';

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
