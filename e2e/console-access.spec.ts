import { getQuestion } from '@mba/domain/api/admin-bank';
import { SECTIONS } from '@mba/domain/exams';
import { DESKTOP, enterCode } from './console-support';
import { addQuestions, addTest, expect, expectAccessible, takeTest, test } from './support';

const WINDOWS = {
  'wide and light': { ...DESKTOP, colorScheme: 'light' },
  'narrow and dark': { viewport: { width: 360, height: 640 }, colorScheme: 'dark' },
} as const;

for (const [name, window] of Object.entries(WINDOWS)) {
  test.describe(name, () => {
    test.use({ ...window, serverOptions: { bank: false } });

    test('every console page is accessible and fits the window', async ({ page, server }) => {
      for (const section of SECTIONS) await addQuestions(server, 8, { section, pool: 'LIVE' });
      const [id] = await addQuestions(server, 2, { passage: 'Unbroken'.repeat(30), premium: true });
      const { setId } = await (await server.signInAdmin()).call(getQuestion, { params: { id } });
      const paper = await addTest(server, { title: 'Unbroken'.repeat(15) });
      await takeTest(server, await server.signIn(), paper.id, 6, 2);

      await page.goto('/admin/');
      await expect(page.getByRole('heading')).toBeVisible();
      await expectAccessible(page);
      await enterCode(page, server);
      await expect(page.getByRole('link', { name: 'Daily live test, 1 Mar' })).toBeVisible();
      const inMenu = await page
        .locator('nav a')
        .evaluateAll((links) => links.map((link) => link.getAttribute('href')));
      const below = [
        'questions/new',
        `questions/${id}`,
        'sets/new',
        `sets/${setId}`,
        'tests/new',
        `tests/${paper.id}`,
      ];

      for (const path of [...inMenu, ...below.map((path) => `/admin/${path}`)]) {
        await test.step(path, async () => {
          await page.goto(path);
          await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
          await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
          await expect(page.getByRole('alert')).toHaveCount(0);
          await expectAccessible(page);
          expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(window.viewport.width);
        });
      }
    });
  });
}
