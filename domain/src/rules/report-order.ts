import type { IssueReport } from '../records/reports';
import type { ReportFilter } from '../schemas/report-filter';

function getSortKey({ created_at, reference }: IssueReport): string {
  return created_at + reference;
}

/** Returns the report that follows `current` in `queue`, also after an update has removed `current` from it. */
export function findNextReport<Report extends IssueReport>(
  queue: Report[],
  current: IssueReport,
  order: ReportFilter['order'],
): Report | undefined {
  const currentKey = getSortKey(current);
  return queue.find((report) =>
    order === 'oldest' ? getSortKey(report) > currentKey : getSortKey(report) < currentKey,
  );
}
