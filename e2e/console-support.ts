import type { Page } from '@playwright/test';
import type { TestServer } from '../server/src/testing/server';
import { expect } from './support';

export const DESKTOP = { viewport: { width: 1360, height: 860 }, hasTouch: false };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, select, textarea'));

/** Fills in the sign-in form that is on screen. */
export async function enterCode(page: Page, server: TestServer, email = 'admin@example.com'): Promise<void> {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Six-digit code')).toBeVisible();
  await field(page, 'Six-digit code').fill(server.codes.get(email) ?? '');
  await button(page, 'Sign in').click();
}

export async function openConsole(page: Page, server: TestServer, path = ''): Promise<void> {
  await page.goto(`/admin/${path}`);
  await enterCode(page, server);
  await expect(page.getByRole('banner')).toBeVisible();
}

/** Presses a button, and then the one of the same name in the dialog that it opens. */
export async function confirm(page: Page, name: string): Promise<void> {
  await button(page, name).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
