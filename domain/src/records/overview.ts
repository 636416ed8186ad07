import type { CollectionDate } from './bookings';
import type { DateRange } from './common';
import type { ReportCategory } from './reports';

/** The counts of what is waiting for staff. */
export interface Workload {
  new_reports: number;
  overdue_reports: number;
  bookings_to_confirm: number;
  phone_calls: number;
  businesses_without_pin: number;
}

export interface ReportFigures {
  received: number;
  resolved: number;
  median_days_to_resolve: number | null;
  /** The current count, whatever the period. */
  overdue: number;
}

export interface Overview extends DateRange {
  totals: ReportFigures;
  categories: (ReportFigures & { category: ReportCategory })[];
  weeks: (DateRange & Pick<ReportFigures, 'received' | 'resolved'>)[];
  collection_dates: CollectionDate[];
}
