import { expect, test } from 'vitest';
import { ENTITIES } from '../../src/db/entities';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test.each(ENTITIES.map(({ options }) => [options.name, options.columns]))(
  'the %s entity matches its migrated table',
  async (tableName, columns) => {
    const expectedColumns = Object.entries(columns).map(([name, { type, array, nullable = false }]) => ({
      name,
      type: array ? `${type}[]` : type,
      nullable,
    }));

    const actualColumns = await server.runSql(
      `SELECT attname AS name, format_type(atttypid, NULL) AS type, NOT attnotnull AS nullable
       FROM pg_attribute WHERE attrelid = $1::regclass`,
      [tableName],
    );

    expect(actualColumns).toEqual(expect.arrayContaining(expectedColumns));
  },
);
