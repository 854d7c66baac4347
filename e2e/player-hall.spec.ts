import sharp from 'sharp';
import { storeImage } from '../server/src/features/images/storage';
import {
  answer,
  answerInOrder,
  button,
  expectQuestion,
  markForReview,
  nextQuestion,
  openPalette,
  option,
  timer,
} from './player';
import { test } from './player-support';
import { addQuestions, addTest, expect, expectAccessible } from './support';

test('a CAT mock is accessible, with its palette, calculator and confirmation', async ({
  page,
  context,
  sit,
}) => {
  await sit('cat-1');
  await answerInOrder(page, [0, null, 1]);
  await markForReview(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await button(page, 'Calculator').click();
    await expectAccessible(page);
    await button(page, 'Calculator').click();
    await openPalette(page);
    await button(page, 'Question 3, answered and marked, on screen').click({ trial: true });
    await expectAccessible(page);
    await button(page, 'Submit test').click();
    await button(page, 'Keep going').click({ trial: true });
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await expectAccessible(page);
    await button(page, 'Keep going').click();
  }
  await context.setOffline(true);
  await button(page, 'Submit').click();
  await button(page, 'Submit test').click();
  await expect(button(page, 'Try now')).toBeVisible();
  await expectAccessible(page);
});

test.describe('on a plain paper', () => {
  test.use({ serverOptions: { bank: false } });

  test('Back asks first, and Home resumes on the same question', async ({ page, taking }) => {
    await answerInOrder(page, [0, 2]);
    await button(page, 'Leave the test').click();
    await button(page, 'Stay in the test').click();
    await expectQuestion(page, 2);
    await button(page, 'Leave the test').click();
    await button(page, 'Leave').click();
    const resume = page.getByRole('button', { name: /Trial paper.*left.*Resume/ }).first();
    await expect(resume).toBeVisible();
    await page.reload();
    await resume.click();
    await expectQuestion(page, 2);
    await expect(option(page, 2)).toBeChecked();
    await expect(timer(page)).toHaveText(/^2\d:/);

    await page.evaluate('history.back()');
    await button(page, 'Stay in the test').click();
    await expectQuestion(page, 2);
    await expect(page).toHaveURL(new RegExp(`attempts/${taking.id}$`));
    expect(await taking.score()).toBeNull();
  });

  test('the keyboard answers, marks, clears and turns', async ({ page, taking }) => {
    await expect(option(page, 0)).toBeVisible();
    for (const key of ['a', 'ArrowRight', '2', 'x', 'm', 'ArrowRight', '4', 'ArrowLeft', 'p'])
      await page.keyboard.press(key);
    for (const name of ['1, answered', '2, marked for review, on screen', '3, answered', '4, not visited'])
      await expect(button(page, `Question ${name}`)).toBeVisible();
    // Under the open palette, a key must not answer.
    await page.keyboard.press('a');
    await button(page, 'Submit test').press('Enter');
    await page
      .getByRole('dialog', { name: 'Submit the test?' })
      .getByRole('button', { name: 'Submit test' })
      .press('Enter');
    await expect.poll(taking.score).toBe(2);
  });

  test('a later question shows its image after an offline reload', async ({ page, context, server, sit }) => {
    const figure = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } });
    const { imageUrl } = await storeImage(server.core, await figure.png().toBuffer(), null);
    const questionIds = [
      ...(await addQuestions(server, 1, { pool: 'TEST' })),
      ...(await addQuestions(server, 1, { pool: 'TEST', imageUrl })),
    ];
    await sit((await addTest(server, { questionIds })).id);
    await answer(page, 0);
    await expect(page.getByText('1 answer saved')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await nextQuestion(page);
    const image = page.getByAltText('Image for this question');
    await expect(image).toHaveAttribute('src', /^data:image/);
    await expect(image).toHaveJSProperty('naturalWidth', 400);
  });
});
