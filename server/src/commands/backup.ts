import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync, renameSync, rmSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { listCounters, listTables, type Table } from '../db/catalogue';
import { type Db, errorCode, isFileError, rowsOf, StartError } from '../db/database';
import { databaseFolder } from '../db/embedded';
import { connectTo, type Migrations, type Storage, versionOf } from '../db/open';
import { FORMAT, type Marker } from './backup-format';

const lineOf = (marker: Marker) => `${JSON.stringify(marker)}\n`;

async function* slicesOf(tx: Db, { name, columns }: Table): AsyncGenerator<string[]> {
  const values = columns.map((column) => `${column.name}::text`).join(', ');
  const atOnce = columns.some(({ type }) => type === 'bytea') ? 10 : 1000;
  await tx.execute(
    sql.raw(`declare saved no scroll cursor for select to_json(array[${values}])::text as line from ${name}`),
  );
  for (;;) {
    const rows = await rowsOf<{ line: string }>(tx, sql.raw(`fetch ${atOnce} from saved`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`);
  }
  await tx.execute(sql`close saved`);
}

async function writeSnapshot(tx: Db, version: number, file: string): Promise<number> {
  let rows = 0;
  async function* lines() {
    yield lineOf({ format: FORMAT, version });
    for (const table of await listTables(tx)) {
      yield lineOf({ table: table.name, columns: table.columns.map(({ name }) => name) });
      for await (const slice of slicesOf(tx, table)) {
        rows += slice.length;
        yield slice.join('');
      }
    }
    // Counters stand outside the snapshot and only rise, so they are past every row above.
    yield lineOf({ rows, counters: await listCounters(tx) });
  }
  await pipeline(lines, createGzip(), createWriteStream(file, { mode: 0o600, flush: true }));
  return rows;
}

/** Writes the database as it stood at one instant, at its own version, and answers the number of rows. */
export async function backup(storage: Storage, known: Migrations, file: string): Promise<number> {
  const place = storage.databaseUrl ? 'at DATABASE_URL' : `in ${storage.dataDir}`;
  const nothing = new StartError(`There is no mba-prep database ${place} to back up.`);
  if (!storage.databaseUrl && !existsSync(databaseFolder(storage.dataDir))) throw nothing;
  const database = await connectTo(storage);
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const rows = await database.transaction(async (tx) => {
      await tx.execute(sql`set transaction isolation level repeatable read, read only`);
      const version = await versionOf(tx, known);
      if (version === 0) throw nothing;
      return writeSnapshot(tx, version, draft);
    });
    renameSync(draft, file);
    return rows;
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    throw isFileError(error) ? new StartError(`${file} cannot be written (${errorCode(error)}).`) : error;
  } finally {
    await database.close();
  }
}
