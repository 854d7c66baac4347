import { expect, type Page, test } from '@playwright/test';
import { QUESTION_DOCUMENT } from '../domain/src/question-page/document';
import type { PageQuestion, QuestionPageView } from '../domain/src/question-page/view';

const OPTIONS = ['> 5', '- 3', '46.', '\\frac{7}{9}'];
const IMAGE = `data:image/svg+xml,${encodeURIComponent('<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300"/>')}`;
const CHART = '```chart\n{"type":"bar","labels":["2021"],"series":[{"name":"North","values":[12]}]}\n```';
const SET = {
  id: 'set',
  passage: Array(10).fill('The river had moved its bed again. '.repeat(7)).join('\n\n'),
};

const question = (id: string, rest: Partial<PageQuestion> = {}) => ({
  id,
  stem: `Stem ${id}`,
  options: OPTIONS,
  ...rest,
});

/** Delivers a view as Android's WebView does, or on the window as iOS does. */
function show(page: Page, shown: PageQuestion, rest: Partial<QuestionPageView> = {}, target = 'document') {
  const view: QuestionPageView = {
    question: shown,
    chosenIndex: null,
    theme: 'light',
    textScale: 1,
    ...rest,
  };
  return page.evaluate(
    ({ data, target }) =>
      (target === 'window' ? window : document).dispatchEvent(new MessageEvent('message', { data })),
    { data: JSON.stringify(view), target },
  );
}

const events = (page: Page) => page.evaluate('sent');
const passageOf = (page: Page) => page.getByRole('region', { name: 'Passage' });
const press = (page: Page, name: string) => page.getByRole('button', { name }).click();
const boxOf = (page: Page, selector: string) =>
  page.locator(selector).evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);

test.use({ viewport: { width: 360, height: 470 }, hasTouch: true });

let faults: string[];

test.beforeEach(async ({ page }) => {
  faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'request',
    (request) => /^(http|file)/.test(request.url()) && faults.push(`Asked for ${request.url()}`),
  );
  await page.evaluate(
    'sent = []; ReactNativeWebView = { postMessage: (json) => sent.push(JSON.parse(json)) }',
  );
  await page.setContent(QUESTION_DOCUMENT);
  await expect.poll(() => events(page)).toEqual([{ type: 'ready' }]);
});

test.afterEach(() => expect(faults).toEqual([]));

test('shows what the author typed', async ({ page }) => {
  const stem =
    '2*3*4 costs $5 and sells for $10\n  a<b <script>x</script>\n1. One\n3. Three\n2. Two\n₹1,20,000 भारत';
  await show(page, question('1', { stem }), {}, 'window');
  expect(await page.locator('.stem p').innerText()).toBe(stem);
  for (const name of ['A > 5', 'B - 3', 'C 46.', 'D 7/9']) {
    await expect(page.getByRole('radio', { name, exact: true })).toBeVisible();
  }
});

test('sets maths in its own fonts, and shows broken TeX as its source', async ({ page }) => {
  await show(page, question('1', { stem: '$a_2 b_8$, \\(x\\) and \\[y\\] but $\\frac{1}{$' }));
  await expect(page.locator('.stem .katex')).toHaveCount(3);
  await expect(page.getByText('$\\frac{1}{$')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate('[...document.fonts].filter((f) => f.status === "loaded").map((f) => f.family)'),
    )
    .toEqual(expect.arrayContaining(['KaTeX_Main', 'KaTeX_Math', 'Question']));
});

test('runs no script but its own', async ({ page }) => {
  await page.evaluate(
    'document.body.append(Object.assign(document.createElement("script"), { text: "ran = 1" }))',
  );
  expect(await page.evaluate('typeof ran')).toBe('undefined');
});

test('paints a choice at once, and patches the page for the reveal', async ({ page }) => {
  const shown = question('1', { stem: 'A long stem. '.repeat(40) });
  await show(page, shown);
  const second = await page.getByRole('radio').nth(1).elementHandle();
  await page.getByRole('radio').nth(1).tap();
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
  expect(await events(page)).toContainEqual({ type: 'choose', questionId: '1', index: 1 });

  const reveal = {
    correctIndex: 0,
    explanation: 'Because.',
    shares: [0.5, 0.25, 0.25, 0],
    facts: ['Your time 1:20'],
  };
  await show(page, shown, { chosenIndex: 1, reveal });
  expect(await second?.evaluate((radio) => radio.isConnected)).toBe(true);
  await expect(page.getByRole('radio').nth(0)).toContainText('Correct answer · 50% chose this');
  await expect(page.getByRole('radio').nth(1)).toHaveAttribute('data-state', 'wrong');
  await expect(page.getByRole('status')).toHaveText('IncorrectYour time 1:20');
  await expect(page.getByText('Because.')).toBeInViewport();
});

test('marks nothing right or wrong in a voided question', async ({ page }) => {
  await show(page, question('1'), { chosenIndex: 1, reveal: { correctIndex: null, explanation: '' } });
  await expect(page.getByRole('status')).toHaveText('Question voided');
  await expect(page.locator('[data-state=right], [data-state=wrong]')).toHaveCount(0);
});

test('takes no choice while disabled', async ({ page }) => {
  await show(page, question('1'), { disabled: true });
  await page.getByRole('radio').first().click({ force: true });
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  expect(await events(page)).toEqual([{ type: 'ready' }]);
});

test('is answered by keyboard', async ({ page }) => {
  await show(page, question('1'));
  for (const key of ['Tab', 'Tab', 'ArrowDown', 'ArrowDown', 'Space']) await page.keyboard.press(key);
  expect(await events(page)).toEqual([{ type: 'ready' }, { type: 'choose', questionId: '1', index: 2 }]);
});

test('swaps in the next question at its top, in the theme and size asked for', async ({ page }) => {
  await show(page, question('1', { stem: 'Long. '.repeat(200) }), {
    reveal: { correctIndex: 0, explanation: 'Why.' },
  });
  await page.getByText('Why.').scrollIntoViewIfNeeded();
  await show(page, question('2', { stem: 'Next. '.repeat(200) }), {
    heading: 'Two',
    theme: 'dark',
    textScale: 2,
  });
  await expect(page.getByRole('heading', { name: 'Two' })).toBeInViewport();
  await expect(page.getByText('Why.')).toHaveCount(0);
  await expect(page.locator('.stem')).toHaveCSS('font-size', '32px');
  await expect(page.locator('.stem')).toHaveCSS('color', 'rgb(250, 250, 250)');
});

test('keeps the place in a passage across its questions and on coming back', async ({ page }) => {
  const passage = passageOf(page);
  await show(page, question('1', { set: SET }));
  await passage.evaluate((pane) => pane.scrollTo(0, 400));
  await show(page, question('2', { set: SET }));
  await expect(passage).toHaveJSProperty('scrollTop', 400);
  await show(page, question('3', { set: { ...SET, id: 'other' } }));
  await expect(passage).toHaveJSProperty('scrollTop', 0);
  await show(page, question('4'));
  await expect(passage).toBeHidden();
  await show(page, question('2', { set: SET }));
  await expect(passage).toHaveJSProperty('scrollTop', 400);

  await press(page, 'Hide passage');
  await expect(passage).toBeHidden();
  await press(page, 'Show passage');
  await expect(passage).toHaveJSProperty('scrollTop', 400);
});

test('expands a passage for reading, and gives the next question its room back', async ({ page }) => {
  await show(page, question('1', { set: SET }));
  const end = await passageOf(page).evaluate(
    (pane) => (pane.scrollTop = pane.scrollHeight - pane.clientHeight),
  );
  await press(page, 'Expand passage');
  expect((await boxOf(page, '.passage')).height).toBeGreaterThan(420);
  await show(page, question('2', { set: SET }));
  await expect(page.getByText('Stem 2')).toBeInViewport();
  await expect(passageOf(page)).toHaveJSProperty('scrollTop', end);
});

test('puts the passage beside the question on a wide screen', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await show(page, question('1', { set: SET }));
  const { left } = await boxOf(page, '.question');
  expect(await boxOf(page, '.passage')).toMatchObject({ top: 0, height: 700, right: left });
});

test('scrolls wide tables and maths inside themselves', async ({ page }) => {
  const wide = `\\frac{${'1+'.repeat(40)}1}{2}`;
  await show(
    page,
    question('1', { stem: `${'|Column'.repeat(9)}|\n${'|-'.repeat(9)}|\n\n$$${wide}$$\n\n$${wide}$` }),
  );
  const overflow = (selector: string) =>
    page.locator(selector).evaluate((element) => element.scrollWidth - element.clientWidth);
  for (const inner of ['.table', '.display', '.stem p:last-child'])
    expect(await overflow(inner)).toBeGreaterThan(0);
  expect(await overflow('.question')).toBe(0);
});

test('zooms a chart by buttons, and closes on Escape', async ({ page }) => {
  await show(page, question('1', { stem: CHART }));
  await press(page, 'Enlarge picture');
  const { width } = await boxOf(page, 'dialog .drawing');
  await press(page, 'Zoom in');
  expect((await boxOf(page, 'dialog .drawing')).width).toBeGreaterThan(width * 1.4);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('zooms an image by pinching', async ({ page, context }) => {
  await show(page, question('1', { imageUrl: IMAGE }));
  await page.getByAltText('Image for this question').tap();
  const { width } = await boxOf(page, 'dialog img');
  const screen = await context.newCDPSession(page);
  const fingers = (gap: number) => [-gap, gap].map((offset, id) => ({ id, x: 180 + offset, y: 200 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (const gap of [50, 70, 90])
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await boxOf(page, 'dialog img')).width).toBeGreaterThan(width * 2);
  await show(page, question('2'));
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('says when an image did not load', async ({ page }) => {
  await show(page, question('1', { imageUrl: 'data:image/png,broken' }));
  await expect(page.getByRole('button', { name: /did not load/ })).toBeVisible();
});
