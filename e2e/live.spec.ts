import { addTest, expect, expectAccessible, takeTest, test } from './support';

test('Acceptance check 4: Percentile', async ({ page, otherPage, server, openApp }) => {
  const { id } = await addTest(server, { kind: 'LIVE' });
  const twenty = await takeTest(server, await openApp('settings'), id, 7, 1);
  const thirty = await takeTest(server, await openApp('settings', { on: otherPage }), id, 10);
  await takeTest(server, await server.signIn(), id, 4, 2);
  await takeTest(server, await server.signIn('tied@example.com'), id, 7, 1);
  await page.goto(`/app/attempts/${twenty.id}/result`);
  await otherPage.goto(`/app/attempts/${thirty.id}/result`);
  await expect(page.getByLabel('Percentile: Pending. Ready by 11:35 IST')).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'Review solutions' })).toBeDisabled();

  // The test closes, and the server publishes it. Neither page is refreshed.
  server.clock.set('2027-03-01T11:01');
  await expect(page.getByLabel('Percentile: 50.00. Rank 2 of 4')).toBeVisible({ timeout: 15_000 });
  await expect(otherPage.getByLabel('Percentile: 100.00. Rank 1 of 4')).toBeVisible();
  await expect(page.getByText('1 below you, 1 tied, 4 takers')).toBeVisible();
  await expectAccessible(page);

  await openApp('', { email: 'tied@example.com' });
  await page.getByRole('button', { name: 'Your live result is ready. Score 20 · 50.00 percentile' }).click();
  await expect(page.getByLabel('Percentile: 50.00. Rank 2 of 4')).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Acceptance check 5: Live window', async ({ page, server, openApp }) => {
    server.clock.set('2027-03-01T21:00');
    await openApp('tests');
    await page.getByRole('button', { name: /^Daily live test, 1 Mar, Closed/ }).click();
    await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();
    await expect(page.getByText('The next live test opens tomorrow at 20:00 IST.')).toBeVisible();
    await expectAccessible(page);
  });

  test('Start turns on by itself at 20:00', async ({ page, server, openApp }) => {
    await openApp('tests');
    await expect(page.getByTestId('live-status')).toContainText('Opens today at 20:00 IST');
    server.clock.set('2027-03-01T19:59:54');
    await page.getByTestId('live-status').click();
    const start = page.getByRole('button', { name: 'Start', exact: true });
    await expect(start).toBeDisabled();
    await expect(start).toBeEnabled({ timeout: 15_000 });
  });
});
