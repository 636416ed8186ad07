import { Client } from 'pg';
import type { Logger } from '../logger';

const HEARTBEAT_INTERVAL_MS = 1_000;
const QUERY_TIMEOUT_MS = 3_000;

interface ChangeListener {
  isConnected(): boolean;
  /** Resolves once the notifications of all transactions committed so far have been handled. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

/** Calls `onChange` with each changed table's name, or with null when notifications may have been missed. */
export async function startChangeListener(
  url: string,
  logger: Logger,
  onChange: (tableName: string | null) => void,
): Promise<ChangeListener> {
  let activeClient: Client | null = null;
  let pendingOperation = Promise.resolve();
  let heartbeat: NodeJS.Timeout | undefined;
  let isStopped = false;

  function discardClient(client: Client, error: unknown): void {
    void client.end();
    if (client !== activeClient) return;
    logger.warn({ err: error }, 'Change listener disconnected');
    activeClient = null;
    onChange(null);
  }

  async function connectClient(): Promise<void> {
    const client = new Client({
      connectionString: url,
      application_name: 'fingerpost_listener',
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => discardClient(client, error));
    client.on('notification', ({ payload }) => onChange(payload ?? null));
    try {
      await client.connect();
      await client.query('LISTEN table_changed');
      activeClient = client;
    } catch (error) {
      discardClient(client, error);
    }
  }

  // PostgreSQL delivers pending notifications before it completes a query, even an empty one.
  async function pingClient(): Promise<void> {
    const client = activeClient;
    await client?.query('').catch((error: unknown) => discardClient(client, error));
  }

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    pendingOperation = pendingOperation.then(operation);
    return pendingOperation;
  }

  async function maintainConnection(): Promise<void> {
    await enqueueOperation(activeClient ? pingClient : connectClient);
    if (!isStopped) heartbeat = setTimeout(maintainConnection, HEARTBEAT_INTERVAL_MS);
  }

  await maintainConnection();
  return {
    isConnected: () => activeClient !== null,
    flush: () => (activeClient ? enqueueOperation(pingClient) : Promise.resolve()),
    async stop() {
      isStopped = true;
      clearTimeout(heartbeat);
      await enqueueOperation(async () => activeClient?.end());
    },
  };
}
