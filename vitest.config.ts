import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/test/**/*.test.ts', 'test/**/*.test.ts'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    // Neither UTC nor the village's zone, so that a dependence on the process's zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
    // No test mocks a module, and sharing workers saves importing the server for each file.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
