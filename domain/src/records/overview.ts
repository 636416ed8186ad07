/** The counts of what is waiting for staff. */
export interface Workload {
  new_reports: number;
  overdue_reports: number;
  bookings_to_confirm: number;
  phone_calls: number;
  businesses_without_pin: number;
}
