import { LIMITS } from '@fingerpost/domain/limits';
import { deleteExpiredRateLimits, deleteUnusedPictures } from '../../db/queries/cleanup';
import { deleteIdleSessions } from '../../db/queries/sessions';
import { deleteExpiredSignInCodes } from '../../db/queries/sign-in-codes';
import type { ServiceContext } from '../context';

export function deleteExpiredData({ database }: ServiceContext): Promise<void> {
  return database.runTransaction(null, async (transaction) => {
    await deleteUnusedPictures(transaction);
    await deleteExpiredSignInCodes(transaction);
    await deleteIdleSessions(transaction, LIMITS.sessionIdleDays);
    await deleteExpiredRateLimits(transaction);
  });
}
