import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import split from 'split2';
import type { z } from 'zod';
import { listForeignKeys, listTables, type Table } from '../db/catalogue';
import { type Db, errorCode, isFileError, StartError } from '../db/database';
import { connectTo, lockSchema, migrate, type Migrations, type Storage } from '../db/open';
import { ending, header, heading } from './backup-format';

const LONGEST_LINE = 64 * 1024 * 1024;
const CHARACTERS_IN_A_STATEMENT = 2 * 1024 * 1024;

const damaged = () =>
  new StartError('That file is not a whole mba-prep backup: it is cut off, damaged or of another kind.');

async function* linesOf(file: string): AsyncGenerator<string, undefined> {
  const lines = split({ maxLength: LONGEST_LINE });
  try {
    // The last stream is destroyed with any stream's error, so the callback has nothing to do.
    yield* pipeline(createReadStream(file), createGunzip(), lines, () => {});
  } catch (error) {
    throw isFileError(error) ? new StartError(`${file} cannot be read (${errorCode(error)}).`) : damaged();
  }
}

function read<Schema extends z.ZodType>(schema: Schema, line = ''): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw damaged();
  }
}

function insertRows(tx: Db, { name, columns }: Table, lines: string[]) {
  const names = columns.map((column) => column.name).join(', ');
  const values = columns.map(({ type }, index) => `(line->>${index})::${type}`).join(', ');
  return tx.execute(
    sql`${sql.raw(`insert into ${name} (${names}) overriding system value select ${values}`)}
        from jsonb_array_elements(${`[${lines.join()}]`}::text::jsonb) as line`,
  );
}

/** The schema is at the backup's version, so the two have the same tables and columns. */
async function fillTables(tx: Db, lines: AsyncGenerator<string, undefined>): Promise<number> {
  const next = async () => (await lines.next()).value;
  let line = await next();
  let rows = 0;
  for (const table of await listTables(tx)) {
    const given = read(heading, line);
    if (given.table !== table.name || given.columns.join() !== table.columns.map(({ name }) => name).join()) {
      throw new StartError(`The backup's table ${given.table} is not as mba-prep makes it.`);
    }
    await tx.execute(sql.raw(`truncate ${table.name}`));
    for (line = await next(); line?.startsWith('[');) {
      const slice: string[] = [];
      for (let size = 0; line?.startsWith('[') && size < CHARACTERS_IN_A_STATEMENT; line = await next()) {
        slice.push(line);
        size += line.length;
      }
      await insertRows(tx, table, slice);
      rows += slice.length;
    }
  }
  const end = read(ending, line);
  // Reading past the last line is what checks gzip's checksum.
  if (end.rows !== rows || (await next()) !== undefined) throw damaged();
  for (const { name, last } of end.counters)
    await tx.execute(sql`select setval(${name}::text::regclass, ${last}::text::bigint)`);
  return rows;
}

async function rebuild(tx: Db, known: Migrations, version: number, lines: AsyncGenerator<string, undefined>) {
  await lockSchema(tx);
  if ((await listTables(tx)).length > 0) {
    throw new StartError(
      'This database already holds data; restore into a new DATA_DIR, or an empty database at DATABASE_URL.',
    );
  }
  await migrate(tx, known.slice(0, version));
  // Set aside while the rows go in, so that tables load in any order; adding them back checks every row.
  const keys = await listForeignKeys(tx);
  for (const { table, name } of keys)
    await tx.execute(sql.raw(`alter table ${table} drop constraint ${name}`));
  const rows = await fillTables(tx, lines);
  for (const { table, name, definition } of keys)
    await tx.execute(sql.raw(`alter table ${table} add constraint ${name} ${definition}`));
  await migrate(tx, known);
  for (const { name } of await listTables(tx)) await tx.execute(sql.raw(`analyze ${name}`));
  return rows;
}

/** Reads the whole file once, so that a bad one is refused before any database is opened. */
async function versionOfWhole(file: string): Promise<number> {
  let version: number | undefined;
  let last: string | undefined;
  for await (last of linesOf(file)) version ??= read(header, last).version;
  read(ending, last);
  return version as number;
}

/** Fills an empty database in one transaction, brings it up to this release and answers the number of rows. */
export async function restore(storage: Storage, known: Migrations, file: string): Promise<number> {
  const version = await versionOfWhole(file);
  if (version > known.length)
    throw new StartError('This backup was made by a newer release of mba-prep; upgrade to restore it.');
  const database = await connectTo(storage);
  try {
    return await database.transaction(async (tx) => {
      const lines = linesOf(file);
      await lines.next();
      return rebuild(tx, known, version, lines).finally(() => lines.return(undefined));
    });
  } finally {
    await database.close();
  }
}
