import { afterAll, onTestFinished, vi } from 'vitest';
import type { Environment } from '../src/core/settings';
import { freePort, startPostgres } from '../src/testing/postgres';
import { type ServerProcess, spawnServer } from '../src/testing/process';
import { startServer } from '../src/testing/server';

export const ENGINES = ['embedded', 'postgresql'] as const;

export async function postgresForSuite() {
  const postgres = await startPostgres();
  afterAll(() => postgres.stop());
  return postgres;
}

/** The built command, ended with the test at the latest. */
export async function spawnForTest(...given: Parameters<typeof spawnServer>): Promise<ServerProcess> {
  const server = await spawnServer(...given);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/**
 * A fresh database on the real clock. `inside` is the app in this process, with no jobs running, to fill and
 * inspect it; `launch` hands it to the built command, always on the same port, and `inside.restart` takes it back.
 */
export async function setStage(engine: (typeof ENGINES)[number], postgres: { url: string }) {
  vi.stubEnv('TEST_DATABASE_URL', engine === 'postgresql' ? postgres.url : '');
  const inside = await startServer();
  onTestFinished(() => inside.close());
  inside.clock.set(Date.now());
  const PORT = String(await freePort());
  return {
    inside,
    origin: `http://127.0.0.1:${PORT}`,
    async launch(environment: Environment = {}, words?: string[]) {
      await inside.stop();
      return spawnForTest(
        { ...inside.storage, PORT, ADMIN_EMAILS: 'admin@example.com', ...environment },
        words,
      );
    },
  };
}
export type Stage = Awaited<ReturnType<typeof setStage>>;
