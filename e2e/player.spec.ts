import { signOut } from '@mba/domain/api/account';
import { getTest } from '@mba/domain/api/tests';
import { MINUTE } from '@mba/domain/india-time';
import { answer, answerInOrder, expectQuestion, nextQuestion, option, submitTest, timer } from './player';
import { EMAIL, test } from './player-support';
import { expect, signInByCode } from './support';

const WILL_SUBMIT = 'Saved, will submit when online';

test.use({ serverOptions: { bank: false } });

test('Acceptance check 6: Auto-submit', async ({ page, server, taking }) => {
  await answerInOrder(page, [0]);
  await expect(page.getByText('1 answer saved')).toBeVisible();
  server.clock.advance(29.5 * MINUTE);
  await answer(page, 1);
  await expect(timer(page)).toHaveText(/^00:/);
  await expect(page).toHaveURL(/\/result$/, { timeout: 40_000 });
  await expect.poll(taking.score).toBe(-1);
});

test('Acceptance check 7: Offline submit', async ({ page, context, server, taking }) => {
  await expectQuestion(page, 1);
  await context.setOffline(true);
  await answerInOrder(page, [0, 0, 1]);
  await submitTest(page);
  await expect(page.getByText(WILL_SUBMIT).filter({ visible: true })).toBeVisible();
  expect(await taking.score()).toBeNull();
  server.clock.advance(33 * MINUTE);
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /Review/ }).first()).toBeVisible();
  expect(await taking.score()).toBe(5);
});

test('an offline reload resumes in place, and too late only saved answers count', async ({
  page,
  context,
  server,
  taking,
}) => {
  await answerInOrder(page, [0]);
  await expect(page.getByText('1 answer saved')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await nextQuestion(page);
  await answer(page, 0);
  await page.reload();
  await expectQuestion(page, 2);
  await expect(option(page, 0)).toBeChecked();
  await expect(timer(page)).toHaveText(/^2[89]:/);
  await submitTest(page);
  server.clock.advance(36 * MINUTE);
  await context.setOffline(false);
  await expect(page.getByText('Submission window ended.').filter({ visible: true }).first()).toBeVisible();
  expect(await taking.score()).toBe(3);
});

test('a server restart and an expired session in mid-test lose nothing', async ({ page, server, taking }) => {
  await expectQuestion(page, 1);
  await server.stop();
  await answerInOrder(page, [0, 0]);
  await expect(page.getByText('Offline · 2 to send')).toBeVisible();
  await server.restart();
  await expect(page.getByText('All 2 answers saved')).toBeVisible();

  const playerUrl = page.url();
  await page.route('**/answers', (route) => route.abort());
  await nextQuestion(page);
  await answer(page, 0);
  await taking.user.call(signOut);
  await page.unroute('**/answers');
  await signInByCode(page, server, EMAIL);
  await expect(page.getByLabel('Sign-in code')).toBeHidden();
  await page.goto(playerUrl);
  await expect(page.getByText('All 3 answers saved')).toBeVisible();
  await submitTest(page);
  await expect.poll(taking.score).toBe(9);
});

test('the reply to a submit is lost, and the retry is counted once', async ({ page, taking }) => {
  let submits = 0;
  await page.route('**/submit', async (route) => {
    const response = await route.fetch();
    await (++submits === 1 ? route.abort() : route.fulfill({ response }));
  });
  await answerInOrder(page, [0, 1]);
  await submitTest(page);
  await expect(page.getByRole('button', { name: /Review/ }).first()).toBeVisible();
  expect(submits).toBe(2);
  const { attempts } = await taking.user.call(getTest, { params: { id: taking.testId } });
  expect(attempts).toMatchObject([{ number: 1, score: 2 }]);
});

test('once submitted on one phone, a second can change nothing', async ({
  page,
  otherPage,
  openApp,
  taking,
}) => {
  await answerInOrder(page, [0]);
  await expect(page.getByText('1 answer saved')).toBeVisible();
  await openApp(`attempts/${taking.id}`, { on: otherPage, email: EMAIL });
  await expect(option(otherPage, 0)).toBeChecked();
  await otherPage.context().setOffline(true);
  await answer(otherPage, 1);
  await submitTest(page);
  await expect.poll(taking.score).toBe(3);
  await otherPage.context().setOffline(false);
  await expect(
    otherPage
      .getByText('This test has been submitted, so its answers cannot change.')
      .filter({ visible: true }),
  ).toBeVisible();
  await expect(otherPage).toHaveURL(/\/result$/);
  expect(await taking.score()).toBe(3);
});
