import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '@fingerpost/dev/database/admin';
import { startDatabaseBackend } from '@fingerpost/dev/database/backend';
import { takeSnapshot } from '@fingerpost/dev/database/snapshot';
import { NO_FAULTS } from '@fingerpost/dev/faults';
import { seedSampleVillage } from '@fingerpost/dev/sample/seed';
import { startDevStack } from '@fingerpost/dev/stack';
import { test as baseTest, expect } from '@playwright/test';
import { createApiClients } from '../../server/test/support/api-clients';

export { expect };

export const test = baseTest.extend({
  workerStack: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      const stack = await startDevStack(startDatabaseBackend, {
        databaseUrl: database.url,
        webDirectory: fileURLToPath(new URL('../../dev/dist', import.meta.url)),
      });
      const restoreEmptyVillage = await takeSnapshot(stack.context.database);
      await provide({ stack, restoreEmptyVillage });
      await stack.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** The real server, on a database that is empty at the start of each test. Its jobs run by themselves. */
  server: async ({ workerStack: { stack, restoreEmptyVillage } }, provide) => {
    await restoreEmptyVillage();
    Object.assign(stack.faults, NO_FAULTS);
    stack.mail.length = 0;
    stack.pushes.length = 0;
    await provide({
      ...stack,
      ...createApiClients(stack.url, stack.context),
      runSql: (sql, parameters) => stack.context.database.manager.query(sql, parameters),
      seedSampleVillage: () => seedSampleVillage(stack.context),
    });
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails any test in which the page throws, breaks the content security policy or calls another host. */
  page: async ({ page, server }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'console',
      (message) => message.text().includes('Content Security Policy') && problems.push(message.text()),
    );
    page.on(
      'request',
      (request) =>
        /^http/.test(request.url()) && !request.url().startsWith(server.url) && problems.push(request.url()),
    );
    await provide(page);
    expect(problems).toEqual([]);
  },
});

/** Stores the session of a signed-in API client in the browser, for the next `page.goto`. */
export async function storeSession(page, { token, profile }) {
  await page.goto('/api/health');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [
      ['session-token', token],
      ['private:profile', JSON.stringify(profile)],
    ],
  );
}
