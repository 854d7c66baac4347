import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../core/settings';
import { freePort } from './postgres';
import { inCheckout } from './storage';

/** The built command, as `node` arguments. */
export const COMMAND = inCheckout('dist/cli.js');

/** Runs a Node program with only these settings, keeping what it prints. */
export function runNode(words: string[], environment: Environment) {
  const child = spawn(process.execPath, words, { env: { PATH: process.env.PATH, ...environment } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return { child, ended, output: () => output };
}

/** A server in a process of its own, on loopback, once it answers /health. */
export async function spawnServer(environment: Environment, words = [COMMAND, 'serve', '--local']) {
  const port = environment.PORT ?? String(await freePort());
  const origin = `http://127.0.0.1:${port}`;
  const { child, ended, output } = runNode(words, { ...environment, PORT: port, HOST: '127.0.0.1' });
  const giveUpAt = performance.now() + 120_000;
  while (
    !(await fetch(`${origin}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || performance.now() > giveUpAt) {
      child.kill('SIGKILL');
      throw new Error(`The server did not start: ${output()}`);
    }
    await sleep(50);
  }
  return {
    origin,
    port,
    pid: child.pid as number,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
