import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';

/** Runs a command line with the project's programs on its path, and ends this script if it fails. */
export async function run(command: string, { env, ...options }: SpawnOptions = {}): Promise<void> {
  const PATH = `${resolve('node_modules/.bin')}${delimiter}${process.env.PATH}`;
  const child = spawn(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PATH, EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
  const [status] = await once(child, 'exit');
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}

/** Becomes the built `mba-prep` command, so that signals and the exit code are its own. */
export async function becomeCommand(...words: string[]): Promise<void> {
  process.argv.splice(2, Infinity, ...words);
  await import(new URL('../dist/cli.js', import.meta.url).href);
}
