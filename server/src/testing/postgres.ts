import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const output = (command: string, ...words: string[]) =>
  execFileSync(command, words, { encoding: 'utf8' }).trim();

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throw-away PostgreSQL server on loopback, with default settings, from the installation that `pg_config` names. */
export async function startPostgres() {
  const programs = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'mba-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 && {
    uid: +output('id', '-u', 'postgres'),
    gid: +output('id', '-g', 'postgres'),
  };
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...words: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...words], { cwd: folder, ...user });
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async stop() {
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Answers the address of a new, empty database on that server. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `mba_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}
