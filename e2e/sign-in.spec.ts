import { signOut } from '@mba/domain/api/account';
import { expect, signInByCode, test } from './support';

test.use({ serverOptions: { bank: false } });

const homeTab = (page) => page.getByRole('tab', { name: 'Tracker' });

test('a 401 returns to Welcome, and signing in again returns to Home', async ({ page, server, openApp }) => {
  const user = await openApp('', { email: 'first@example.com' });
  await expect(homeTab(page)).toBeVisible();
  await user.call(signOut);
  await expect(page.getByText('Your session ended.')).toBeVisible();
  await signInByCode(page, server, 'first@example.com');
  await expect(homeTab(page)).toBeVisible();
});

test('Welcome offers a retry while the server is away', async ({ page, server }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address', { exact: true }).fill('first@example.com');
  await server.stop();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText(/try again/i)).toBeVisible();
  await server.restart();
  await signInByCode(page, server, 'first@example.com');
  await expect(page.getByLabel('Display name')).toBeVisible();
});
