import type { Profile } from '@fingerpost/domain/records/account';
import type { RedactedReport } from '@fingerpost/domain/records/reports';
import { isOpenStatus } from '@fingerpost/domain/rules/report-status';
import { redactReport } from '@fingerpost/domain/rules/report-views';
import { deleteFollower, insertFollower } from '../../db/queries/report-followers';
import { ServiceError } from '../../errors';
import type { ServiceContext } from '../context';
import { lockOriginalReport } from './locking';

export function followReport(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
): Promise<RedactedReport> {
  return database.runTransaction(actor, async (transaction) => {
    const report = await lockOriginalReport(transaction, id);
    if (!isOpenStatus(report.status)) {
      throw new ServiceError(
        'conflict',
        'report_closed',
        'That report has been closed. If the issue is still there, please send your own.',
      );
    }
    if (report.user_id !== actor.id) await insertFollower(transaction, report.id, actor.id);
    return redactReport(report);
  });
}

export function unfollowReport({ database }: ServiceContext, actor: Profile, id: string): Promise<void> {
  return database.runTransaction(actor, (transaction) => deleteFollower(transaction, id, actor.id));
}
