import { startPostgres } from './postgres';
import { freshStorage } from './storage';

/** `--mode postgresql` runs the API tests on a throw-away PostgreSQL server. */
export default async function setUp({ vitest }: { vitest: { config: { mode: string } } }) {
  (await freshStorage('')).remove();
  if (vitest.config.mode !== 'postgresql') return;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
