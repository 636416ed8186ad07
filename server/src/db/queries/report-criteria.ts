import type { Timestamp } from '@fingerpost/domain/records/common';
import type { OverdueCutoff } from '@fingerpost/domain/rules/report-targets';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';

/** A `ReportFilter` with its dates, targets and search text resolved. */
export interface ReportCriteria extends Pick<ReportFilter, 'status' | 'category' | 'assignee' | 'order'> {
  overdueCutoffs?: OverdueCutoff[];
  receivedFrom?: Timestamp;
  receivedBefore?: Timestamp;
  resolvedFrom?: Timestamp;
  resolvedBefore?: Timestamp;
  reference?: string;
  searchText?: string;
}

/** Adds a query parameter and returns its placeholder. */
export type BindValue = (value: unknown) => string;

export function createParameterList() {
  const parameters: unknown[] = [];
  const bindValue: BindValue = (value) => `$${parameters.push(value)}`;
  return { parameters, bindValue };
}

// A duplicate is not open work: its original stands for it.
const IS_OPEN = 'closed_at IS NULL AND duplicate_of_id IS NULL';

function buildStatusCondition(status: ReportCriteria['status'], bindValue: BindValue): string {
  if (!status || status === 'all') return 'true';
  if (status === 'open') return IS_OPEN;
  const hasStatus = `status = ${bindValue(status)}`;
  return status === 'resolved' || status === 'rejected' ? hasStatus : `${hasStatus} AND ${IS_OPEN}`;
}

function buildOverdueCondition(cutoffs: OverdueCutoff[], bindValue: BindValue): string {
  const alternatives = cutoffs.map(
    ({ category, receivedBefore }) =>
      `(category = ${bindValue(category)} AND created_at < ${bindValue(receivedBefore)})`,
  );
  return `${IS_OPEN} AND (${alternatives.join(' OR ') || 'false'})`;
}

export function buildSearchCondition(searchText: string, bindValue: BindValue): string {
  const text = bindValue(searchText);
  const hasTerms = `search_terms @@ build_prefix_query(${text})`;
  const hasEmail = `user_id = ANY(ARRAY(SELECT id FROM profiles WHERE starts_with(email, lower(${text}))))`;
  return `(${hasTerms} OR ${hasEmail})`;
}

/** Returns a WHERE condition on `reports`. */
export function buildReportCondition(criteria: ReportCriteria, bindValue: BindValue): string {
  const { status, category, assignee, overdueCutoffs, reference, searchText } = criteria;
  const { receivedFrom, receivedBefore, resolvedFrom, resolvedBefore } = criteria;
  return [
    buildStatusCondition(status, bindValue),
    category && `category = ${bindValue(category)}`,
    assignee && (assignee === 'none' ? 'assignee_id IS NULL' : `assignee_id = ${bindValue(assignee)}`),
    overdueCutoffs && buildOverdueCondition(overdueCutoffs, bindValue),
    receivedFrom && `created_at >= ${bindValue(receivedFrom)}`,
    receivedBefore && `created_at < ${bindValue(receivedBefore)}`,
    (resolvedFrom || resolvedBefore) && `status = 'resolved'`,
    resolvedFrom && `closed_at >= ${bindValue(resolvedFrom)}`,
    resolvedBefore && `closed_at < ${bindValue(resolvedBefore)}`,
    // Implied by the previous condition. It lets the index scan skip every later report.
    resolvedBefore && `created_at < ${bindValue(resolvedBefore)}`,
    reference && `reference = ${bindValue(reference)}`,
    searchText && buildSearchCondition(searchText, bindValue),
  ]
    .filter(Boolean)
    .join(' AND ');
}
