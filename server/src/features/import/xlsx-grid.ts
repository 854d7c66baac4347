import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import type { Parts } from './xlsx-parts';

/** A smaller workbook is read sooner than a thread starts. */
export const BYTES_WORTH_A_THREAD = 256 * 1024;

/** The parts are packed again, so that the reader sees only what was measured. */
export const readParts = (parts: Parts, sheet: string): Promise<unknown[][]> =>
  readSheet(Buffer.from(zipSync(parts, { level: 0 })), sheet, { trim: false });

/** A sheet's values by row. The reader never pauses, so a large workbook is read on another thread. */
export async function readGrid(parts: Parts, sheet: string, threadFile?: string): Promise<unknown[][]> {
  const size = Object.values(parts).reduce((sum, part) => sum + part.length, 0);
  if (!threadFile || size < BYTES_WORTH_A_THREAD) return readParts(parts, sheet);
  const [grid] = await once(new Worker(threadFile, { workerData: { parts, sheet } }), 'message');
  return grid;
}
