import type { Timestamp } from './common';

export type Role = 'resident' | 'staff';

export interface Profile {
  id: string;
  email: string;
  role: Role;
  push_token: string | null;
  ground_alerts: boolean;
  /** The grounds that alerts are limited to; null means every ground. */
  alert_ground_ids: string[] | null;
  created_at: Timestamp;
}

export interface Credentials {
  token: string;
  profile: Profile;
}

export type StaffMember = Pick<Profile, 'id' | 'email'>;
