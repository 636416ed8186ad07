import { getListFields } from '@fingerpost/domain/lists/descriptions';
import type { ImportListName, ImportRecord } from '@fingerpost/domain/records/imports';
import type { EventSource } from '../entities/guide';
import type { Executor, Transaction } from '../executor';
import { getListTableName } from './list-records';

/** Blocks other writers, but not readers, until the transaction ends. */
export async function lockList({ manager }: Transaction, listName: ImportListName): Promise<void> {
  await manager.query(`LOCK TABLE ${getListTableName(listName)} IN EXCLUSIVE MODE`);
}

/** Sends the records as one JSON parameter, since a statement takes at most 65,535 parameters. */
export async function upsertListRecords(
  { manager }: Transaction,
  listName: ImportListName,
  records: ImportRecord[],
): Promise<void> {
  const tableName = getListTableName(listName);
  const columnNames = ['version', 'updated_at', ...getListFields(listName).map(([key]) => key)];
  await manager.query(
    `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)
     ON CONFLICT (id) DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    [JSON.stringify(records)],
  );
}

export function findEventSources({ manager }: Executor): Promise<EventSource[]> {
  return manager.query('SELECT * FROM event_sources');
}

export async function upsertEventSources({ manager }: Transaction, sources: EventSource[]): Promise<void> {
  await manager.query(
    `INSERT INTO event_sources SELECT * FROM json_populate_recordset(NULL::event_sources, $1)
     ON CONFLICT (event_id) DO UPDATE SET source_key = excluded.source_key, withdrawn = excluded.withdrawn`,
    [JSON.stringify(sources)],
  );
}
