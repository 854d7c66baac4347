import { createPost, createReply, listPosts, reportPost } from '@mba/domain/api/wall';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, press, test } from './support';

const WITHIN_5_S = { timeout: 5000 };
const card = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text, visible: true });

test('Acceptance check 9: Wall post', async ({ page, otherPage, openApp }) => {
  await openApp('wall');
  await openApp('wall', { on: otherPage });
  await expect(otherPage.getByText('No posts yet')).toBeVisible();
  await expect(otherPage.getByRole('button', { name: /Daily four/ })).toBeVisible();

  await press(page, 'Write a post');
  await page.getByLabel('Your post').fill('Is 91 a prime?');
  await press(page, 'Post');
  await expect(card(otherPage, 'Is 91 a prime?')).toBeInViewport(WITHIN_5_S);

  await press(page, /Options for/);
  await press(page, 'Edit post');
  await page.getByLabel('Your post').fill('Is 97 a prime?');
  await press(page, 'Save');
  await expect(card(otherPage, 'Is 97 a prime?')).toBeInViewport(WITHIN_5_S);

  await press(page, /Options for/);
  await press(page, 'Delete post');
  await press(page, 'Delete');
  await expect(otherPage.getByText('No posts yet')).toBeVisible(WITHIN_5_S);
});

test('a draft with an image survives a reload, and its thread is answered live', async ({
  page,
  otherPage,
  openApp,
  server,
}) => {
  await openApp('compose');
  await page.getByLabel('Your post').fill('Why is <b>x</b> 30°?');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Attach an image');
  const figure = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } });
  await (
    await chooser
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer: await figure.png().toBuffer() });
  await expect(page.getByAltText('Attached image')).toBeVisible();
  await page.reload();
  await page.getByRole('checkbox', { name: 'Quant' }).click();
  await expectAccessible(page);
  await press(page, 'Post');
  await page.getByRole('tab', { name: 'Wall' }).click();
  await expect(card(page, 'Why is <b>x</b> 30°?').getByAltText('Attached image')).toBeVisible();
  await press(page, 'Reply');

  const expert = await openApp('wall', { on: otherPage });
  await server.changeUser(expert.id, { role: 'expert' });
  await press(otherPage, 'Upvote, 0 so far');
  await press(otherPage, 'Reply');
  await otherPage.getByLabel('Your reply').fill('Alternate angles are equal.');
  await press(otherPage, 'Send reply');
  await expect(otherPage.getByLabel('Your reply')).toHaveValue('');

  await expect(card(page, 'Alternate angles')).toContainText('Expert');
  await expect(page.getByRole('button', { name: 'Upvote, 1 so far' })).toBeVisible();
  await press(page, 'Accept answer');
  await expect(card(otherPage, 'Alternate angles')).toContainText('Accepted answer');
  await expectAccessible(page);
});

test('the third report hides a post until an admin restores it', async ({
  page,
  otherPage,
  openApp,
  server,
}) => {
  const author = await server.signIn('author@example.com');
  const params = await author.call(createPost, { body: { text: 'Buy my notes' } });
  for (const reporter of [await server.signIn(), await server.signIn()])
    await reporter.call(reportPost, { params });
  await openApp('wall');
  await press(page, /Options for/);
  await press(page, 'Report post');
  await press(page, 'Report');
  await expect(page.getByText('No posts yet')).toBeVisible();

  const { token, user } = await server.signInAdmin();
  const session = JSON.stringify({ state: { token, email: user.email }, version: 0 });
  await otherPage.addInitScript((saved) => localStorage.setItem('mba-prep-admin', saved), session);
  await otherPage.goto('/admin/reports');
  await press(otherPage, 'Restore');
  await expect(card(page, 'Buy my notes')).toBeVisible();

  await otherPage.goto('/admin/experts');
  await otherPage.getByLabel('E-mail address').fill('author@example.com');
  await press(otherPage, 'Grant the role');
  await press(otherPage, 'Withdraw from author@example.com');
  await press(otherPage, 'Withdraw the role');
  await expect(otherPage.getByText('No experts yet')).toBeVisible();
});

test('a post edited after its reply was lost is not doubled', async ({ page, openApp }) => {
  const user = await openApp('compose');
  await page.route('**/wall', (route) => route.fetch().then(() => route.abort()), { times: 2 });
  await page.getByLabel('Your post').fill('Is 91 a prim?');
  await press(page, 'Post');
  await expect(page.getByText(/Your text is saved/)).toBeVisible();
  await page.getByLabel('Your post').fill('Is 91 a prime?');
  await page.reload();
  await press(page, 'Post');
  await press(page, 'Replace it');
  await expect(page.getByText('Posted to the wall')).toBeVisible();
  const { items } = await user.call(listPosts);
  expect(items.filter(({ kind }) => kind === 'USER')).toMatchObject([{ text: 'Is 91 a prime?' }]);
});

test('a blocked author leaves the feed and the threads, until unblocked in Settings', async ({
  page,
  openApp,
  server,
}) => {
  const seller = await server.signIn(undefined, { displayName: 'Notes seller' });
  const params = await (await server.signIn()).call(createPost, { body: { text: 'A real doubt' } });
  await seller.call(createPost, { body: { text: 'Buy my notes' } });
  await seller.call(createReply, { params, body: { text: 'My notes have it' } });
  await openApp('wall');
  await press(page, '1 reply');
  await press(page, 'Options for Notes seller’s reply');
  await press(page, 'Block Notes seller');
  await press(page, 'Block');
  await expect(page.getByText('No replies yet')).toBeVisible();
  await press(page, 'Back');
  await expect(card(page, 'A real doubt')).toBeVisible();
  await expect(card(page, 'Buy my notes')).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await press(page, 'Blocked authors');
  await press(page, 'Unblock Notes seller');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(card(page, 'Buy my notes')).toBeVisible();
});
