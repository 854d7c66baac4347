// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- for programs that import this file
/// <reference path="./fs-native-extensions.d.ts" />
import { closeSync, openSync } from 'node:fs';
import { StartError } from './database';

/**
 * Locks a file of the data folder until the answer is called. The operating system holds the lock, so it lasts
 * through a stall of any length and ends the moment that the process does.
 */
export async function lockFile(dataDir: string, file: string): Promise<() => void> {
  // Native code, which a server on PostgreSQL never needs to load.
  const { tryLock } = await import('fs-native-extensions');
  const descriptor = openSync(file, 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new StartError(
    `The data folder ${dataDir} is in use by another mba-prep; stop that one, or set DATA_DIR to another folder.`,
  );
}
