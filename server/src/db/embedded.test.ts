import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { housekeeping } from '../core/housekeeping';
import { emptyDataDir } from '../testing/storage';
import { rowsOf } from './database';
import { openEmbedded } from './embedded';

const dataDir = await emptyDataDir();
const database = await openEmbedded(dataDir);
const { db } = database;
await db.execute(sql`create table notes (id integer, body text)`);
afterAll(async () => {
  await database.close();
  fs.rmSync(dataDir, { recursive: true });
});

it('flushes the log to the disk before a commit returns', async () => {
  const flushed = [];
  const real = fs.fsyncSync;
  const spy = vi
    .spyOn(fs, 'fsyncSync')
    .mockImplementation((descriptor) => (flushed.push(fs.fstatSync(descriptor).ino), real(descriptor)));
  await db.execute(sql`insert into notes values (0, 'kept')`);
  spy.mockRestore();
  const log = join(dataDir, 'database/pg_wal');
  expect(fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino)).toContain(flushed.at(-1));
});

it('refuses a folder that is in use', async () => {
  await expect(openEmbedded(dataDir)).rejects.toThrow(
    `The data folder ${dataDir} is in use by another mba-prep`,
  );
});

it('still refuses it once somebody has deleted the lock file', async () => {
  fs.rmSync(join(dataDir, 'in-use'));
  await expect(openEmbedded(dataDir)).rejects.toThrow('is in use by another mba-prep');
});

it('keeps a busy table from growing, and checkpoints, in its scheduled upkeep', async () => {
  const read = async () =>
    (
      await rowsOf(
        db,
        sql`select pg_relation_size('notes') as size, checkpoint_lsn::text as checkpoint from pg_control_checkpoint()`,
      )
    )[0];
  await db.execute(sql`insert into notes select n, repeat('x', 500) from generate_series(1, 2000) n`);
  const before = await read();
  for (let round = 0; round < 6; round++) {
    await db.execute(sql`update notes set id = id + 1`);
    await housekeeping.jobs.find(({ name }) => name === 'database upkeep').run(database);
  }
  const after = await read();
  expect(after.size).toBeLessThan(2.5 * before.size);
  expect(after.checkpoint).not.toBe(before.checkpoint);
});
