import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openEmbedded } from '../db/embedded';
import { createDatabase } from './postgres';

export const inCheckout = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

// Making an embedded database takes seconds, so tests copy an empty one. A reinstall clears it.
const TEMPLATE = inCheckout('node_modules/.cache/empty-database');

export async function emptyDataDir(): Promise<string> {
  if (!existsSync(TEMPLATE)) {
    mkdirSync(join(TEMPLATE, '..'), { recursive: true });
    const draft = mkdtempSync(`${TEMPLATE}-`);
    await (await openEmbedded(draft)).close();
    if (existsSync(TEMPLATE)) rmSync(draft, { recursive: true });
    else renameSync(draft, TEMPLATE);
  }
  const dataDir = mkdtempSync(join(tmpdir(), 'mba-data-'));
  cpSync(TEMPLATE, dataDir, { recursive: true });
  return dataDir;
}

/** The settings of a new, empty database: on PostgreSQL when TEST_DATABASE_URL names a server, else embedded. */
export async function freshStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const environment: { DATABASE_URL?: string; DATA_DIR?: string } = serverUrl
    ? { DATABASE_URL: await createDatabase(serverUrl) }
    : { DATA_DIR: await emptyDataDir() };
  const remove = () => environment.DATA_DIR && rmSync(environment.DATA_DIR, { recursive: true, force: true });
  return { environment, remove };
}
