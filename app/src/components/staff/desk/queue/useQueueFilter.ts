import { type ReportFilter, reportFilterSchema } from '@fingerpost/domain/schemas/report-filter';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import type { ScreenProps } from '@/navigation/screenTable';

export interface QueueFilterState {
  filter: ReportFilter;
  /** False while the queue shows its default: every open report. */
  isFiltered: boolean;
  updateFilter(changes: ReportFilter): void;
  clearFilter(): void;
}

/** A search or a date range looks through closed reports too. */
function getDefaultStatus({ q, received_from, received_to, resolved_from, resolved_to }: ReportFilter) {
  return q || received_from || received_to || resolved_from || resolved_to ? 'all' : 'open';
}

/** Keeps the queue's filter in the URL. A URL that is not a valid filter gives the default one. */
export function useQueueFilter({ route, navigation }: ScreenProps<'StaffReports'>): QueueFilterState {
  const urlFilter = useMemo(() => v.parse(v.fallback(reportFilterSchema, {}), route.params), [route.params]);
  return {
    filter: { ...urlFilter, status: urlFilter.status ?? getDefaultStatus(urlFilter) },
    isFiltered: Object.entries(urlFilter).some(([name, value]) => name !== 'order' && value),
    updateFilter: useCallback((changes) => navigation.setParams(changes), [navigation]),
    clearFilter: () => navigation.replaceParams({ order: urlFilter.order, report: route.params?.report }),
  };
}
