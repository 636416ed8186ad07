import type { Profile } from '@fingerpost/domain/records/account';
import type { Timestamp } from '@fingerpost/domain/records/common';
import { EntitySchema } from 'typeorm';
import { allowNull, boolean, integer, primaryUuid, text, timestamp, uuid } from './columns';

export const profileEntity = new EntitySchema<Profile>({
  name: 'profiles',
  columns: {
    id: primaryUuid,
    email: text,
    role: text,
    push_token: allowNull(text),
    ground_alerts: boolean,
    alert_ground_ids: allowNull({ ...uuid, array: true }),
    created_at: timestamp,
  },
});

export interface SessionRow {
  token_hash: string;
  profile_id: string;
  /** The push token that this session registered; signing out removes it from the profile. */
  push_token: string | null;
  last_used_at: Timestamp;
}

export const sessionEntity = new EntitySchema<SessionRow>({
  name: 'sessions',
  columns: {
    token_hash: { ...text, primary: true },
    profile_id: uuid,
    push_token: allowNull(text),
    last_used_at: timestamp,
  },
});

export interface SignInCodeRow {
  id: string;
  email: string;
  code_hash: string;
  link_hash: string;
  wrong_guess_count: number;
  expires_at: Timestamp;
}

export const signInCodeEntity = new EntitySchema<SignInCodeRow>({
  name: 'sign_in_codes',
  columns: {
    id: primaryUuid,
    email: text,
    code_hash: text,
    link_hash: text,
    wrong_guess_count: integer,
    expires_at: timestamp,
  },
});

/** The text of an email or push. It is kept out of the job's payload so that account deletion can reach it. */
export const queuedMessageEntity = new EntitySchema({
  name: 'queued_messages',
  columns: {
    id: primaryUuid,
    profile_id: uuid,
    subject: text,
    paragraphs: { ...text, array: true },
    path: text,
    link_label: text,
  },
});
