import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from './parts';
import { becomeCommand } from './run';
import { DEMO_EMAIL } from './simulation/cohort';
import { simulateHistory } from './simulation/history';

await build();

const dataDir = mkdtempSync(join(tmpdir(), 'mba-prep-demo-'));
const leave = () => process.exit(1);
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
process.on('SIGHUP', leave).on('SIGINT', leave).on('SIGTERM', leave);

// Simulated people must never reach a real database, and the demo's sign-in code belongs in the terminal.
Object.assign(process.env, { DATA_DIR: dataDir, DATABASE_URL: '', SMTP_URL: '' });

console.error('Simulating two weeks of aspirants in a throw-away folder…');
await simulateHistory(process.env, { migrations: 'dist/migrations', content: 'dist/content' });
console.error(
  `Sign in as ${DEMO_EMAIL} to see an account with a history. A live test is open for the next hour.`,
);

// From here the server stops itself cleanly on these.
process.off('SIGINT', leave).off('SIGTERM', leave);
await becomeCommand('serve', '--local');
