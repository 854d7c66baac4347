import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Database, rowsOf, StartError } from './database';
import { openEmbedded } from './embedded';
import { openPostgresql } from './postgresql';

/**
 * Applies drizzle-kit's migrations. Drizzle's own runner takes no lock, so processes that start together
 * would collide, and it accepts a database that a newer release has changed.
 */
const migrate = (database: Database, migrationsFolder: string) =>
  database.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('mba-prep migrations'))`);
    await tx.execute(sql`create table if not exists migrations (version integer primary key)`);
    const applied = await rowsOf(tx, sql`select version from migrations`);
    const known = readMigrationFiles({ migrationsFolder });
    if (applied.length > known.length) {
      throw new StartError('This database was written by a newer release of mba-prep; upgrade to open it.');
    }
    for (const [index, migration] of known.entries()) {
      if (index < applied.length) continue;
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into migrations values (${index + 1})`);
    }
  });

export async function openDatabase(
  { databaseUrl, dataDir }: { databaseUrl?: string; dataDir: string },
  migrationsFolder: string,
): Promise<Database> {
  const database = await (databaseUrl ? openPostgresql(databaseUrl) : openEmbedded(dataDir));
  try {
    await migrate(database, migrationsFolder);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
