import { getMe } from '@mba/domain/api/account';
import { expectQuestion } from './player';
import { addTest, expect, press, test } from './support';

test.use({ serverOptions: { bank: false } });

test('Acceptance check 8: Paywall', async ({ page, server, openApp }) => {
  const { id } = await addTest(server, { title: 'Premium mock', kind: 'GRAND', exam: 'CAT', premium: true });
  await openApp('tests');
  await page.getByRole('tab', { name: 'Grand' }).click();
  await press(page, /^Premium mock.*Locked/);
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();

  await press(page, 'Buy 3 months');
  await expect(page).toHaveURL(new RegExp(`tests/${id}$`));
  await press(page, 'Back');
  await press(page, /^Premium mock(?!.*Locked)/);
  await press(page, 'Start');
  await expectQuestion(page, 1);
});

test('a receipt waits for the server, through a restart, and restoring adds no time', async ({
  page,
  openApp,
}) => {
  const user = await openApp('store');
  const waiting = page.getByText(/^Purchase saved/);
  const pass = page.getByText('Your pass runs until 1 Mar 2028', { exact: true });
  await page.route('**/purchases/verify', (route) => route.abort());
  await page.getByRole('radio', { name: /^12 months/ }).click();
  await press(page, 'Buy 12 months');
  await expect(waiting).toBeVisible();
  await page.reload();
  await expect(waiting).toBeVisible();
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeDisabled();
  expect((await user.call(getMe)).premiumUntil).toBeNull();

  await page.unroute('**/purchases/verify');
  await expect(pass).toBeVisible({ timeout: 60_000 });
  await expect(waiting).toBeHidden();
  const { premiumUntil } = await user.call(getMe);
  const restored = page.waitForResponse('**/purchases/verify');
  await press(page, 'Restore purchases');
  expect((await (await restored).json()).user).toMatchObject({ premiumUntil });
});
