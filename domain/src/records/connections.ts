import type { Timestamp } from './common';

export const CONNECTION_NAMES = ['mail', 'push', 'catalogue', 'parking'] as const;
export type ConnectionName = (typeof CONNECTION_NAMES)[number];

export interface ConnectionState {
  name: ConnectionName;
  last_success_at: Timestamp | null;
  last_error_at: Timestamp | null;
  last_error: string | null;
}

export interface Connection extends ConnectionState {
  is_configured: boolean;
}
