import type { Profile } from '@mba/domain/api/account';
import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import {
  type ServerOptions,
  startServer,
  type TestServer,
  type TestUser,
} from '../server/src/testing/server';
import { inCheckout } from '../server/src/testing/storage';

export { expect };
export { addQuestions, addTest, keysOf, takeTest } from '../server/src/testing/papers';

interface Fixtures {
  /** `test.use({ serverOptions: { at: '2027-03-01T19:59' } })`. By default: the starter bank, at 10:00 on that Monday. */
  serverOptions: ServerOptions;
  /** The real server on a database of this test's own. Its clock runs, and `server.clock` moves it. */
  server: TestServer;
  /** Signs a new user in on `page` (or on another) without the screens, and opens a path under /app/. */
  openApp(
    path?: string,
    options?: { on?: Page; email?: string; profile?: Partial<Profile> },
  ): Promise<TestUser>;
  /** A second phone, with storage of its own. */
  otherPage: Page;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const folders = { app: inCheckout('dist/app'), admin: inCheckout('dist/admin') };
    const server = await startServer({ bank: true, ticking: true, folders, ...serverOptions });
    await use(server);
    await server.close();
  },
  baseURL: async ({ server }, use) => use(await server.listen()),
  otherPage: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext({ baseURL });
    await use(await context.newPage());
    await context.close();
  },
  openApp: async ({ server, page }, use) =>
    use(async (path = '', { on = page, email, profile } = {}) => {
      const signedIn = await server.signIn(email, profile);
      await on.goto('/health');
      await on.evaluate(
        ({ token, user }) => {
          localStorage.setItem('mba.session', JSON.stringify({ token, userId: user.id }));
          localStorage.setItem(`mba/precious/${user.id}/user/`, JSON.stringify({ version: 1, data: user }));
        },
        { token: signedIn.token, user: signedIn.user },
      );
      await on.goto(`/app/${path}`);
      return signedIn;
    }),
});

/** Signs in through the Welcome screen. */
export async function signInByCode(page: Page, server: TestServer, email: string): Promise<void> {
  server.codes.delete(email);
  await page.getByLabel('E-mail address', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect.poll(() => server.codes.get(email)).toBeDefined();
  await page.getByLabel('Sign-in code').fill(server.codes.get(email) ?? '');
}

/** Fails on any serious or critical violation that axe finds on the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in has not reached its contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual(
    [],
  );
}

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
