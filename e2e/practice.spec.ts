import { getNotebook, listBookmarks } from '@mba/domain/api/practice';
import { listTopicStats } from '@mba/domain/api/tracker';
import { DAY } from '@mba/domain/india-time';
import { colours } from '@mba/domain/look';
import sharp from 'sharp';
import { storeImage } from '../server/src/features/images/storage';
import { addPractice, practise, topicOf } from '../server/src/testing/practice';
import { addTest, expect, expectAccessible, signInByCode, takeTest, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const option = (page, index) =>
  page.getByRole('radiogroup', { name: 'Options' }).getByRole('radio').nth(index);
const rgb = (hex) => `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

test('Acceptance check 1: Onboarding', async ({ page, server }) => {
  await page.goto('/');
  await signInByCode(page, server, 'new@example.com');
  await page.getByLabel('Display name').fill('New aspirant');
  for (const name of ['CAT', 'XAT']) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Start preparing').click();
  await expect(button(page, /^Quant/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(page.getByText('No attempts yet — start a topic test')).toBeVisible();
  const { user } = await server.signIn('new@example.com', null);
  expect(user).toMatchObject({ displayName: 'New aspirant', targetExams: ['CAT', 'XAT'] });
});

test('Acceptance check 2: Practice feedback', async ({ page, openApp }) => {
  await openApp();
  await button(page, /^Quant/).click();
  const sent = page.waitForResponse(/topics\/work\/questions/);
  await button(page, /^Time and work, 0\/\d+ done/).click();
  const [question] = (await (await sent).json()).items;
  const wrong = option(page, (question.correctIndex + 1) % 4);
  await wrong.click();
  await expect(wrong).toHaveCSS('border-top-color', rgb(colours.light.wrong));
  await expect(page.getByRole('heading', { name: 'Explanation' })).toBeVisible();
  await expect(page.getByText(/^Your time \d+s/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, /^Time and work, 1\/\d+ done, 0% accuracy, weak/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Continue Time and work/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(button(page, /^Time and work, weak, 0\/1/).getByText('0/1')).toBeVisible();
  await expectAccessible(page);
});

test('30 answers given offline, across a restart, are each counted once', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const { topicId } = await addPractice(server, 45);
  const user = await openApp(`topics/${topicId}`);
  await expect(option(page, 0)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => JSON.stringify(localStorage).match(/Stem of/g)?.length === 45);
  await context.setOffline(true);

  for (let count = 1; count <= 30; count++) {
    await option(page, count % 3 === 0 ? 1 : 0).click();
    await button(page, count % 10 === 0 ? 'Finish' : 'Next').click();
    if (count === 10) await button(page, 'Keep going').click();
    if (count !== 20) continue;
    await expect(page.getByText('20 answers saved on this phone').last()).toBeVisible();
    await page.reload();
  }
  await expect(page.getByRole('heading', { name: '6 of 10 right' })).toBeVisible();
  await page.goto('/app/practice');
  await expect(page.getByText('30 answers saved on this phone')).toBeVisible();
  await expect(button(page, /^Continue .* 30\/45 done/)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText(/saved on this phone/)).toBeHidden();
  await expect.poll(() => topicOf(user, topicId)).toMatchObject({ done: 30, attempted: 30, correct: 20 });
  await page.reload();
  await expect(button(page, /^Continue .* 30\/45 done/)).toBeVisible();
  expect((await user.call(listTopicStats)).items).toMatchObject([{ attempted: 30 }]);
});

test('a mistake is bookmarked, and comes back in the notebook the next day', async ({
  page,
  server,
  openApp,
}) => {
  const { topicId, ids } = await addPractice(server, 2);
  const user = await openApp(`topics/${topicId}`);
  await option(page, 1).click();
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await expect
    .poll(async () => (await user.call(listBookmarks)).items)
    .toMatchObject([{ lastCorrect: false }]);
  await page.goto('/app/bookmarks');
  await button(page, `Stem of ${ids[0]}`).click();
  await expect(button(page, 'Remove bookmark')).toBeVisible();

  server.clock.advance(DAY);
  await page.goto('/app/practice');
  await button(page, /Mistake notebook.*1 due/).click();
  await option(page, 0).click();
  await expect.poll(() => user.call(getNotebook)).toMatchObject({ due: 0, waiting: 1 });
  await button(page, 'Finish').click();
  await expect(button(page, /None due today/)).toBeVisible();
});

test('the Tracker follows answers and attempts made on another phone', async ({ page, server, openApp }) => {
  const { ids } = await addPractice(server, 1);
  const user = await openApp('tracker');
  await expect(page.getByText('No attempts yet')).toBeVisible();
  await practise(user, ids[0], 0);
  await expect(page.getByText('1/1', { exact: true })).toBeVisible({ timeout: 5000 });
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(page.getByText('No live tests yet')).toBeVisible();
  await takeTest(server, user, (await addTest(server, { kind: 'LIVE' })).id, 0, 2);
  await expect(page.getByText('Score −2 · percentile pending')).toBeVisible({ timeout: 5000 });
  await expectAccessible(page);
});

test("a later question's image shows offline after a restart", async ({ page, context, server, openApp }) => {
  const png = await sharp({ create: { width: 120, height: 80, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { imageUrl } = await storeImage(server.core, png, null);
  const { topicId } = await addPractice(server, 1);
  await addPractice(server, 1, { topicId, imageUrl });
  const fetched = page.waitForResponse(`**${imageUrl}`);
  await openApp(`topics/${topicId}`);
  await fetched;
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('practice-images'));
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Next').click();
  await expect(page.getByAltText('Image for this question')).toHaveAttribute('src', /^data:image/);
});

test('answers stay answered when a topic is read again before they have been sent', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const { topicId, ids } = await addPractice(server, 6);
  const user = await openApp(`topics/${topicId}`);
  await expect(option(page, 0)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  for (let count = 0; count < 4; count++) {
    await option(page, 0).click();
    await button(page, 'Next').click();
  }
  await page.reload();
  await expect(page.getByText(`Stem of ${ids[4]}`)).toBeVisible();

  // The signal comes back at a station, and goes again.
  await context.setOffline(false);
  await expect.poll(() => topicOf(user, topicId)).toMatchObject({ done: 4 });
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('practice-answer'));
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(`Stem of ${ids[4]}`)).toBeVisible();
});
