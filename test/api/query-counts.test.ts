import { seedSampleVillage } from '@fingerpost/dev/sample/seed';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../../server/test/support/test-server';
import { generateVillage } from '../bench/generate-village';
import { prepareCall, ROUTE_CASES, sendCall } from '../support/route-cases';

const server = await setUpTestServer({ gateways: { catalogue: { search: async () => [] } } });
const { database } = server.context;

function invalidatePublicCache() {
  return database.runTransaction(null, ({ manager }) =>
    manager.query(`SELECT pg_notify('table_changed', tablename) FROM pg_tables WHERE schemaname = 'public'`),
  );
}

async function countQueriesByRoute(logQuery, batchSize) {
  const counts = {};
  for (const routeCase of ROUTE_CASES) {
    const { caller, input } = await prepareCall(server, routeCase, batchSize);
    await invalidatePublicCache();
    logQuery.mockClear();
    await sendCall(caller, routeCase.route, input).ok(({ status }) => status < 300);
    counts[routeCase.name] = logQuery.mock.calls.length;
  }
  return counts;
}

test(
  'every route makes as many queries in a large village as in a small one',
  { timeout: 180_000 },
  async () => {
    const logQuery = vi.spyOn(database.manager.dataSource.logger, 'logQuery');
    onTestFinished(() => logQuery.mockRestore());
    await seedSampleVillage(server.context);
    await server.runSql('UPDATE profiles SET ground_alerts = true');
    const smallCounts = await countQueriesByRoute(logQuery, 1);

    await generateVillage(server, { businessCount: 300, reportCount: 300, subscriberCount: 600 }, 1);

    expect(await countQueriesByRoute(logQuery, 8)).toEqual(smallCounts);
  },
);
