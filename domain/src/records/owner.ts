/** Who a report or booking belongs to: a profile, a caller without an email address, or nobody. */
export interface Owner {
  user_id: string | null;
  caller_name: string | null;
  caller_phone: string | null;
}
