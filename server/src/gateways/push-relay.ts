import { GatewayError } from './gateway-error';
import { fetchReplyBody } from './http-client';
import { PushBatchError, type PushGateway } from './push';
import { parseRelayFailures, type RelayFailure } from './push-relay-reply';

// Apple and Google reject a payload over 4 KB.
const MAX_MESSAGE_LENGTH = 400;

function truncateMessage(message: string): string {
  const characters = [...message];
  return characters.length > MAX_MESSAGE_LENGTH
    ? `${characters.slice(0, MAX_MESSAGE_LENGTH).join('')}…`
    : message;
}

/** Sends pushes through a gorush relay. `url` is its base URL, with or without `/api/push`. */
export function createPushRelayGateway(
  url: string,
  appIdentifier: string | undefined,
  timeoutMs?: number,
): PushGateway {
  const endpoint = url.replace(/(\/api\/push)?\/?$/, '/api/push');
  // `topic` is the bundle identifier on iOS, but on Android it would address a broadcast.
  const platforms = [
    { prefix: 'ios:', fields: { platform: 1, topic: appIdentifier } },
    { prefix: 'android:', fields: { platform: 2 } },
  ];

  async function postNotification(tokens: string[], fields: object): Promise<RelayFailure[]> {
    if (tokens.length === 0) return [];
    try {
      const reply = await fetchReplyBody(endpoint, {
        systemName: 'The push relay',
        timeoutMs,
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications: [{ tokens, ...fields }] }),
      });
      return parseRelayFailures(reply, tokens);
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      return tokens.map((token) => ({ token, isTokenGone: false, message: error.message }));
    }
  }

  const sendBatch: PushGateway['sendBatch'] = async (tokens, title, body, path) => {
    // expo-notifications reads a remote notification's data from the `body` key, and on iOS from no other.
    const content = { title, message: truncateMessage(body), sound: 'default', data: { body: { path } } };
    // One request for each platform, since the relay drops a disabled platform without naming it.
    const failuresByPlatform = await Promise.all(
      platforms.map(async ({ prefix, fields }) => {
        const deviceTokens = tokens
          .filter((token) => token.startsWith(prefix))
          .map((token) => token.slice(prefix.length));
        const failures = await postNotification(deviceTokens, { ...fields, ...content });
        return failures.map((failure) => ({ ...failure, token: prefix + failure.token }));
      }),
    );
    const failures = failuresByPlatform.flat();
    const transientFailures = failures.filter(({ isTokenGone }) => !isTokenGone);
    const unregisteredTokens = failures.filter(({ isTokenGone }) => isTokenGone).map(({ token }) => token);
    const unroutableTokens = tokens.filter(
      (token) => !platforms.some(({ prefix }) => token.startsWith(prefix)),
    );
    const result = {
      goneTokens: [...unregisteredTokens, ...unroutableTokens],
      failedTokens: transientFailures.map(({ token }) => token),
    };
    if (transientFailures[0]) throw new PushBatchError(transientFailures[0].message, result);
    return result;
  };

  return {
    sendBatch,
    async send(token, title, body, path) {
      const { goneTokens } = await sendBatch([token], title, body, path);
      return { isTokenGone: goneTokens.length > 0 };
    },
  };
}
