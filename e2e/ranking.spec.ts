import { updateMe } from '@mba/domain/api/account';
import { addTest, expect, takeTest, test } from './support';

test('Acceptance check 11: Private ranking', async ({ server, page, openApp }) => {
  const leader = await server.signIn(undefined, { displayName: 'Top scorer' });
  await takeTest(server, leader, (await addTest(server)).id, 6, 2);
  await server.runJobs('recompute ranking');
  await openApp('ranking');
  await page.getByRole('button', { name: 'Rank 1, Top scorer, 16 points' }).click();
  await expect(page.getByRole('img', { name: 'Questions per day, They: 8' })).toBeVisible();

  await leader.call(updateMe, {
    body: { displayName: 'Top scorer', targetExams: ['CAT'], targetYear: 2027, publicProfile: false },
  });
  await page.goto('/app/ranking');
  await page.getByRole('button', { name: 'Rank 1, Private aspirant, 16 points' }).click();
  await expect(page.getByRole('heading', { name: 'This profile is private' })).toBeVisible();
  await expect(page.getByText('Top scorer')).toHaveCount(0);
  await expect(page.getByText('Questions per day')).toHaveCount(0);
});
