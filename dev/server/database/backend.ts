import { type ApplicationOptions, startApplication } from '@fingerpost/server/application';
import { MIGRATIONS } from '@fingerpost/server/db/migrations/index';
import { seedSampleVillage } from '../sample/seed';

export async function startDatabaseBackend(options: ApplicationOptions) {
  const application = await startApplication(options);
  await application.startJobs();
  const { context } = application;
  const { dataSource } = context.database.manager;

  return {
    ...application,
    async resetVillage() {
      for (let remainingCount = MIGRATIONS.length; remainingCount > 0; remainingCount -= 1)
        await dataSource.undoLastMigration();
      await dataSource.runMigrations();
      await seedSampleVillage(context);
    },
  };
}

/** Seeds only a database without staff, so that changes survive a restart. */
export async function startSeededDatabaseBackend(options: ApplicationOptions) {
  const backend = await startDatabaseBackend(options);
  const isSeeded = await backend.context.database.manager.existsBy('profiles', { role: 'staff' });
  if (!isSeeded) await seedSampleVillage(backend.context);
  return backend;
}
