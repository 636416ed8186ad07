import type { Timestamp } from '@fingerpost/domain/records/common';
import type { ManagedReport, ReportEvent } from '@fingerpost/domain/records/reports';
import { EntitySchema } from 'typeorm';
import { allowNull, bytes, float, ownerColumns, primaryUuid, text, timestamp, uuid } from './columns';

export interface ReportRow extends ManagedReport {
  /** A hash of the submitted content, which tells a retry from a reused id. */
  request_hash: string | null;
}

export const reportEntity = new EntitySchema<ReportRow>({
  name: 'reports',
  columns: {
    id: primaryUuid,
    ...ownerColumns,
    reference: text,
    category: text,
    description: text,
    landmark: allowNull(text),
    photo_path: allowNull(text),
    lat: float,
    lng: float,
    status: text,
    staff_reply: allowNull(text),
    previous_report_id: allowNull(uuid),
    duplicate_of_id: allowNull(uuid),
    assignee_id: allowNull(uuid),
    request_hash: allowNull(text),
    created_at: timestamp,
    updated_at: timestamp,
    closed_at: allowNull(timestamp),
  },
});

export const reportEventEntity = new EntitySchema<ReportEvent>({
  name: 'report_events',
  columns: { id: primaryUuid, report_id: uuid, status: text, note: allowNull(text), at: timestamp },
});

export const reportPhotoEntity = new EntitySchema<{ report_id: string; data: Buffer }>({
  name: 'report_photos',
  columns: { report_id: primaryUuid, data: bytes },
});

export const reportFollowerEntity = new EntitySchema<{
  report_id: string;
  profile_id: string;
  created_at: Timestamp;
}>({
  name: 'report_followers',
  columns: { report_id: primaryUuid, profile_id: primaryUuid, created_at: timestamp },
});
