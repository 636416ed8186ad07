import type { ConnectionName, ConnectionState } from '@fingerpost/domain/records/connections';
import { updateConnectionState } from '../db/queries/connection-states';
import { GatewayError } from '../gateways/gateway-error';
import type { ServiceContext } from './context';

/** Runs a gateway call and records its outcome for the Connections screen. */
export async function trackConnection<Result>(
  { database, clock, logger }: ServiceContext,
  name: ConnectionName,
  callGateway: () => Promise<Result>,
): Promise<Result> {
  // A failure to record must not turn a delivered message into a retry.
  const recordState = (values: Partial<ConnectionState>) =>
    database
      .runTransaction(null, (transaction) => updateConnectionState(transaction, name, values))
      .catch((error: unknown) =>
        logger.warn({ err: error, connection: name }, 'Connection state not recorded'),
      );

  try {
    const result = await callGateway();
    await recordState({ last_success_at: clock.getTime().toISOString() });
    return result;
  } catch (error) {
    if (error instanceof GatewayError) {
      logger.warn({ connection: name }, error.message);
      await recordState({ last_error_at: clock.getTime().toISOString(), last_error: error.message });
    }
    throw error;
  }
}
