import { listQuestions } from '@mba/domain/api/admin-bank';
import sharp from 'sharp';
import { sessions } from '../server/src/db/schema/account';
import { button, confirm, DESKTOP, enterCode, field, openConsole } from './console-support';
import { addQuestions, expect, test } from './support';

test.use({ ...DESKTOP, serverOptions: { bank: false } });

const preview = (page) => page.getByRole('region', { name: 'Preview' });

async function writeQuestion(page, stem: string, options = ['1', '2', '3', '4']) {
  await field(page, 'Question').fill(stem);
  for (const [index, letter] of [...'ABCD'].entries())
    await field(page, `Option ${letter}`).fill(options[index]);
  await field(page, 'B is correct').check();
}

test('an aspirant cannot sign in to the console', async ({ page, server }) => {
  await page.goto('/admin');
  await enterCode(page, server, 'aspirant@example.com');
  await expect(page.getByRole('alert')).toContainText('is not an admin');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('a question is written with a preview and an image, corrected, found and archived', async ({
  page,
  server,
}) => {
  await addQuestions(server, 1);
  await openConsole(page, server, 'questions/new');
  await button(page, 'Save question').click();
  await expect(page.getByText('Choose a topic.')).toBeVisible();
  await expect(page.getByText('Mark the correct option.')).toBeVisible();
  await field(page, 'Topic').selectOption('Quant test topic');
  await writeQuestion(page, 'Halve $\\frac{4}{$ <b>now</b>', ['1', '2', '3', '3']);
  await expect(page.getByText('Two options are identical.')).toBeVisible();
  await field(page, 'Option A').fill('0');
  await field(page, 'Option C').fill('1');
  await expect(page.getByText('Two options are identical.')).toBeHidden();
  await field(page, 'Question').fill('Halve $\\nosuch{4}$');
  await expect(preview(page).getByText(/^Question: /)).toBeVisible();
  await field(page, 'Question').fill('Halve $\\sqrt{16}$ <b>now</b>');
  await expect(preview(page).locator('.katex')).toBeVisible();
  await expect(preview(page).getByText('<b>now</b>')).toBeVisible();
  const buffer = await sharp({ create: { width: 80, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await page.getByLabel('Add an image').setInputFiles({ name: 'figure.png', mimeType: 'image/png', buffer });
  await expect(preview(page).locator('img')).toBeVisible();
  await button(page, 'Save question').click();

  await expect(page.getByRole('heading', { name: 'Edit question' })).toBeVisible();
  await field(page, 'Explanation').fill('Half of four.');
  await field(page, 'Difficulty').selectOption('Hard');
  await button(page, 'Save question').click();
  await expect(page.getByText('Hard', { exact: true }).first()).toBeVisible();
  const { items } = await (await server.signInAdmin()).call(listQuestions, { query: { search: 'halve' } });
  expect(items).toMatchObject([
    {
      correctIndex: 1,
      difficulty: 3,
      explanation: 'Half of four.',
      imageUrl: expect.stringMatching(/^\/images/),
    },
  ]);

  await confirm(page, 'Archive');
  await page.getByRole('navigation').getByRole('link', { name: 'Questions' }).click();
  await field(page, 'Search').fill('halve');
  await expect(page.getByText('No question matches')).toBeVisible();
  await field(page, 'Show').selectOption('Archived');
  await expect(page.getByRole('link', { name: /^Halve/ })).toBeVisible();
});

test('a set is written and gains a question', async ({ page, server }) => {
  await addQuestions(server, 1, { section: 'DILR' });
  await openConsole(page, server, 'sets/new');
  await field(page, 'Topic').selectOption('DI & LR test topic');
  await field(page, 'Passage').fill('Five friends sit in a row.');
  await button(page, 'Save set').click();
  await page.getByRole('link', { name: 'Add a question' }).click();
  await expect(preview(page).getByText('Five friends sit in a row.')).toBeVisible();
  await writeQuestion(page, 'Who sits last?');
  await button(page, 'Save question').click();
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Who sits last?']);
});

test('a half-written question outlives an ended session, a lost server and a stray click', async ({
  page,
  server,
}) => {
  await addQuestions(server, 1);
  await openConsole(page, server, 'questions/new');
  await field(page, 'Topic').selectOption('Quant test topic');
  await writeQuestion(page, 'Half written');
  await page.getByRole('link', { name: 'Overview' }).click();
  await button(page, 'Cancel').click();

  await server.core.db.delete(sessions);
  await server.stop();
  await button(page, 'Save question').click();
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await server.restart();
  await button(page, 'Save question').click();
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  await page.keyboard.press('Escape');
  await enterCode(page, server);
  await button(page, 'Save question').click();
  await expect(page.getByRole('heading', { name: 'Edit question' })).toBeVisible();
  await expect(field(page, 'Question')).toHaveValue('Half written');
});

test('a long list is paged', async ({ page, server }) => {
  await addQuestions(server, 101);
  await openConsole(page, server, 'questions');
  await expect(page.locator('tbody tr')).toHaveCount(100);
  await button(page, 'Next').click();
  await expect(page.locator('tbody tr')).toHaveCount(1);
  await button(page, 'Previous').click();
  await expect(page.locator('tbody tr')).toHaveCount(100);
});
