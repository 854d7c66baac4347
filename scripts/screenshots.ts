// Takes the README's pictures from the demo's simulated history.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { listTests } from '@mba/domain/api/tests';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { PHONE } from '../e2e/browser';
import { answer, nextQuestion } from '../e2e/player';
import { type App, createApp } from '../server/src/app';
import { readSettings } from '../server/src/core/settings';
import { signInAs } from '../server/src/features/account/users';
import { clientOf } from '../server/src/testing/client';
import { build } from './parts';
import { DEMO_EMAIL } from './simulation/cohort';
import { simulateHistory } from './simulation/history';

const FOLDER = 'docs/screenshots';
const MOST_BYTES = 150_000;

async function shoot(page: Page, name: string, awaitedText: string) {
  await page.getByText(awaitedText).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
  const picture = await sharp(await page.screenshot({ animations: 'disabled' }))
    .png({ palette: true, effort: 10 })
    .toBuffer();
  if (picture.length >= MOST_BYTES) throw new Error(`${name}.png would be over ${MOST_BYTES} bytes.`);
  writeFileSync(join(FOLDER, `${name}.png`), picture);
  console.error(`${FOLDER}/${name}.png, ${Math.round(picture.length / 1000)} KB`);
}

async function tour(page: Page, { core, http }: App) {
  const { token } = await signInAs(core, DEMO_EMAIL);
  const { items } = await clientOf(() => http, token).call(listTests, { query: { kind: 'LIVE' } });
  const [best] = items
    .flatMap(({ attempts }) => attempts)
    .sort((a, b) => (b.percentile ?? 0) - (a.percentile ?? 0));
  if (!best) throw new Error('The demo account has taken no live test.');
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

  await page.goto('/app/');
  await page.getByLabel('E-mail address', { exact: true }).fill(DEMO_EMAIL);
  await press('Send me a code');
  await page.getByLabel('Sign-in code').fill(await code);
  await page.getByTestId('live-status').waitFor();
  await shoot(page, 'practice', 'Practise by section');

  await page.goto(`/app/attempts/${best.id}/result`);
  await shoot(page, 'result', 'Where you stand');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/app/tracker');
  await page.getByRole('tab', { name: 'Live', exact: true }).click();
  await shoot(page, 'tracker', 'Day by day');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByTestId('live-status').click();
  await press('Start');
  await answer(page, 2);
  await nextQuestion(page);
  await answer(page, 1);
  await shoot(page, 'player', 'All 2 answers saved');
}

await build('app');
mkdirSync(FOLDER, { recursive: true });
const DATA_DIR = mkdtempSync(join(tmpdir(), 'mba-prep-screenshots-'));
process.on('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));
const environment = { DATA_DIR, LOG_LEVEL: 'error' };
const folders = { migrations: 'server/src/db/migrations', content: 'content', app: resolve('dist/app') };

console.error('Simulating two weeks of aspirants in a throw-away folder…');
await simulateHistory(environment, folders);
let deliver: (code: string) => void;
const code = new Promise<string>((resolve) => (deliver = resolve));
const app = await createApp(readSettings(environment, true), folders, {
  sendCode: async (_email, sent) => deliver(sent),
});
const { launchOptions, ...phone } = PHONE;
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage({
    ...phone,
    baseURL: await app.http.listen({ host: '127.0.0.1', port: 0 }),
    timezoneId: 'Asia/Kolkata',
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  await tour(page, app);
} finally {
  await browser.close();
  await app.close();
}
