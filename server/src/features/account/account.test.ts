import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { getMe, signInByEmail, signOut, updateMe } from '@mba/domain/api/account';
import { DAY, HOUR, MINUTE } from '@mba/domain/india-time';
import { SMTPServer } from 'smtp-server';
import { expect, it } from 'vitest';
import { sessions } from '../../db/schema/account';
import { freePort } from '../../testing/postgres';
import { startServer } from '../../testing/server';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const send = (email, code?) => server.nobody.send(signInByEmail, { body: { email, code } });
const codeFor = async (email) => (await send(email), server.codes.get(email));
const wrong = (code) => (code === '000000' ? '000001' : '000000');
const profile = { displayName: 'Asha', targetExams: ['CAT', 'XAT'], targetYear: 2027 };

it('signs in once with a code that is in no reply, ignoring case and outer spaces', async () => {
  expect((await send('  One@Example.COM ')).body).toEqual({ ok: true });
  const code = server.codes.get('one@example.com');
  const { body } = await send('ONE@example.com', code);
  expect(body.user).toMatchObject({ email: 'one@example.com', role: 'aspirant', displayName: null });
  expect((await send('one@example.com', code)).status).toBe(400);
  expect((await send('one@example.com', await codeFor('one@example.com'))).body.user.id).toBe(body.user.id);
  expect(JSON.stringify(await server.core.db.select().from(sessions))).not.toContain(
    body.token.split('.')[1],
  );
});

it.each([
  [10 * MINUTE - 1, 4, 200],
  [10 * MINUTE, 0, 400],
  [0, 5, 400],
])('after %i ms and %i wrong tries, the right code gets %i', async (wait, tries, status) => {
  const code = await codeFor('two@example.com');
  await Promise.all(Array.from({ length: tries }, () => send('two@example.com', wrong(code))));
  server.clock.advance(wait);
  expect((await send('two@example.com', code)).status).toBe(status);
});

it('limits codes by address, not by network', async () => {
  const replies = await Promise.all(Array.from({ length: 11 }, () => send('three@example.com')));
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, message: expect.stringContaining('10 codes an hour') },
  ]);
  expect((await send('four@example.com')).status).toBe(200);
  server.clock.advance(HOUR);
  expect((await send('three@example.com')).status).toBe(200);
});

it('sends the code by SMTP, and says so when the mail server is away', async ({ onTestFinished }) => {
  const port = await freePort();
  const real = await startServer({
    local: false,
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => real.close());
  const email = 'five@example.com';
  for (let tries = 0; tries < 11; tries++) {
    await expect(real.nobody.call(signInByEmail, { body: { email } })).rejects.toThrow(
      '503 We could not send the e-mail.',
    );
  }
  let mail;
  const onData = (stream, _session, done) => text(stream).then((received) => ((mail = received), done()));
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData,
  });
  onTestFinished(() => smtp.close());
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  await real.nobody.call(signInByEmail, { body: { email } });
  const [, code] = mail.match(/code is (\d{6})/);
  expect((await real.nobody.call(signInByEmail, { body: { email, code } })).user.email).toBe(email);
});

it('ends one session at sign-out, and every session in time', async () => {
  const [phone, laptop] = [await server.signIn('six@example.com'), await server.signIn('six@example.com')];
  await phone.call(signOut);
  expect([(await phone.send(getMe)).status, (await laptop.send(getMe)).status]).toEqual([401, 200]);
  server.clock.advance(180 * DAY);
  expect((await laptop.send(getMe)).status).toBe(401);
});

it('keeps 100 sessions for an account, the new one always among them', async () => {
  const phones = [];
  for (let count = 0; count < 105; count++) phones.push(await server.signIn('seven@example.com'));
  const replies = await Promise.all(phones.map((phone) => phone.send(getMe)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(100);
});

it('saves a profile, counting characters as a reader does, but never a role or a pass', async () => {
  const user = await server.signIn();
  const save = (fields) => user.call(updateMe, { body: { ...profile, ...fields } });
  expect(await save({ role: 'admin', premiumUntil: '2030-01-01T00:00:00Z' })).toMatchObject({
    ...profile,
    role: 'aspirant',
    premiumUntil: null,
  });
  for (const displayName of ['Al', ' Al ', '👨‍👩‍👧👨‍👩‍👧']) {
    await expect(save({ displayName })).rejects.toThrow('400 Your name needs at least 3 characters.');
  }
  await expect(save({ displayName: 'x'.repeat(31) })).rejects.toThrow(
    '400 Your name can have at most 30 characters.',
  );
  await expect(save({ targetExams: [] })).rejects.toThrow('400 Choose at least one exam.');
  expect((await save({ displayName: '👨‍👩‍👧'.repeat(30) })).displayName).toBe('👨‍👩‍👧'.repeat(30));
});

it('takes the admin role from an address that is no longer listed', async () => {
  const [listed, former] = [await server.signInAdmin(), await server.signIn()];
  await server.changeUser(former.id, { role: 'admin' });
  await server.restart();
  expect([(await listed.call(getMe)).role, (await former.call(getMe)).role]).toEqual(['admin', 'aspirant']);
});
