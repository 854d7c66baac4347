import { hash, randomBytes } from 'node:crypto';

// Short, because a sheet names each question three times. The letter keeps an id from ever being a number.
export const newId = (letter: string): string => letter + randomBytes(9).toString('base64url');

/** The same id in every database, which says nothing of its source. */
export const stableId = (letter: string, source: string): string =>
  letter + hash('sha256', source, 'base64url').slice(0, 12);
