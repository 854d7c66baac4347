import { expect, test } from '@playwright/test';
import { QUESTION_DOCUMENT } from '../domain/src/question-page/document';

const VIEW = {
  question: { id: '1', stem: 'Stem', options: ['First', 'Second', 'Third', 'Long. '.repeat(300)] },
  chosenIndex: null,
  theme: 'light',
  textScale: 1,
};
const ON_FIRST = { x: 180, y: 80 };

test.use({ viewport: { width: 360, height: 470 }, hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.evaluate(`
    chosen = [];
    ReactNativeWebView = { postMessage: (text) => text.includes('choose') && chosen.push(JSON.parse(text).index) }`);
  await page.setContent(QUESTION_DOCUMENT);
  await page.evaluate((data) => {
    dispatchEvent(new MessageEvent('message', { data }));
    // Only a touch that is left to the browser is followed by a mouse's events.
    addEventListener('mousedown', () => (document.title = 'left to the browser'));
  }, JSON.stringify(VIEW));
  await expect(page.getByRole('radio')).toHaveCount(4);
});

/** Puts fingers down, moves them through the further steps, and lifts them. Times are given, not waited for. */
async function touch(page, steps, { seconds = 0.05, at = Date.now() / 1000 } = {}) {
  const screen = await page.context().newCDPSession(page);
  const send = (type, touchPoints, timestamp) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  for (const [step, fingers] of steps.entries()) await send(step ? 'touchMove' : 'touchStart', fingers, at);
  await send('touchEnd', [], at + seconds);
}

test('a tap chooses once, without waiting for the browser’s click', async ({ page }) => {
  await touch(page, [[ON_FIRST]]);
  await expect(page.getByRole('radio').first()).toBeChecked();
  await page.getByRole('radio').nth(1).tap();
  await expect.poll(() => page.evaluate('chosen')).toEqual([0, 1]);
  await expect(page).not.toHaveTitle('left to the browser');
});

test('a swipe, either way, and a second finger choose nothing', async ({ page }) => {
  await touch(page, [[ON_FIRST], [{ ...ON_FIRST, x: 240 }]]);
  await touch(page, [[0, 1].map((id) => ({ ...ON_FIRST, id, x: 100 + 80 * id }))]);
  await touch(page, [[{ x: 180, y: 400 }], [{ x: 180, y: 350 }], [{ x: 180, y: 300 }]]);
  const question = page.getByRole('region', { name: 'Question' });
  await expect.poll(() => question.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
  expect(await page.evaluate('chosen')).toEqual([]);
});

test('a touch just after scrolling is left to the browser, which knows whether it stopped a fling', async ({
  page,
}) => {
  await touch(page, [[ON_FIRST]]);
  const at = Date.now() / 1000;
  await page
    .getByRole('region', { name: 'Question' })
    .evaluate((pane) => new Promise((resolve) => ((pane.onscroll = resolve), pane.scrollBy(0, 400))));
  await touch(page, [[ON_FIRST]], { at });
  await expect(page).toHaveTitle('left to the browser');
  await expect.poll(() => page.evaluate('chosen')).toEqual([0, 3]);
});

test('a slow press is left to the browser', async ({ page }) => {
  await touch(page, [[ON_FIRST]], { seconds: 0.45 });
  await expect(page).toHaveTitle('left to the browser');
  await expect.poll(() => page.evaluate('chosen')).toEqual([0]);
});
