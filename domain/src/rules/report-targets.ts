import type { Timestamp } from '../records/common';
import type { CategoryPolicy, DeskReport } from '../records/report-desk';
import type { IssueReport, ReportCategory } from '../records/reports';
import { DAY_MS } from '../time/calendar';

/** An open report of `category` is overdue when it was received before `receivedBefore`. */
export interface OverdueCutoff {
  category: ReportCategory;
  receivedBefore: Timestamp;
}

export function listOverdueCutoffs(policies: CategoryPolicy[], now: Date): OverdueCutoff[] {
  return policies.flatMap(({ category, target_days }) =>
    target_days
      ? [{ category, receivedBefore: new Date(now.getTime() - target_days * DAY_MS).toISOString() }]
      : [],
  );
}

/** A duplicate is never due, since its original stands for the work. */
export function getDueTime(
  report: Pick<IssueReport, 'category' | 'created_at' | 'closed_at' | 'duplicate_of_id'>,
  policies: CategoryPolicy[],
): Timestamp | null {
  const targetDays = policies.find(({ category }) => category === report.category)?.target_days;
  if (!targetDays || report.closed_at || report.duplicate_of_id) return null;
  return new Date(Date.parse(report.created_at) + targetDays * DAY_MS).toISOString();
}

export function isOverdue({ due_at }: Pick<DeskReport, 'due_at'>, now: Date): boolean {
  return due_at !== null && due_at < now.toISOString();
}
