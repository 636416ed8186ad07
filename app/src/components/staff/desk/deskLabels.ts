import { type IssueReport, REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';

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
