import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Database, type Db, rowsOf, StartError } from './database';
import { openEmbedded } from './embedded';
import { openPostgresql } from './postgresql';

export interface Storage {
  databaseUrl?: string;
  dataDir: string;
}

/** Each migration's statements. A database's version is the number of them that it has had. */
export type Migrations = string[][];

export const readMigrations = (migrationsFolder: string): Migrations =>
  readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql);

/** Until the transaction ends, no other process changes the schema. */
export const lockSchema = (tx: Db) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('mba-prep migrations'))`);

/** 0 for a database that mba-prep has never used. Refuses one that a newer release has changed. */
export async function versionOf(tx: Db, known: Migrations): Promise<number> {
  const tables = await rowsOf(
    tx,
    sql`select from pg_tables where schemaname = current_schema() and tablename = 'migrations'`,
  );
  const applied = tables.length > 0 ? await rowsOf(tx, sql`select version from migrations`) : [];
  if (applied.length > known.length)
    throw new StartError('This database was written by a newer release of mba-prep; upgrade to open it.');
  return applied.length;
}

/**
 * Applies drizzle-kit's migrations. Drizzle's own runner takes no lock, so processes that start together
 * would collide, and it accepts a database that a newer release has changed.
 */
export async function migrate(tx: Db, known: Migrations): Promise<void> {
  await lockSchema(tx);
  const version = await versionOf(tx, known);
  if (version === 0)
    await tx.execute(sql`create table if not exists migrations (version integer primary key)`);
  for (const [index, statements] of known.entries()) {
    if (index < version) continue;
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations values (${index + 1})`);
  }
}

/** The database as it is, with no migration. */
export const connectTo = ({ databaseUrl, dataDir }: Storage): Promise<Database> =>
  databaseUrl ? openPostgresql(databaseUrl) : openEmbedded(dataDir);

export async function openDatabase(storage: Storage, migrationsFolder: string): Promise<Database> {
  const database = await connectTo(storage);
  try {
    await database.transaction((tx) => migrate(tx, readMigrations(migrationsFolder)));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
