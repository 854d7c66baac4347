import { answerInOrder, submitTest } from './player';
import { addTest, expect, keysOf, test } from './support';

test('Acceptance check 3: Scoring', async ({ page, server, openApp }) => {
  const { id } = await addTest(server);
  const keys = await keysOf(server, id);
  await openApp('tests');
  await page.getByRole('tab', { name: 'Topic-wise' }).click();
  await page.getByRole('button', { name: /^Trial paper/ }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await answerInOrder(page, [
    ...keys.slice(0, 6),
    ...keys.slice(6, 8).map((key) => (key + 1) % 4),
    null,
    null,
  ]);
  await submitTest(page);

  const figures = ['Score: 16 out of 30', 'Accuracy: 75%', 'Correct: 6', 'Wrong: 2', 'Skipped: 2'];
  for (const figure of figures) await expect(page.getByLabel(figure, { exact: true })).toBeVisible();

  await server.restart();
  await page.reload();
  await expect(page.getByLabel('Percentile: 100.00. Rank 1 of 1')).toBeVisible();
  await page.getByRole('button', { name: 'Review solutions' }).click();
  await expect(page.getByText(/^Explanation of/).first()).toBeVisible();
});
