import { LIMITS } from '@fingerpost/domain/limits';
import type { Profile } from '@fingerpost/domain/records/account';
import type { Coordinates } from '@fingerpost/domain/records/common';
import { isInsideBoundary } from '@fingerpost/domain/rules/boundary';
import { buildBoundaryRefusal, DAILY_LIMIT_MESSAGE } from '@fingerpost/domain/rules/report-submission';
import { DAY_MS } from '@fingerpost/domain/time/calendar';
import type { Transaction } from '../../db/executor';
import { findListRecords } from '../../db/queries/list-records';
import { findLatestReportTimes } from '../../db/queries/reports';
import { createRefusalError, createValidationError, ServiceError } from '../../errors';
import type { ServiceContext } from '../context';
import { findReadableReport } from './reading';

export async function assertInsideBoundary(
  { settings, database }: ServiceContext,
  pin: Coordinates,
): Promise<void> {
  if (isInsideBoundary(pin, settings.VILLAGE_BOUNDARY_FILE ?? null)) return;
  const contacts = await findListRecords(database, 'contacts');
  throw createRefusalError(buildBoundaryRefusal(settings.COUNCIL_NAME, contacts));
}

export async function assertCanFollowUp(
  { database }: ServiceContext,
  actor: Profile,
  previousReportId: string | null,
): Promise<void> {
  if (!previousReportId) return;
  const previousReport = await findReadableReport(database, actor, previousReportId);
  if (previousReport?.status !== 'resolved') {
    throw createValidationError({
      previous_report_id: 'Only a resolved report that you sent or follow can be followed up.',
    });
  }
}

/** Runs after the insert, so the count includes the new report and a refusal rolls it back. */
export async function assertWithinDailyLimit(transaction: Transaction, actor: Profile): Promise<void> {
  const limit = LIMITS.reportsPerResidentPerDay;
  const oldestTime = (await findLatestReportTimes(transaction, actor.id, limit + 1))[limit];
  if (!oldestTime) return;
  const retryAfterSeconds = Math.ceil((Date.parse(oldestTime) + DAY_MS - Date.parse(transaction.now)) / 1000);
  if (retryAfterSeconds > 0)
    throw new ServiceError('rateLimited', 'rate_limited', DAILY_LIMIT_MESSAGE, { retryAfterSeconds });
}
