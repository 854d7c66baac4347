import { defineConfig } from 'vitest/config';

// Generous, since the embedded database is slow to start on a busy machine. No test measures time.
const PATIENCE = { testTimeout: 120_000, hookTimeout: 120_000 };

const project = (name: string, include: string, more = {}) => ({
  test: { name, include: [include], ...PATIENCE, ...more },
});

export default defineConfig({
  test: {
    projects: [
      project('domain', 'domain/src/**/*.test.ts'),
      project('content', 'content/{src,quant,dilr}/**/*.test.ts'),
      project('console', 'console/src/**/*.test.{ts,tsx}'),
      project('server', 'server/src/**/*.test.ts', { globalSetup: 'server/src/testing/global-setup.ts' }),
    ],
  },
});
