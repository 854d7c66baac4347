import { getMe } from '@mba/domain/api/account';
import { addTest, expect, press, signInByCode, takeTest, test } from './support';

test.use({ serverOptions: { bank: false } });

test('switches flipped in quick succession are all saved', async ({ page, openApp }) => {
  const user = await openApp('settings');
  const names = ['Offers', 'New question sets', 'Public profile'];
  for (const name of names) await page.getByRole('switch', { name }).click();
  await expect
    .poll(() => user.call(getMe))
    .toMatchObject({
      publicProfile: false,
      notifications: { NEW_SET: false, EXAM_UPDATE: true, OFFER: false },
    });
  await page.reload();
  for (const name of names) await expect(page.getByRole('switch', { name })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Exam updates' })).toBeChecked();
});

test('going private changes the ranking that the phone has kept', async ({ page, server, openApp }) => {
  const user = await server.signIn('ranked@example.com');
  await takeTest(server, user, (await addTest(server)).id, 6, 2);
  await server.runJobs('recompute ranking');
  await openApp('ranking', { email: 'ranked@example.com' });
  await expect(page.getByRole('button', { name: /^Rank 1, Test aspirant/ })).toBeVisible();
  await page.route('**/ranking?*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Public profile' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: /^Rank 1, Private aspirant \(you\)/ })).toBeVisible();
});

test('the profile is edited, and keeps the switches as they were', async ({ page, openApp }) => {
  const user = await openApp('settings', { profile: { publicProfile: false } });
  await press(page, /Edit profile$/);
  await page.getByLabel('Display name').fill('Ab');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('3');
  await page.getByLabel('Display name').fill('Night owl');
  await page.getByRole('checkbox', { name: 'XAT' }).click();
  await page.getByRole('radio', { name: '2028' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Night owl/ })).toContainText('CAT, XAT · 2028');
  expect(await user.call(getMe)).toMatchObject({ displayName: 'Night owl', publicProfile: false });
});

test('signing out ends the session, and the account is there on return', async ({
  page,
  server,
  openApp,
}) => {
  const user = await openApp('settings', { email: 'back@example.com' });
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(async () => (await user.send(getMe)).status).toBe(401);
  await signInByCode(page, server, 'back@example.com');
  await expect(page.getByRole('heading', { name: 'Test aspirant' })).toBeVisible();
});

test('deletion leaves nothing on the phone, and the address starts afresh', async ({
  page,
  server,
  openApp,
}) => {
  const user = await openApp('settings', { email: 'gone@example.com' });
  await press(page, 'Delete account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  expect((await user.send(getMe)).status).toBe(401);
  await signInByCode(page, server, 'gone@example.com');
  await expect(page.getByLabel('Display name')).toHaveValue('');
});
