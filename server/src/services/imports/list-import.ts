import { randomUUID } from 'node:crypto';
import { planImport } from '@fingerpost/domain/imports/plan';
import { describeOutcome, isWritten } from '@fingerpost/domain/imports/summary';
import type { Profile } from '@fingerpost/domain/records/account';
import type { Timestamp } from '@fingerpost/domain/records/common';
import type { ImportRow } from '@fingerpost/domain/records/imports';
import type { Executor } from '../../db/executor';
import { recordActivity } from '../../db/queries/activity';
import { findEventSources, lockList, upsertEventSources, upsertListRecords } from '../../db/queries/imports';
import { findListRecords } from '../../db/queries/list-records';
import { getVillageTime, type ServiceContext } from '../context';
import { buildEventSources, linkOccurrences } from './calendar/event-sources';
import type { ImportFile } from './import-file';

async function planFile(context: ServiceContext, executor: Executor, file: ImportFile) {
  const settings = { ...getVillageTime(context), center: context.settings.VILLAGE_CENTRE };
  const records = await findListRecords(executor, file.listName);
  const candidates = file.calendar
    ? linkOccurrences(
        file.candidates,
        await findEventSources(executor),
        records,
        file.calendar,
        settings.timeZone,
      )
    : file.candidates;
  return { candidates, rows: planImport(file.listName, candidates, records, settings) };
}

function assignVersion(row: ImportRow, now: Timestamp): ImportRow {
  const { id = randomUUID(), version = 0 } = row.record;
  return { ...row, record: { ...row.record, id, version: version + 1, updated_at: now } };
}

export async function previewImport(context: ServiceContext, file: ImportFile): Promise<ImportRow[]> {
  return (await planFile(context, context.database, file)).rows;
}

export function applyImport(context: ServiceContext, actor: Profile, file: ImportFile): Promise<ImportRow[]> {
  const { listName } = file;
  return context.database.runTransaction(actor, async (transaction) => {
    // Planning under the lock keeps concurrent imports from both creating a record.
    await lockList(transaction, listName);
    const plan = await planFile(context, transaction, file);
    const rows = plan.rows.map((row) => (isWritten(row) ? assignVersion(row, transaction.now) : row));

    await upsertListRecords(
      transaction,
      listName,
      rows.filter(isWritten).map((row) => row.record),
    );
    if (file.calendar) await upsertEventSources(transaction, buildEventSources(plan.candidates, rows));

    const summary = `Imported ${listName}: ${describeOutcome(rows)}`;
    await recordActivity(transaction, [{ subject_type: listName, subject_id: null, summary }]);
    return rows;
  });
}
