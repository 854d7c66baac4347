import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Parts } from './xlsx-parts';

/** A smaller workbook is read sooner than a thread starts. */
export const BYTES_WORTH_A_THREAD = 256 * 1024;

/** A sheet's values by row. The reader never pauses, so a large workbook is read on another thread. */
export async function readGrid(parts: Parts, sheet: string): Promise<unknown[][]> {
  // A dynamic import, so that the bundler gives the reader a file of its own.
  const { address, readParts } = await import('./xlsx-reader.js');
  const size = Object.values(parts).reduce((sum, part) => sum + part.length, 0);
  if (size < BYTES_WORTH_A_THREAD) return readParts(parts, sheet);
  const thread = new Worker(new URL(address), { workerData: { address, parts, sheet }, execArgv: [] });
  const [grid] = await once(thread, 'message');
  return grid;
}
