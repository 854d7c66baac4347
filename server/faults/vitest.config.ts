import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/faults/*.test.ts'],
    globalSetup: 'server/src/testing/global-setup.ts',
    // Each file runs a server, a database and a crowd of its own.
    maxWorkers: 2,
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
