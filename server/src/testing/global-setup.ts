import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres';
import { freshStorage } from './storage';

/** `--mode postgresql` runs the API tests on a throw-away PostgreSQL server. */
export default async function setUp({ vitest }: TestProject) {
  (await freshStorage('')).remove();
  // Vite's config has the flag; Vitest's own mode is always "test".
  if (vitest.vite.config.mode !== 'postgresql') return;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
