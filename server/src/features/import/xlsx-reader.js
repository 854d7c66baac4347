// @ts-check
// JavaScript, because Node loads a thread's file itself, with no compiler, when the server runs from source.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import { zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

/** Where this module is: in the source, or as a chunk of the bundle. */
export const address = import.meta.url;

/**
 * The parts are packed again, so that the reader sees only what was measured.
 * @param {import('./xlsx-parts').Parts} parts
 * @param {string} sheet
 * @returns {Promise<unknown[][]>}
 */
export const readParts = (parts, sheet) =>
  readSheet(Buffer.from(zipSync(parts, { level: 0 })), sheet, { trim: false });

if (workerData?.address === address)
  parentPort?.postMessage(await readParts(workerData.parts, workerData.sheet));
