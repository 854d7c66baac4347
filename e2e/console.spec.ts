import { getAdminTest } from '@mba/domain/api/admin-tests';
import { startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { submitChoices } from '../server/src/testing/papers';
import { button, confirm, DESKTOP, field, openConsole } from './console-support';
import { addQuestions, addTest, expect, expectAccessible, test } from './support';

test.use({ ...DESKTOP, serverOptions: { bank: false } });

const SHEET = [
  'Question,Option A,Option B,Option C,Option D,Correct answer',
  'What is 10% of 50?,5,10,15,20,A',
  'What is 20% of 50?,5,10,15,20,C',
  'What is 30% of 50?,5,10,15,20,',
  'What is 40% of 50?,5,10,15,20,D',
].join('\r\n');
const FILE = { name: 'percentages.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) };

const menu = (page, name: string) => page.getByRole('navigation').getByRole('link', { name, exact: true });
const scoreRows = (page) => page.getByRole('table', { name: 'Scores' }).locator('tbody tr');
const idInAddress = (page) => page.url().split('/').at(-1);

test('an admin imports a sheet, schedules a test, re-keys it and sees the changed scores', async ({
  page,
  server,
}) => {
  await openConsole(page, server, 'topics');
  await button(page, 'Add a topic to Quant').click();
  await field(page, 'Name').fill('Percentages');
  await button(page, 'Save topic').click();

  await menu(page, 'Import').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download the template').click();
  expect((await download).suggestedFilename()).toMatch(/\.csv$/);
  await field(page, 'Topic').selectOption('Percentages');
  await field(page, 'Pool').selectOption('Tests');
  await page.getByLabel('Choose a file').setInputFiles(FILE);
  await expect(page.getByRole('table', { name: 'Rows left out' }).locator('td')).toHaveText(['4', /answer/i]);
  await expectAccessible(page);
  await button(page, 'Import 3 questions').click();
  await expect(page.getByText('Imported 3 questions.')).toBeVisible();
  await page.getByLabel('Choose a file').setInputFiles(FILE);
  await expect(page.getByText('This file adds nothing.')).toBeVisible();

  await menu(page, 'Tests').click();
  await page.getByRole('link', { name: 'Build a test' }).click();
  await field(page, 'Title').fill('Percentages drill');
  await button(page, 'Save draft').click();
  await expect(page.getByText('Add at least one question.')).toBeVisible();
  await button(page, 'Choose questions').click();
  for (const share of [10, 20, 40]) await field(page, `What is ${share}% of 50?`).check();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByText('Add at least one question.')).toBeHidden();
  await field(page, 'Opens (Indian time)').fill('2027-03-01T11:00');
  await field(page, 'Closes (Indian time)').fill('2027-03-01T12:00');
  await button(page, 'Save draft').click();
  await confirm(page, 'Schedule');
  await expect(page.getByText('Scheduled', { exact: true })).toBeVisible();
  const id = idInAddress(page);
  const { opensAt } = await (await server.signInAdmin()).call(getAdminTest, { params: { id } });
  expect(opensAt).toBe('2027-03-01T05:30:00.000Z');

  server.clock.set('2027-03-01T11:00');
  await submitChoices(await server.signIn(undefined, { displayName: 'Knew it' }), id, [0, 1, 3]);
  await submitChoices(await server.signIn(undefined, { displayName: 'Guessed' }), id, [0, 2, 3]);
  await page.reload();
  await expect(scoreRows(page)).toHaveText([/^1Guessed9100\.00/, /^2Knew it50\.00/]);

  await page.getByRole('link', { name: 'What is 20% of 50?' }).click();
  await button(page, 'Re-key').click();
  await expect(button(page, 'Re-key and rescore')).toBeDisabled();
  await field(page, 'B. 10').check();
  await expect(page.getByText('of 2 attempts, 1 will gain marks and 1 will lose marks')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Re-key and rescore').click();
  await expect(field(page, 'B is correct')).toBeChecked();
  await page.getByRole('link', { name: 'Open its test' }).click();
  await expect(scoreRows(page)).toHaveText([/^1Knew it9100\.00/, /^2Guessed50\.00/]);
});

test('a draft takes sets whole, keeps its section times when edited, and can be deleted', async ({
  page,
  server,
}) => {
  await addQuestions(server, 1, { pool: 'TEST', stem: 'First sum' });
  await addQuestions(server, 1, { pool: 'TEST', stem: 'Second sum' });
  await addQuestions(server, 3, { pool: 'TEST', section: 'VERBAL', passage: 'A passage', stem: 'Reading' });
  await openConsole(page, server, 'tests/new');
  await field(page, 'Title').fill('Short mock');
  await field(page, 'Kind').selectOption('Live');
  await expect(field(page, 'Opens (Indian time)')).toHaveValue('2027-03-01T20:00');
  await field(page, 'Kind').selectOption('Grand');
  await field(page, 'Opens (Indian time)').fill('2027-03-02T09:00');
  await button(page, 'Choose questions').click();
  await field(page, 'First sum').check();
  await field(page, 'Reading').first().click();
  await expect(page.getByText('4 questions chosen')).toBeVisible();
  await field(page, 'Second sum').check();
  await button(page, 'Done').click();
  await page.getByLabel('Give each section its own time').check();
  await field(page, 'Quant minutes').fill('10');
  await field(page, 'Verbal minutes').fill('25');
  await button(page, 'Group by section').click();
  await button(page, 'Save draft').click();
  await expect(page.getByText('2 Quant in 10 min')).toBeVisible();

  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(field(page, 'Opens (Indian time)')).toHaveValue('2027-03-02T09:00');
  await button(page, 'Remove question 1').click();
  await button(page, 'Move question 3 up').click();
  await button(page, 'Save draft').click();
  await expect(page.getByText(/^\d \w+ in \d+ min$/)).toHaveText(['3 Verbal in 25 min', '1 Quant in 10 min']);
  await confirm(page, 'Delete');
  await expect(page.getByText('No tests yet')).toBeVisible();
});

test('a closed test is not published while an attempt runs', async ({ page, server }) => {
  const { id } = await addTest(server, { durationMin: 120 });
  const taker = await server.signIn();
  const attempt = await taker.call(startAttempt, { params: { id } });
  server.clock.set('2027-03-01T11:30');
  await openConsole(page, server, `tests/${id}`);
  await expect(page.getByText('1 attempt is still running.')).toBeVisible();
  await confirm(page, 'Publish');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await taker.call(submitAttempt, { params: { id: attempt.id }, body: { answers: {} } });
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
});
