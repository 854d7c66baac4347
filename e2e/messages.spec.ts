import { listMessages } from '@mba/domain/api/messages';
import { addQuestions, addTest, expect, expectAccessible, test } from './support';

test.use({ serverOptions: { bank: false, at: '2027-03-01T07:00' } });

async function openConsole(page, server, path) {
  const { token, user } = await server.signInAdmin();
  await page.addInitScript(
    (state) => localStorage.setItem('mba-prep-admin', JSON.stringify({ state, version: 0 })),
    { token, email: user.email },
  );
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`/admin/${path}`);
}

/** A headless browser has nowhere to show notifications, so they are collected in `window.shown`. */
const catchNotifications = (page, permission) =>
  page.addInitScript((state) => {
    window.shown = [];
    window.Notification = class {
      static permission = state;
      constructor(title) {
        this.title = title;
        window.shown.push(this);
      }
      close() {}
    };
  }, permission);
const shownTitles = (page) => page.evaluate(() => window.shown.map(({ title }) => title));

test('Acceptance check 10: Daily four', async ({ page, otherPage: admin, server, openApp }) => {
  const four = await addQuestions(server, 4, { premium: true });
  await addQuestions(server, 4, { section: 'VERBAL' });
  await catchNotifications(page, 'granted');
  await openApp('wall');
  const card = page.getByRole('button', { name: /^Daily four/i });
  await expect(card).toBeVisible();

  await openConsole(admin, server, 'daily-four');
  await admin.getByRole('button', { name: 'Choose questions' }).click();
  for (const id of four) await admin.getByRole('checkbox', { name: `Stem of ${id}` }).check();
  await admin.getByRole('button', { name: 'Done' }).click();
  await admin.getByRole('button', { name: 'Publish and notify' }).click();
  await expect(admin.getByText('Notified', { exact: true })).toBeVisible();
  await expectAccessible(admin);

  await expect.poll(() => shownTitles(page)).toEqual(['The daily four for 1 Mar']);
  await card.click();
  for (const [place, id] of four.entries()) {
    await expect(page.getByText(`Stem of ${id}`)).toBeVisible();
    await page.getByText('First', { exact: true }).click();
    await expect(page.getByText(`Explanation of ${id}`)).toBeVisible();
    if (place < 3) await page.getByRole('button', { name: /^Next/ }).click();
  }

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Messages, 1 unread' }).first()).toBeVisible();
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL(/daily-four$/);
});

test('a message sent twice after a lost reply arrives once, with notifications denied, and opens its test', async ({
  page,
  otherPage: admin,
  server,
  openApp,
}) => {
  const { id } = await addTest(server);
  await catchNotifications(page, 'denied');
  const user = await openApp('messages');
  await expect(page.getByText('Nothing yet')).toBeVisible();

  await openConsole(admin, server, 'messages');
  await admin.getByLabel('Title').fill('A new <b>test</b>');
  await admin.getByLabel('Message', { exact: true }).fill('Ten questions.');
  await admin.getByLabel('A tap opens').selectOption('TOPIC');
  await admin.getByRole('button', { name: 'Send to everybody' }).click();
  await expect(admin.getByRole('alert')).toHaveText('Choose a test.');
  await admin.getByLabel('Test', { exact: true }).selectOption(id);
  await expectAccessible(admin);
  await admin.getByRole('button', { name: 'Send to everybody' }).click();
  await admin.route('**/admin/api/messages', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await admin.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(admin.getByRole('dialog').getByRole('alert')).toBeVisible();
  await admin.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(admin.getByText('Message sent')).toBeVisible();

  const row = page.getByRole('button', { name: /^Unread. A new <b>test<\/b>/ });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(page).toHaveURL(new RegExp(`tests/${id}$`));
  await expect.poll(() => user.call(listMessages)).toMatchObject({ items: [{ read: true }], unread: 0 });
  expect(await shownTitles(page)).toEqual([]);
});
