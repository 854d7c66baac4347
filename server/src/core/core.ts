import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Clock } from './clock';
import type { SendCode } from './mail';
import type { Settings } from './settings';
import type { Signals } from './signals';

/** What every service is given. */
export interface Core extends Database {
  settings: Settings;
  now: Clock;
  log: Logger;
  signals: Signals;
  sendCode: SendCode;
}

/** State that one running server keeps, such as a cache or a queue, made on first use. */
export function perServer<State>(make: (core: Core) => State): (core: Core) => State {
  const made = new WeakMap<Core, State>();
  return (core) => {
    if (!made.has(core)) made.set(core, make(core));
    return made.get(core) as State;
  };
}
