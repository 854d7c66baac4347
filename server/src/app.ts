import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { systemClock } from './core/clock';
import type { Core } from './core/core';
import { codeSender } from './core/mail';
import type { Settings } from './core/settings';
import { Signals } from './core/signals';
import { openDatabase } from './db/open';
import { FEATURES } from './features';
import { loadStarterBank } from './features/bank/starter-bank';
import { httpServer } from './http/server';

/** Where the files that ship with the server are. What is left out is not loaded or served. */
export interface Folders {
  migrations: string;
  content?: string;
  app?: string;
  admin?: string;
}

export interface App {
  core: Core;
  http: FastifyInstance;
  /** Answers the requests under way, then lets go of the database. */
  close(): Promise<void>;
}

/** The whole server, not yet listening and with its jobs not yet started. */
export async function createApp(
  settings: Settings,
  folders: Folders,
  outside: Partial<Pick<Core, 'now' | 'sendCode' | 'log'>> = {},
): Promise<App> {
  const database = await openDatabase(settings, folders.migrations);
  const {
    log = pino({ level: settings.logLevel }),
    now = systemClock,
    sendCode = codeSender(settings),
  } = outside;
  const core: Core = {
    ...database,
    settings,
    log,
    now,
    sendCode,
    signals: new Signals(database.channel, log),
  };
  try {
    await core.signals.listen();
    if (folders.content) await loadStarterBank(core, folders.content);
    for (const feature of FEATURES) await feature.prepare?.(core);
    const routes = FEATURES.flatMap((feature) => feature.routes);
    const http = await httpServer(core, routes, folders);
    return {
      core,
      http,
      async close() {
        await http.close();
        await core.signals.flush();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
