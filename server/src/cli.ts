import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import type { Folders } from './app';
import { backup } from './commands/backup';
import { restore } from './commands/restore';
import { serve } from './commands/serve';
import { readSettings } from './core/settings';
import { driverError, errorCode, isOutage, StartError } from './db/database';
import { readMigrations } from './db/open';

const USAGE = `Usage: mba-prep serve [--local] | backup FILE | restore FILE

  serve           run the API, the web app and the admin console
  serve --local   try the product: loopback only, sign-in codes in the terminal, sandbox purchases
  backup FILE     write the whole database, images included, to one file
  restore FILE    fill an empty database from that file

Settings: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, ADMIN_EMAILS.`;

const beside = (name: string) => fileURLToPath(new URL(name, import.meta.url));
const folders: Folders = {
  migrations: beside('migrations'),
  commitThread: beside('commit-thread.js'),
  workbookThread: beside('workbook-thread.js'),
  content: beside('content'),
  app: beside('app'),
  admin: beside('admin'),
};

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { local: { type: 'boolean', default: false }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const settings = readSettings(process.env, values.local);
  if (positionals.join(' ') === 'serve') return serve(settings, folders);
  const [command, file, ...rest] = positionals;
  if (!file || rest.length > 0) throw new StartError(USAGE);
  const known = readMigrations(folders.migrations);
  if (command === 'backup') console.log(`Saved ${await backup(settings, known, file)} rows to ${file}.`);
  else if (command === 'restore')
    console.log(`Restored ${await restore(settings, known, file)} rows from ${file}.`);
  else throw new StartError(USAGE);
}

/** One sentence for what an operator can put right; the error itself for a fault of ours. */
function explain(error: unknown): unknown {
  if (error instanceof StartError) return error.message;
  if (errorCode(error).startsWith('ERR_PARSE_ARGS')) return USAGE;
  const cause = driverError(error);
  const fromDatabase = cause instanceof Error && ('severity' in cause || isOutage(cause));
  return fromDatabase ? `The database refused the work: ${cause.message}.` : cause;
}

try {
  await run();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
