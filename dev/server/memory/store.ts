import { randomUUID } from 'node:crypto';
import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import type { Profile } from '@fingerpost/domain/records/account';
import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import type { IssueReport, ReportEvent } from '@fingerpost/domain/records/reports';
import type { CouncilOptions } from '@fingerpost/domain/records/village';
import type { ApplicationOptions } from '@fingerpost/server/application';
import { createNotFoundError } from '@fingerpost/server/errors';

export const COUNCIL_OPTIONS: CouncilOptions = {
  cleanup_items: ['Furniture', 'Mattresses', 'Whitegoods', 'Electronics', 'Garden waste', 'Scrap metal'],
  cleanup_exclusions: 'Paint, chemicals, tyres and building waste.',
  cleanup_instructions: 'Put your items at the kerb the evening before.',
  retention_months: null,
  version: 1,
};

export interface StoredReport extends IssueReport {
  history: ReportEvent[];
}

export function createStore() {
  const lists = new Map<ListName, Map<string, unknown>>();
  let referenceNumber = 1000;
  return {
    profiles: new Map<string, Profile>(),
    profileIdsByToken: new Map<string, string>(),
    reports: new Map<string, StoredReport>(),
    bookings: new Map<string, CleanupBooking>(),
    /** By the id of the report or booking that the request created. */
    requestHashes: new Map<string, string>(),
    photos: new Map<string, Buffer>(),
    pictures: new Map<string, Buffer>(),
    getList<Name extends ListName>(listName: Name) {
      if (!lists.has(listName)) lists.set(listName, new Map());
      return lists.get(listName) as Map<string, ListRecords[Name]>;
    },
    generateReference: (prefix: string) => `${prefix}-${(referenceNumber += 1)}`,
  };
}

export type Store = ReturnType<typeof createStore>;

export interface MemoryContext extends ApplicationOptions {
  store: Store;
}

export function requireEntry<Value>(entries: Map<string, Value>, id: string, subject: string): Value {
  const value = entries.get(id);
  if (!value) throw createNotFoundError(subject);
  return value;
}

export function upsertProfile({ store, clock }: MemoryContext, email: string): Profile {
  const profile = [...store.profiles.values()].find((candidate) => candidate.email === email) ?? {
    id: randomUUID(),
    email,
    role: 'resident',
    push_token: null,
    ground_alerts: false,
    alert_ground_ids: null,
    created_at: clock.getTime().toISOString(),
  };
  store.profiles.set(profile.id, profile);
  return profile;
}
