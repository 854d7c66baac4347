import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { type Profile, updateMe } from '@mba/domain/api/account';
import { parseIndianTime } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { createApp, type Folders } from '../app';
import { startScheduler } from '../core/scheduler';
import { refreshViewer } from '../core/sessions';
import { type Environment, readSettings } from '../core/settings';
import { users } from '../db/schema/account';
import { FEATURES } from '../features';
import { signInAs } from '../features/account/users';
import { clientOf } from './client';
import { freshStorage, inCheckout } from './storage';

export interface ServerOptions {
  /** Loads the starter bank. Without it the database is empty. */
  bank?: boolean;
  /** Indian time, "2027-03-01T10:00". */
  at?: string;
  /** The clock runs and the jobs run by themselves. Otherwise a test moves the one and calls `runJobs`. */
  ticking?: boolean;
  /** False for plain `serve`. */
  local?: boolean;
  environment?: Environment;
  folders?: Partial<Folders>;
}

const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);

function movableClock(at: string, ticking: boolean) {
  const flow = () => (ticking ? Date.now() : 0);
  let offset = parseIndianTime(at) - flow();
  return {
    now: () => flow() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
    /** Epoch milliseconds, or Indian time such as "2027-03-01T20:00". */
    set: (time: number | string) =>
      void (offset = (typeof time === 'string' ? parseIndianTime(time) : time) - flow()),
  };
}

/** The real app on a fresh database. Only the clock and the mail are stand-ins. */
export async function startServer(options: ServerOptions = {}) {
  const { bank = false, at = '2027-03-01T10:00', ticking = false, local = true } = options;
  const storage = await freshStorage();
  const environment = {
    ADMIN_EMAILS: 'admin@example.com',
    LOG_LEVEL: 'error',
    ...storage.environment,
    ...options.environment,
  };
  const settings = readSettings(environment, local);
  const folders = {
    migrations: inCheckout('server/src/db/migrations'),
    commitThread: inCheckout('server/src/testing/commit-thread.js'),
    workbookThread: inCheckout('server/src/testing/workbook-thread.js'),
    content: bank ? inCheckout('content') : undefined,
    ...options.folders,
  };
  const clock = movableClock(at, ticking);
  const codes = new Map<string, string>();
  const sendCode = settings.smtpUrl
    ? undefined
    : async (email: string, code: string) => void codes.set(email, code);
  const open = async () => {
    const app = await createApp(settings, folders, { now: clock.now, sendCode });
    return { ...app, stopJobs: ticking ? startScheduler(app.core, JOBS) : undefined };
  };
  let app: Awaited<ReturnType<typeof open>> | null = await open();
  let port: number | undefined;
  const running = () => {
    if (!app) throw new Error('The server is stopped.');
    return app;
  };

  /** Answers the origin, which stays the same across restarts. */
  async function listen(): Promise<string> {
    const { http } = running();
    if (!http.server.listening) await http.listen({ host: '127.0.0.1', port: port ?? 0 });
    port = (http.server.address() as AddressInfo).port;
    return `http://127.0.0.1:${port}`;
  }

  async function stop(): Promise<void> {
    const stopping = app;
    app = null;
    await stopping?.stopJobs?.();
    stopping?.http.server.closeAllConnections();
    await stopping?.close();
  }

  /** A signed-in user with a profile, or with none when `profile` is null. */
  async function signIn(email = `${randomUUID()}@example.com`, profile: Partial<Profile> | null = {}) {
    const { token, user } = await signInAs(running().core, email);
    const client = clientOf(() => running().http, token);
    const body: Profile = {
      displayName: 'Test aspirant',
      targetExams: ['CAT'],
      targetYear: 2027,
      ...profile,
    };
    return { ...client, id: user.id, token, user: profile ? await client.call(updateMe, { body }) : user };
  }

  return {
    get core() {
      return running().core;
    },
    get http() {
      return running().http;
    },
    clock,
    /** The settings that name this database, for a process of its own to open after `stop`. */
    storage: storage.environment,
    /** The last sign-in code sent to each address. */
    codes,
    nobody: clientOf(() => running().http),
    signIn,
    signInAdmin: () => signIn('admin@example.com', { displayName: 'Test admin' }),
    /** Sets a role or a pass directly. */
    async changeUser(userId: string, change: Partial<typeof users.$inferInsert>) {
      await running().core.db.update(users).set(change).where(eq(users.id, userId));
      await refreshViewer(running().core, userId);
    },
    /** Runs the named jobs, or all of them, whether or not their slot has come. */
    async runJobs(...names: string[]) {
      const chosen = JOBS.filter(({ name }) =>
        names.length > 0 ? names.includes(name) : name !== 'database upkeep',
      );
      for (const job of chosen) await job.run(running().core);
    },
    listen,
    stop,
    /** Stops the server if it runs, and starts it on the same database and port. */
    async restart() {
      await stop();
      app = await open();
      if (port) await listen();
    },
    async close() {
      await stop();
      storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;
