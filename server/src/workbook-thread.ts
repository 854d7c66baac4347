import { parentPort, workerData } from 'node:worker_threads';
import { readParts } from './features/import/xlsx-grid';

parentPort?.postMessage(await readParts(workerData.parts, workerData.sheet));
