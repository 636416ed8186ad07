import type { Profile } from '@fingerpost/domain/records/account';
import type { Timestamp } from '@fingerpost/domain/records/common';
import type { EntityManager } from 'typeorm';

/** What a query function runs on: the database, or a transaction. */
export interface Executor {
  manager: EntityManager;
}

export interface Transaction extends Executor {
  /** The signed-in person who caused the write; null for jobs, sensors and sign-in. */
  actor: Profile | null;
  now: Timestamp;
}
