import { findBrowser } from '../e2e/browser';
import { build } from './parts';
import { run } from './run';

const browser = findBrowser();
await (browser ? build() : build('server'));
await run('vitest run');
await run('jest', { cwd: 'mobile' });

if (browser) {
  await run('playwright test');
} else {
  const rule = '!'.repeat(78);
  console.error(`\n${rule}\nTHE BROWSER TESTS WERE SKIPPED: no Chrome or Chromium was found.`);
  console.error(`Install one, or set CHROME_PATH to it.\n${rule}`);
  if (process.env.CI) process.exit(1);
}
