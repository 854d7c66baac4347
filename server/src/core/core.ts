import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Crowd } from './batch';
import type { Clock } from './clock';
import type { SendCode } from './mail';
import type { Settings } from './settings';
import type { Signals } from './signals';
import type { Thread } from './thread';

/** The database, and word of changes to it. */
export interface Store extends Database {
  signals: Signals;
}

/** What every service is given. */
export interface Core extends Store {
  settings: Settings;
  now: Clock;
  log: Logger;
  sendCode: SendCode;
  crowd: Crowd;
  /** Marks and commits answer sheets. Null on the embedded engine, which only one thread can open. */
  commitThread: Thread | null;
  /** The module that reads a large workbook on a thread of its own. */
  workbookThread?: string;
}

/** State that one running server keeps, such as a cache or a queue, made on first use. */
export function perServer<State, Host extends Store = Core>(
  make: (core: Host) => State,
): (core: Host) => State {
  const made = new WeakMap<Host, State>();
  return (core) => {
    if (!made.has(core)) made.set(core, make(core));
    return made.get(core) as State;
  };
}
