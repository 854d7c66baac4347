import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { systemClock } from './core/clock';
import type { Core } from './core/core';
import { codeSender } from './core/mail';
import type { Settings } from './core/settings';
import { Signals } from './core/signals';
import { startThread } from './core/thread';
import { openDatabase } from './db/open';
import { FEATURES } from './features';
import { loadStarterBank } from './features/bank/starter-bank';
import { httpServer } from './http/server';

/** Where the files that ship with the server are. What is left out is not loaded or served. */
export interface Folders {
  migrations: string;
  /** The modules that other threads run. Without them the main thread does the work. */
  commitThread?: string;
  workbookThread?: string;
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
    crowd: { queued: 0, arrivals: 0 },
    commitThread: null,
    workbookThread: folders.workbookThread,
  };
  const letGo = async () => {
    await core.commitThread?.close();
    await database.close();
  };
  try {
    await core.signals.listen();
    if (settings.databaseUrl && folders.commitThread)
      core.commitThread = await startThread(folders.commitThread, settings.databaseUrl, core.signals);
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
        await letGo();
      },
    };
  } catch (error) {
    await letGo();
    throw error;
  }
}
