import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { MAX_BATCH_SIZE } from '@fingerpost/domain/routes/report-actions';
import { useCallback, useState } from 'react';

/** Only listed reports count as selected, so a batch never changes one that a filter has hidden. */
export function useReportSelection(reports: DeskReport[]) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return {
    selectedReports: reports.filter(({ id }) => selectedIds.includes(id)),
    toggleReport: useCallback(
      (id: string) =>
        setSelectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id])),
      [],
    ),
    selectAll: () => setSelectedIds(reports.slice(0, MAX_BATCH_SIZE).map(({ id }) => id)),
    clearSelection: () => setSelectedIds([]),
  };
}

export type ReportSelection = ReturnType<typeof useReportSelection>;
