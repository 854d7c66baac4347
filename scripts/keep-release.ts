// npm run keep-release: saves a small database and a phone's stored state as fixtures of this version.
// e2e/releases.spec.ts opens those of every version, and its assertions describe what is made here.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { startAttempt } from '@mba/domain/api/attempts';
import { uploadPostImage } from '@mba/domain/api/images';
import { sendMessage } from '@mba/domain/api/messages';
import { setBookmark } from '@mba/domain/api/practice';
import { verifyPurchase } from '@mba/domain/api/purchases';
import { createPost, createReply } from '@mba/domain/api/wall';
import { HOUR } from '@mba/domain/india-time';
import { chromium, expect } from '@playwright/test';
import { PHONE } from '../e2e/browser';
import { answer, answerInOrder, expectQuestion, nextQuestion } from '../e2e/player';
import { signInByCode } from '../e2e/support';
import { addTest, takeTest } from '../server/src/testing/papers';
import { addPractice, practise } from '../server/src/testing/practice';
import { COMMAND, runNode } from '../server/src/testing/process';
import { fileFor } from '../server/src/testing/samples';
import { startServer } from '../server/src/testing/server';
import { inCheckout } from '../server/src/testing/storage';
import { build } from './parts';

await build('server', 'app');
const folder = `e2e/fixtures/${JSON.parse(readFileSync('package.json', 'utf8')).version}`;
mkdirSync(folder, { recursive: true });

const server = await startServer({ at: '2027-03-01T09:00', folders: { app: inCheckout('dist/app') } });
const [user, rival] = [await server.signIn('kept@example.com'), await server.signIn()];
const live = await addTest(server, { kind: 'LIVE', counts: [6, 4] });
await takeTest(server, user, live.id, 6, 2);
await takeTest(server, rival, live.id, 1);
await takeTest(server, user, (await addTest(server, { kind: 'GRAND' })).id, 1, 3);
const practice = await addPractice(server, 3, { topicId: 'kept' });
await practise(user, practice.ids[0] ?? '', 1);
await user.call(setBookmark, { params: { id: practice.ids[0] ?? '' }, body: { bookmarked: true } });
const { imageUrl } = await user.call(uploadPostImage, { file: fileFor(uploadPostImage) });
const post = await user.call(createPost, { body: { text: 'A kept post', imageUrl } });
await rival.call(createReply, { params: post, body: { text: 'A kept reply' } });
await user.call(verifyPurchase, {
  body: { productId: 'premium_3m', platform: 'local', transactionId: 'kept' },
});
await (
  await server.signInAdmin()
).call(sendMessage, { body: { type: 'OFFER', title: 'A kept message', body: 'Hello' } });
server.clock.advance(HOUR);
await server.runJobs();
const running = await user.call(startAttempt, { params: await addTest(server) });

const browser = await chromium.launch(PHONE.launchOptions);
const context = await browser.newContext({ ...PHONE, baseURL: await server.listen() });
const page = await context.newPage();
await page.goto('/app/');
await signInByCode(page, server, 'kept@example.com');
await expect(page.getByRole('tab', { name: 'Tracker' })).toBeVisible({ timeout: 30_000 });
await page.route('**/practice/answers', (route) => route.abort());
await page.goto('/app/topics/kept');
await page.getByRole('radio').first().click();
await page.waitForFunction(() => JSON.stringify(localStorage).includes('practice-answer'));
await page.goto(`/app/attempts/${running.id}`);
await page.getByRole('radio').first().waitFor();
await answerInOrder(page, [0]);
await page.getByText('1 answer saved').waitFor();
await context.setOffline(true);
await nextQuestion(page);
await expectQuestion(page, 2);
await answer(page, 0);
await page.getByText('1 to send').waitFor();
writeFileSync(`${folder}/phone.json`, JSON.stringify(await context.storageState({ indexedDB: true })));
await browser.close();

await server.stop();
const { code, output } = await runNode([COMMAND, 'backup', `${folder}/backup.gz`], server.storage).ended;
if (code !== 0) throw new Error(output);
execFileSync('tar', ['-cJf', `${folder}/data.tar.xz`, '-C', server.storage.DATA_DIR ?? '', 'database']);
await server.close();
