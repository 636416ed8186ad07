import * as v from 'valibot';
import { GatewayError } from './gateway-error';

export interface RelayFailure {
  token: string;
  isTokenGone: boolean;
  message: string;
}

const replySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    counts: v.optional(v.number()),
    logs: v.nullable(v.array(v.object({ type: v.string(), token: v.string(), error: v.string() })), []),
  }),
);

// `BadDeviceToken` is absent on purpose: a wrong APNs environment reports it for every valid token.
const UNREGISTERED_ERROR = /unregistered|not.?registered|requested entity was not found/i;
// Any other error text may quote a URL that contains the token.
const DISPLAYABLE_ERROR = /^[a-z ]{1,60}$/i;

/** The relay masks both ends of a token with `*` by default, and logs an empty token when a whole batch fails. */
function isLoggedToken(token: string, loggedToken: string): boolean {
  if (loggedToken === '') return true;
  if (loggedToken.length !== token.length) return false;
  for (let index = 0; index < token.length; index += 1) {
    if (loggedToken[index] !== '*' && loggedToken[index] !== token[index]) return false;
  }
  return true;
}

/** Returns the failure of each of `tokens` that a gorush reply reports as undelivered. */
export function parseRelayFailures(reply: Buffer, tokens: string[]): RelayFailure[] {
  const { success, output } = v.safeParse(replySchema, reply.toString());
  if (!success) throw new GatewayError('The push relay sent a reply that could not be read.');
  if (output.counts === 0) throw new GatewayError('The push relay has iOS or Android turned off.');

  const failedEntries = output.logs.filter(({ type }) => type === 'failed-push');
  return tokens.flatMap((token) => {
    const entry = failedEntries.find((candidate) => isLoggedToken(token, candidate.token));
    if (!entry) return [];
    const reason = DISPLAYABLE_ERROR.test(entry.error) ? ` (${entry.error})` : '';
    return {
      token,
      isTokenGone: entry.token !== '' && UNREGISTERED_ERROR.test(entry.error),
      message: `The push relay could not deliver a notification${reason}.`,
    };
  });
}
