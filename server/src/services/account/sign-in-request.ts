import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '@fingerpost/domain/limits';
import type { CodeRequest } from '@fingerpost/domain/routes/auth';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { deleteSignInCodes, insertSignInCode } from '../../db/queries/sign-in-codes';
import { createValidationError, ServiceError } from '../../errors';
import { GatewayError } from '../../gateways/gateway-error';
import type { MessageContent } from '../../job-payloads';
import type { ServiceContext } from '../context';
import { sendMail } from '../messages/delivery';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { computeHash, generateToken } from '../secrets';

const { signInLifetimeMinutes, signInEmailsPerAddress, signInEmailsPerNetworkAddress } = LIMITS;

const ADDRESS_LIMIT: RateLimit = {
  name: 'sign_in_address',
  maxCount: signInEmailsPerAddress,
  windowSeconds: 600,
  message: `We can send ${signInEmailsPerAddress} sign-in emails to an address in 10 minutes. Use one that has arrived, or try again shortly.`,
};

const NETWORK_LIMIT: RateLimit = {
  name: 'sign_in_network',
  maxCount: signInEmailsPerNetworkAddress,
  windowSeconds: 600,
  message: `We can send ${signInEmailsPerNetworkAddress} sign-in emails for one network in 10 minutes. Try again shortly.`,
};

export function generateSignInSecrets() {
  return { code: String(randomInt(1_000_000)).padStart(6, '0'), linkToken: generateToken() };
}

export function computeCodeHash(codeId: string, code: string): string {
  return computeHash(`${codeId}:${code}`);
}

export function buildSignInMessage(
  villageName: string,
  code: string,
  linkToken: string,
  returnPath?: string,
): MessageContent {
  const query = new URLSearchParams({ token: linkToken, ...(returnPath && { next: returnPath }) });
  return {
    subject: `${code} is your ${villageName} sign-in code`,
    paragraphs: [
      `Enter ${code} in the app, or use the link below. Either works once, for ${signInLifetimeMinutes} minutes.`,
      'If you did not ask to sign in, you can ignore this email.',
    ],
    path: `/sign-in/link?${query}`,
    linkLabel: 'Sign in',
  };
}

async function sendSignInEmail(context: ServiceContext, { email, return_path }: CodeRequest): Promise<void> {
  const { database, settings } = context;
  const id = randomUUID();
  const { code, linkToken } = generateSignInSecrets();
  await database.runTransaction(null, (transaction) =>
    insertSignInCode(transaction, {
      id,
      email,
      code_hash: computeCodeHash(id, code),
      link_hash: computeHash(linkToken),
      wrong_guess_count: 0,
      expires_at: new Date(Date.parse(transaction.now) + signInLifetimeMinutes * MINUTE_MS).toISOString(),
    }),
  );
  try {
    // Sent directly, not queued, so that the reply can report a failure.
    await sendMail(context, email, buildSignInMessage(settings.VILLAGE_NAME, code, linkToken, return_path));
  } catch (error) {
    await database.runTransaction(null, (transaction) => deleteSignInCodes(transaction, { id }));
    if (!(error instanceof GatewayError)) throw error;
    throw error.isPermanent
      ? createValidationError({ email: 'We could not send an email to that address. Check its spelling.' })
      : new ServiceError(
          'unavailable',
          'mail_unavailable',
          'We could not send the email just now. Please try again in a few minutes.',
        );
  }
}

export async function requestSignInCode(
  context: ServiceContext,
  request: CodeRequest,
  networkAddress: string,
): Promise<void> {
  const refunds = [await consumeRateLimit(context, NETWORK_LIMIT, networkAddress)];
  try {
    refunds.push(await consumeRateLimit(context, ADDRESS_LIMIT, request.email));
    await sendSignInEmail(context, request);
  } catch (error) {
    await Promise.all(refunds.map((refundUse) => refundUse()));
    throw error;
  }
}
