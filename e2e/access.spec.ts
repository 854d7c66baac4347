import type { Page } from '@playwright/test';
import { addCommunity } from './community';
import { openPalette } from './player';
import { addTest, expect, expectAccessible, press, signInByCode, test } from './support';

const EMAIL = 'reader@example.com';

async function check(page: Page, text: string) {
  await test.step(text, async () => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expectAccessible(page);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    // Without motion, axe never measures a sheet half faded in.
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('signing in has no serious violation', async ({ page, server }) => {
      await page.goto('/app/');
      await check(page, 'Send me a code');
      await page.getByLabel('E-mail address', { exact: true }).fill('other@example.com');
      await press(page, 'Send me a code');
      await check(page, 'other@example.com');
      await page.reload();
      await signInByCode(page, server, EMAIL);
      await check(page, 'Target exams');
    });

    test('the wall, inbox, ranking, store and settings have none', async ({ page, server, openApp }) => {
      const { postId, expertId } = await addCommunity(server, await server.signIn(EMAIL));
      await openApp('wall', { email: EMAIL });
      await check(page, 'Two trains');
      await press(page, /^Options for/);
      await check(page, 'Delete post');
      const screens = {
        [`wall/${postId}`]: 'the same gap',
        compose: 'Attach an image',
        'daily-four': 'Free to all today',
        messages: 'Registration closes',
        ranking: 'Private aspirant',
        [`ranking/WEEK/${expertId}`]: 'Section mix',
        store: 'Buy 3 months',
        'settings/profile': 'Target exams',
        'settings/blocked': 'Unblock',
        settings: 'Public profile',
      };
      for (const [path, text] of Object.entries(screens)) {
        await page.goto(`/app/${path}`);
        await check(page, text);
      }
      await press(page, 'Delete account');
      await check(page, 'Delete for good');
    });
  });
}

test('a question asked over a sheet has no serious violation', async ({ page, server, openApp }) => {
  await addTest(server);
  await openApp('tests');
  await page.getByRole('tab', { name: 'Topic-wise' }).click();
  await press(page, /^Trial paper/);
  await press(page, 'Start');
  await openPalette(page);
  await page.evaluate(() => history.back());
  await expect(page.locator('[aria-modal]')).toHaveCount(2);
  await expectAccessible(page);
});
