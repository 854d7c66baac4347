import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import type { Folders } from './app';
import { serve } from './commands/serve';
import { readSettings } from './core/settings';
import { driverError, errorCode, StartError } from './db/database';

const USAGE = `Usage: mba-prep serve [--local]

  serve           run the API, the web app and the admin console
  serve --local   try the product: loopback only, sign-in codes in the terminal, sandbox purchases

Settings: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, ADMIN_EMAILS.`;

const beside = (name: string) => fileURLToPath(new URL(name, import.meta.url));
const folders: Folders = {
  migrations: beside('migrations'),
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
  throw new StartError(USAGE);
}

try {
  await run();
} catch (error) {
  if (errorCode(error).startsWith('ERR_PARSE_ARGS')) console.error(USAGE);
  else console.error(error instanceof StartError ? error.message : driverError(error));
  process.exitCode = 1;
}
