import type { DateRange } from '@fingerpost/domain/records/overview';
import { type IssueReport, REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import { formatDate } from '@fingerpost/domain/time/format';

export function formatReportTitle({
  reference,
  category,
}: Pick<IssueReport, 'reference' | 'category'>): string {
  return `${reference} · ${REPORT_CATEGORY_LABELS[category]}`;
}

/** Profiles have no name, so a colleague is shown by the local part of their address. */
export function formatStaffName(email: string | null): string {
  return email?.split('@')[0] ?? 'A former staff member';
}

/** Returns "4 Jan 2027 to 10 Jan 2027", "from 4 Jan 2027", "up to 10 Jan 2027" or an empty string. */
export function formatDateRange(range: Partial<DateRange>): string {
  const [from, to] = [range.from, range.to].map((date) => date && formatDate(date, 'shortWithYear'));
  if (from && to) return `${from} to ${to}`;
  if (from) return `from ${from}`;
  return to ? `up to ${to}` : '';
}
