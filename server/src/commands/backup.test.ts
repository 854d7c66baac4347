import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { getAttempt } from '@mba/domain/api/attempts';
import { getImage, uploadPostImage } from '@mba/domain/api/images';
import { createPost, listPosts } from '@mba/domain/api/wall';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { readSettings } from '../core/settings';
import { listCounters, listForeignKeys, listTables } from '../db/catalogue';
import { rowsOf } from '../db/database';
import { connectTo, openDatabase, readMigrations } from '../db/open';
import { clientOf } from '../testing/client';
import { addCrowd, addScoredAttempts } from '../testing/crowd';
import { addTest, takeTest } from '../testing/papers';
import { addPractice, practise } from '../testing/practice';
import { startServer } from '../testing/server';
import { freshStorage, inCheckout } from '../testing/storage';
import { backup } from './backup';
import { restore } from './restore';

const MIGRATIONS = inCheckout('server/src/db/migrations');
const known = readMigrations(MIGRATIONS);
const folder = fs.mkdtempSync(join(tmpdir(), 'mba-backup-'));
const removals = [() => fs.rmSync(folder, { recursive: true })];
afterAll(() => removals.forEach((remove) => remove()));

async function emptyStorage(...server) {
  const { environment, remove } = await freshStorage(...server);
  removals.push(remove);
  return readSettings(environment, true);
}

async function within(storage, work) {
  const database = await connectTo(storage);
  return work(database.db).finally(() => database.close());
}

/** Every row, as the driver reads it, with the counters and foreign keys. */
const contentsOf = (storage) =>
  within(storage, async (db) => {
    const tables = {};
    for (const { name } of await listTables(db)) {
      const rows = await rowsOf(db, sql.raw(`select row_to_json(t)::text as row from ${name} t`));
      tables[name] = rows.map(({ row }) => row).sort();
    }
    return { tables, counters: await listCounters(db), keys: (await listForeignKeys(db)).length };
  });

const AWKWARD = 'Tab\t, "quotes", \\u0000, a\r\nbreak, \u2028 and नमस्ते 🙂';
const source = await startServer({ bank: true });
removals.push(() => source.close());
const user = await source.signIn();
const test = await addTest(source);
await addScoredAttempts(source.core, test.id, await addCrowd(source.core, 2500));
const attempt = await takeTest(source, user, test.id, 6, 2);
await practise(user, (await addPractice(source, 1)).ids[0], 1);
const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } }).png();
const { imageUrl } = await user.call(uploadPostImage, {
  file: { name: 'a.png', content: await picture.toBuffer() },
});
const image = { params: { id: imageUrl.split('/').at(-1) } };
const imageBytes = (await user.send(getImage, image)).body;
await user.call(createPost, { body: { text: AWKWARD, imageUrl } });
await source.stop();

const original = readSettings(source.storage, true);
const file = join(folder, 'whole.gz');
await backup(original, known, file);
const contents = await contentsOf(original);

function fileOf(content) {
  const path = join(folder, 'other.gz');
  fs.writeFileSync(path, content);
  return path;
}
const edited = (edit) => fileOf(gzipSync(edit(gunzipSync(fs.readFileSync(file)).toString())));

it('writes one file that only its owner can read', () => {
  expect(fs.readdirSync(folder)).toEqual(['whole.gz']);
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);
});

it('restores every row, and the server carries on from there', async () => {
  const copy = await emptyStorage();
  await restore(copy, known, file);
  expect(await contentsOf(copy)).toEqual(contents);
  expect(contents.tables.attempts).toHaveLength(2501);

  const server = await startServer({ bank: true, environment: copy.environment });
  const again = clientOf(() => server.http, user.token);
  expect(await again.call(getAttempt, { params: { id: attempt.id } })).toEqual(attempt);
  expect((await again.send(getImage, image)).body).toEqual(imageBytes);
  await again.call(createPost, { body: { text: 'Later' } });
  const posts = (await again.call(listPosts)).items.filter(({ kind }) => kind === 'USER');
  expect(posts.map(({ text }) => text)).toEqual(['Later', AWKWARD]);
  await server.close();
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'moves data to the embedded engine, and from it to PostgreSQL',
  async () => {
    const [embedded, postgresql] = [await emptyStorage(''), await emptyStorage()];
    await restore(embedded, known, file);
    await backup(embedded, known, join(folder, 'embedded.gz'));
    await restore(postgresql, known, join(folder, 'embedded.gz'));
    expect((await contentsOf(postgresql)).tables).toEqual(contents.tables);
  },
);

it('refuses a database that holds data, and leaves it as it was', async () => {
  await expect(restore(original, known, file)).rejects.toThrow('This database already holds data');
  expect(await contentsOf(original)).toEqual(contents);
});

it('refuses a file that is missing, foreign, cut off, damaged or newer, and makes no database', async () => {
  const nowhere = { dataDir: join(folder, 'nowhere') };
  const whole = fs.readFileSync(file);
  const flipped = whole.map((byte, index) => (index === whole.length - 6 ? ~byte : byte));
  for (const content of ['', 'Notes', gzipSync(''), gzipSync('{"a":1}\n'), whole.subarray(0, -1), flipped]) {
    await expect(restore(nowhere, known, fileOf(content))).rejects.toThrow('not a whole mba-prep backup');
  }
  const endless = edited((text) => text.slice(0, text.lastIndexOf('{"rows"')));
  await expect(restore(nowhere, known, endless)).rejects.toThrow('not a whole mba-prep backup');
  await expect(restore(nowhere, known, join(folder, 'absent'))).rejects.toThrow('cannot be read (ENOENT).');
  await expect(restore(nowhere, known.slice(0, -1), file)).rejects.toThrow('made by a newer release');
  expect(fs.existsSync(nowhere.dataDir)).toBe(false);
});

it('leaves nothing behind when a restore fails late, so that the next one works', async () => {
  const copy = await emptyStorage();
  const orphaned = edited((text) =>
    text.replace(`["${user.id}","${user.user.email}"`, `["${attempt.id}",null`),
  );
  await expect(restore(copy, known, orphaned)).rejects.toMatchObject({ cause: { code: '23503' } });
  expect(await contentsOf(copy)).toEqual({ tables: {}, counters: [], keys: 0 });
  await expect(backup(copy, known, join(folder, 'empty.gz'))).rejects.toThrow(
    'There is no mba-prep database',
  );
  await restore(copy, known, file);
  expect(await contentsOf(copy)).toEqual(contents);
});

it("brings an older release's backup forward, and this release then refuses the database, untouched", async () => {
  const copy = await emptyStorage();
  const next = ['alter table posts rename text to words', 'create table later as select words from posts'];
  await restore(copy, [...known, next], file);
  expect(await within(copy, (db) => rowsOf(db, sql`select words from later`))).toEqual([{ words: AWKWARD }]);

  const before = await contentsOf(copy);
  await expect(openDatabase(copy, MIGRATIONS)).rejects.toThrow('written by a newer release');
  await expect(backup(copy, known, join(folder, 'newer.gz'))).rejects.toThrow('written by a newer release');
  expect(await contentsOf(copy)).toEqual(before);
});

it('makes no database to back up, and says when the file cannot be written', async () => {
  const dataDir = join(folder, 'nowhere');
  await expect(backup({ dataDir }, known, file)).rejects.toThrow(
    `There is no mba-prep database in ${dataDir}`,
  );
  await expect(backup(original, known, join(dataDir, 'a.gz'))).rejects.toThrow('cannot be written (ENOENT).');
  expect(fs.existsSync(dataDir)).toBe(false);
});
