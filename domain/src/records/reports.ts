import type { Coordinates, Timestamp } from './common';
import type { Owner } from './owner';

export const REPORT_CATEGORIES = ['pothole', 'graffiti', 'dumping', 'lighting', 'tree', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const REPORT_CATEGORY_LABELS: Record<ReportCategory, string> = {
  pothole: 'Pothole',
  graffiti: 'Graffiti',
  dumping: 'Dumping',
  lighting: 'Lighting',
  tree: 'Tree',
  other: 'Other',
};

export const REPORT_STATUSES = ['submitted', 'acknowledged', 'in_progress', 'resolved', 'rejected'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  submitted: 'Submitted',
  acknowledged: 'Acknowledged',
  in_progress: 'In progress',
  resolved: 'Resolved',
  rejected: 'Rejected',
};

/** The fields of a report that its reporter may read. */
export interface IssueReport extends Coordinates {
  id: string;
  reference: string;
  user_id: string | null;
  category: ReportCategory;
  description: string;
  landmark: string | null;
  photo_path: string | null;
  status: ReportStatus;
  staff_reply: string | null;
  /** The resolved report that this one follows up. */
  previous_report_id: string | null;
  duplicate_of_id: string | null;
  created_at: Timestamp;
  updated_at: Timestamp;
  closed_at: Timestamp | null;
}

export interface ReportEvent {
  id: string;
  report_id: string;
  status: ReportStatus;
  note: string | null;
  at: Timestamp;
}

/** A report with the fields that only staff may read. */
export interface ManagedReport extends IssueReport, Owner {
  assignee_id: string | null;
}

/** All that a resident may know of another person's report. */
export type RedactedReport = Pick<
  IssueReport,
  'id' | 'reference' | 'category' | 'status' | 'lat' | 'lng' | 'created_at'
>;

/** A resident's own report in full, or a followed one redacted. */
export type ResidentReport = IssueReport | RedactedReport;

export type ReportWithHistory = ResidentReport & { history: ReportEvent[] };

export interface NearbyReport extends RedactedReport {
  is_own: boolean;
  is_followed: boolean;
}
