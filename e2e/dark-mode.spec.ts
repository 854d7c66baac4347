import type { Page } from '@playwright/test';
import { startAttempt } from '@mba/domain/api/attempts';
import { addCommunity } from './community';
import { addTest, expect, takeTest, test } from './support';

const EMAIL = 'reader@example.com';
const PAINTS = [
  'color',
  'background-color',
  'background-image',
  'border-color',
  'box-shadow',
  'fill',
  'stroke',
];

/** Each distinct way in which something is painted, the question page's shadow root included. */
const paintsOn = (page: Page) =>
  page.locator('body, body *').evaluateAll((elements, names) => {
    const paints = elements.flatMap((element) => {
      const style = getComputedStyle(element);
      return names.map((name) => `${element.tagName} ${name}: ${style.getPropertyValue(name)}`);
    });
    return [...new Set(paints)].sort();
  }, PAINTS);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a switch to dark mode paints each open screen as if it had opened dark', async ({
  page,
  server,
  openApp,
}) => {
  // It loads thirty pages.
  test.slow();
  const user = await server.signIn(EMAIL);
  const { postId } = await addCommunity(server, user);
  const live = await addTest(server, { kind: 'LIVE' });
  const taken = await takeTest(server, user, live.id, 4, 2);
  server.clock.set('2027-03-01T11:01');
  await server.runJobs();
  const running = await user.call(startAttempt, { params: await addTest(server) });
  await openApp('', { email: EMAIL });

  const screens = {
    practice: 'Practise by section',
    tests: 'percentile',
    wall: 'Two trains',
    tracker: 'Quant test topic',
    ranking: 'Private aspirant',
    messages: 'Registration closes',
    store: 'Buy 3 months',
    settings: 'Contact us',
    compose: 'Attach an image',
    'topics/charts': 'Question 1 of',
    [`wall/${postId}`]: 'the same gap',
    [`tests/${live.id}`]: 'Rules',
    [`attempts/${running.id}`]: 'Stem of',
    [`attempts/${taken.id}/result`]: 'Where you stand',
    [`attempts/${taken.id}/review`]: 'Explanation of',
  };
  for (const [path, text] of Object.entries(screens)) {
    async function paintsOpenedIn(colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      await page.goto(`/app/${path}`, { waitUntil: 'networkidle' });
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      return paintsOn(page);
    }
    await test.step(path, async () => {
      const dark = await paintsOpenedIn('dark');
      expect(await paintsOpenedIn('light')).not.toEqual(dark);
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect.poll(() => paintsOn(page)).toEqual(dark);
    });
  }
});
