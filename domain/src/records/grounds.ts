import type { Timestamp, VersionedRecord } from './common';

export const GROUND_STATUSES = ['open', 'partial', 'closed'] as const;
export type GroundStatus = (typeof GROUND_STATUSES)[number];

export const GROUND_STATUS_LABELS: Record<GroundStatus, string> = {
  open: 'Open',
  partial: 'Partially open',
  closed: 'Closed',
};

export interface Ground extends VersionedRecord {
  name: string;
  status: GroundStatus;
  note: string | null;
  next_inspection_at: Timestamp | null;
  updated_by: string | null;
}

export type GroundCondition = Pick<Ground, 'status' | 'note' | 'next_inspection_at'>;
