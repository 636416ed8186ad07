import type { Profile } from '@fingerpost/domain/records/account';
import type { CouncilOptions } from '@fingerpost/domain/records/village';
import type { RetentionPreview } from '@fingerpost/domain/routes/retention';
import { formatRetentionPeriod, getRetentionCutoff } from '@fingerpost/domain/rules/retention';
import { getStartOfDay, getToday } from '@fingerpost/domain/time/calendar';
import type { Executor } from '../../db/executor';
import { findCouncilOptions } from '../../db/queries/council-options';
import { erasePersonalDetails, eraseReportText, findExpiredRecordIds } from '../../db/queries/erasure';
import { getVillageTime, type ServiceContext } from '../context';
import { saveCouncilOptions } from '../village';

async function findExpiredRecords(context: ServiceContext, executor: Executor, months: number) {
  const time = getVillageTime(context);
  const cutoffDate = getRetentionCutoff(getToday(time), months);
  const ids = await findExpiredRecordIds(executor, getStartOfDay(cutoffDate, time.timeZone), cutoffDate);
  return { ...ids, cutoffDate };
}

export async function previewRetention(context: ServiceContext, months: number): Promise<RetentionPreview> {
  const expired = await findExpiredRecords(context, context.database, months);
  return {
    cutoff_date: expired.cutoffDate,
    report_count: expired.reportIds.length,
    photo_count: expired.photoCount,
    booking_count: expired.bookingIds.length,
  };
}

export function saveRetentionPeriod(
  context: ServiceContext,
  actor: Profile,
  changes: Partial<CouncilOptions>,
): Promise<CouncilOptions> {
  const summary = changes.retention_months
    ? `Set the retention period to ${formatRetentionPeriod(changes.retention_months)}`
    : 'Turned the retention period off';
  return saveCouncilOptions(context, actor, changes, summary);
}

export function applyRetentionPeriod(context: ServiceContext): Promise<void> {
  return context.database.runTransaction(null, async (transaction) => {
    const { retention_months } = await findCouncilOptions(transaction);
    if (retention_months === null) return;
    const expired = await findExpiredRecords(context, transaction, retention_months);
    await erasePersonalDetails(transaction, expired);
    await eraseReportText(transaction, expired.reportIds);
  });
}
