import { type ClientBase, TypeOverrides, types } from 'pg';
import { DataSource } from 'typeorm';
import type { Logger } from '../logger';
import { ENTITIES } from './entities';
import { MIGRATIONS } from './migrations';

/** Makes raw queries return the same date, timestamp and count types as the domain's records. */
function createTypeParsers(): TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parseTimestamp: (text: string) => Date = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

export function connectDataSource(url: string, logger: Logger): Promise<DataSource> {
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  return new DataSource({
    type: 'postgres',
    url,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    installExtensions: false,
    applicationName: 'fingerpost',
    poolSize: 10,
    connectTimeoutMS: 10_000,
    poolErrorHandler: logConnectionError,
    extra: {
      types: createTypeParsers(),
      keepAlive: true,
      // A checked-out client has no pool listener, and an unhandled `error` event ends the process.
      onConnect: (client: ClientBase) => client.on('error', logConnectionError),
    },
  }).initialize();
}
