import type { DateRange } from '@fingerpost/domain/records/common';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';

export function buildReceivedFilter({ from, to }: DateRange): ReportFilter {
  return { received_from: from, received_to: to };
}

export function buildResolvedFilter({ from, to }: DateRange): ReportFilter {
  return { resolved_from: from, resolved_to: to };
}

export function roundDays(days: number | null): number | null {
  return days === null ? null : Math.round(days * 10) / 10;
}
