import { LIMITS } from '@fingerpost/domain/limits';
import type { Credentials } from '@fingerpost/domain/records/account';
import type { SignInCodeRow } from '../../db/entities/account';
import type { Transaction } from '../../db/executor';
import {
  deleteSignInCodes,
  incrementWrongGuessCounts,
  lockUnexpiredSignInCodes,
} from '../../db/queries/sign-in-codes';
import { ServiceError } from '../../errors';
import type { ServiceContext } from '../context';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { computeHash } from '../secrets';
import { startSession } from './sessions';
import { computeCodeHash } from './sign-in-request';

const WRONG_GUESS_LIMIT: RateLimit = {
  name: 'wrong_guess',
  maxCount: LIMITS.wrongGuessesPerAddressPerDay,
  windowSeconds: 86_400,
  message: `After ${LIMITS.wrongGuessesPerAddressPerDay} wrong codes in a day, codes stop working for an address. Use the link in the email instead.`,
};

export function createWrongCodeError(): ServiceError {
  const message =
    'That code is wrong or no longer works. Check it, use the link in the email, or ask for a new one.';
  return new ServiceError('unauthenticated', 'invalid_code', message, { fields: { code: message } });
}

export function createExpiredLinkError(): ServiceError {
  return new ServiceError(
    'unauthenticated',
    'invalid_link',
    'That link has expired or was already used. Ask for a new one.',
  );
}

async function redeemSignInCode(transaction: Transaction, row: SignInCodeRow): Promise<Credentials> {
  await deleteSignInCodes(transaction, { id: row.id });
  return startSession(transaction, row.email);
}

export async function signInWithCode(
  context: ServiceContext,
  email: string,
  code: string,
): Promise<Credentials> {
  // Counted before the comparison, so that concurrent guesses cannot exceed the limit.
  const refundGuess = await consumeRateLimit(context, WRONG_GUESS_LIMIT, email);
  const credentials = await context.database.runTransaction(null, async (transaction) => {
    const rows = await lockUnexpiredSignInCodes(transaction, { email });
    const match = rows.find(
      (row) =>
        row.wrong_guess_count < LIMITS.wrongGuessesPerCode && row.code_hash === computeCodeHash(row.id, code),
    );
    if (match) return redeemSignInCode(transaction, match);
    await incrementWrongGuessCounts(
      transaction,
      rows.map((row) => row.id),
    );
    return null;
  });
  if (!credentials) throw createWrongCodeError();
  await refundGuess();
  return credentials;
}

export function signInWithLink({ database }: ServiceContext, linkToken: string): Promise<Credentials> {
  return database.runTransaction(null, async (transaction) => {
    const [row] = await lockUnexpiredSignInCodes(transaction, { link_hash: computeHash(linkToken) });
    if (!row) throw createExpiredLinkError();
    return redeemSignInCode(transaction, row);
  });
}
