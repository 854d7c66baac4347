import { DAY } from '@mba/domain/india-time';
import { colours } from '@mba/domain/look';
import type { Page } from '@playwright/test';
import { addPractice } from '../server/src/testing/practice';
import { option } from './player';
import { addTest, expect, expectAccessible, takeTest, test } from './support';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Waits for the text, so that axe sees the loaded screen and not its skeleton. */
const check = (page: Page, text: string) =>
  test.step(text, async () => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expectAccessible(page);
  });

async function checkAt(page: Page, path: string, text: string) {
  await page.goto(`/app/${path}`);
  await check(page, text);
}

// Without motion, axe never measures a sheet half faded in.
test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('practice and the Tracker have no serious violation', async ({ page, server, openApp }) => {
      const { topicId } = await addPractice(server, 2);
      await openApp('tracker');
      await check(page, 'No attempts yet');
      await press(page, 'See topic tests');
      await check(page, 'Time and work');
      await checkAt(page, 'practice/QUANT', 'Time and work');
      await checkAt(page, `topics/${topicId}`, 'Stem of');
      await option(page, 1).click();
      await press(page, 'Bookmark');
      await check(page, 'Explanation of');
      await press(page, 'Next');
      await press(page, 'Finish');
      await check(page, '0 of 1 right');
      await checkAt(page, 'bookmarks', 'Stem of');
      await checkAt(page, 'notebook', '1 question to come back');

      server.clock.advance(DAY);
      await checkAt(page, 'practice', '1 due');
      await openTab(page, 'Tracker');
      await check(page, 'Weak');
      await checkAt(page, 'notebook', 'Stem of');
    });

    test('tests, results and solutions have none', async ({ page, server, openApp }) => {
      const live = await addTest(server, { kind: 'LIVE', counts: [4, 3, 3] });
      const user = await openApp('tests');
      await check(page, 'Live now');
      await openTab(page, 'Grand');
      await check(page, 'SNAP');
      await checkAt(page, `tests/${live.id}`, 'Rules');

      await takeTest(server, await server.signIn(), live.id, 9);
      const { id } = await takeTest(server, user, live.id, 4, 2);
      await checkAt(page, `attempts/${id}/result`, 'Pending');
      server.clock.set('2027-03-01T11:01');
      await check(page, 'Where you stand');
      await press(page, 'Review solutions');
      await check(page, 'Explanation of');
      await press(page, 'All questions');
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await page.goto('/app/tracker');
      await openTab(page, 'Live');
      await check(page, 'Day by day');

      const topic = await addTest(server);
      await takeTest(server, user, topic.id, 3, 3);
      const retake = await takeTest(server, user, topic.id, 6);
      await checkAt(page, `attempts/${retake.id}/result`, 'Not ranked');
    });
  });
}

test('icons follow a switch to dark mode, and a result is shared by the clipboard', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const { id } = await addTest(server);
  const user = await openApp(`tests/${id}`);
  const backIcon = page.getByRole('button', { name: 'Back' }).locator('svg');
  await expect(backIcon).toHaveAttribute('stroke', colours.light.text);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(backIcon).toHaveAttribute('stroke', colours.dark.text);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chrome has a share sheet on some systems only.
  await page.addInitScript('delete Navigator.prototype.share');
  await page.goto(`/app/attempts/${(await takeTest(server, user, id, 7, 1)).id}/result`);
  await press(page, 'Share summary');
  await expect(page.getByText('Summary copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain('I scored 20 out of 30');
});
