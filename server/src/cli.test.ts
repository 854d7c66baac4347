import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signInByEmail } from '@mba/domain/api/account';
import { afterAll, expect, it } from 'vitest';
import { remoteClient } from './testing/remote';
import { freePort } from './testing/postgres';
import { COMMAND, runNode, spawnServer } from './testing/process';
import { emptyDataDir } from './testing/storage';

const DATA_DIR = await emptyDataDir();
const scratch = mkdtempSync(join(tmpdir(), 'mba-command-'));
const server = await spawnServer({ DATA_DIR });
afterAll(async () => {
  await server.stop();
  for (const folder of [DATA_DIR, scratch]) rmSync(folder, { recursive: true });
});

const run = (line, environment = {}) =>
  runNode([COMMAND, ...line.split(' ')], { PORT: '0', DATA_DIR, ...environment }).ended;

it.each([
  ['a busy port', 'serve --local', { PORT: server.port }, `Port ${server.port} is in use;`],
  ['a locked folder', 'serve --local', {}, `The data folder ${DATA_DIR} is in use by another mba-prep;`],
  ['a backup of a locked folder', `backup ${scratch}/a.gz`, {}, 'is in use by another mba-prep;'],
  ['a folder that is a file', 'serve --local', { DATA_DIR: COMMAND }, 'cannot be written (EEXIST);'],
  ['missing settings', 'serve', {}, 'Set SMTP_URL (to send sign-in codes) and ADMIN_EMAILS'],
  ['a bad port', 'serve --local', { PORT: 'eighty' }, 'The setting PORT is wrong: give a number'],
  [
    'a bad mail address',
    'serve',
    { SMTP_URL: 'mail' },
    'The setting SMTP_URL is wrong: it starts with smtp://',
  ],
  ['a bad admin', 'serve --local', { ADMIN_EMAILS: 'boss' }, 'The setting ADMIN_EMAILS is wrong:'],
  [
    'an unreachable database',
    'serve --local',
    { DATABASE_URL: `postgres://app:hidden@127.0.0.1:${await freePort()}/app` },
    'The database at DATABASE_URL cannot be reached: connect ECONNREFUSED',
  ],
])('answers %s with one plain line', async (_, line, environment, words) => {
  const { code, output } = await run(line, environment);
  expect(output).toContain(words);
  expect(output).toMatch(/^.*\.\n$/);
  expect(output).not.toContain('hidden');
  expect(code).toBe(1);
});

it.each(['backup', 'serve --fast', 'copy a.gz'])('answers "%s" with its usage', async (line) => {
  expect(await run(line)).toEqual({ code: 1, output: expect.stringMatching(/^Usage: mba-prep/) });
});

it('prints a sign-in code that works', async () => {
  const { call } = remoteClient(server.origin);
  const email = 'first@example.com';
  await call(signInByEmail, { body: { email } });
  await expect.poll(server.output).toMatch(/^Sign-in code for first@example\.com: \d{6}$/m);
  const [, code] = /first@example\.com: (\d{6})/.exec(server.output());
  expect(await call(signInByEmail, { body: { email, code } })).toMatchObject({ user: { email } });
});

it('stops cleanly, then backs up and restores', async () => {
  expect((await server.stop()).code).toBe(0);
  const file = join(scratch, 'whole.gz');
  const saved = await run(`backup ${file}`);
  expect(saved).toEqual({ code: 0, output: expect.stringMatching(/^Saved \d{3,} rows to /) });
  expect(await run(`restore ${file}`, { DATA_DIR: join(scratch, 'new') })).toEqual({
    code: 0,
    output: saved.output.replace(/Saved (\d+) rows to/, 'Restored $1 rows from'),
  });
});
