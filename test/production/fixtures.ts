import { test as baseTest } from '@playwright/test';
import { createProductionInstall } from '../support/production-install';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** The production build on an empty database, with its JavaScript heap capped. */
  install: async ({}, provide) => {
    const install = await createProductionInstall();
    await provide({
      ...install,
      serverProcess: await install.startServer({ NODE_OPTIONS: '--max-old-space-size=256' }),
    });
    await install.stop();
  },
});
