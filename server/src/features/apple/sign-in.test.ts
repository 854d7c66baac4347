import { randomUUID } from 'node:crypto';
import { getAbout } from '@mba/domain/api/about';
import { getMe } from '@mba/domain/api/account';
import { getAppleNonce, signInByApple } from '@mba/domain/api/apple';
import { deleteMe } from '@mba/domain/api/deletion';
import { MINUTE } from '@mba/domain/india-time';
import { exportJWK, jwtVerify, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { clientOf } from '../../testing/client';
import { startServer } from '../../testing/server';
import { ellipticKeys, rsaKeys, standIn } from '../../testing/stand-in';
import { serverForSuite } from '../../testing/suite';

const ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'com.example.prep';
const signingKeys = rsaKeys();
const clientKeys = ellipticKeys();
const revoked = [];

const signed = (claims, key = signingKeys.privateKey) =>
  new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'one' }).sign(key);

const checkClient = ({ client_id, client_secret }) =>
  jwtVerify(client_secret, clientKeys.publicKey, {
    ...{ issuer: 'TEAM', subject: client_id, audience: ISSUER },
    currentDate: new Date(server.clock.now()),
  });

// Here an authorization code is its user's subject.
const apple = await standIn((http) => {
  http.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: 'one' }],
  }));
  http.post('/auth/token', async ({ body }) => {
    await checkClient(body);
    return { refresh_token: `refresh-${body.code}`, id_token: await signed({ sub: body.code }) };
  });
  http.post('/auth/revoke', async ({ body }) => {
    await checkClient(body);
    revoked.push(`${body.token_type_hint} ${body.token}`);
    return '';
  });
});
const environment = {
  APPLE_SIGN_IN_URL: apple.url,
  APPLE_SIGN_IN_BUNDLE_ID: BUNDLE_ID,
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'key',
  APPLE_SIGN_IN_KEY_FILE: apple.save('sign-in.p8', clientKeys.pem),
  LOG_LEVEL: 'silent',
};
const server = await serverForSuite({ environment });

async function credential(changes = {}, key = undefined) {
  const { nonce } = await server.nobody.call(getAppleNonce);
  const exp = server.clock.now() / 1000 + 3600;
  const claims = { iss: ISSUER, aud: BUNDLE_ID, sub: randomUUID(), exp, nonce, ...changes };
  return { body: { identityToken: await signed(claims, key), authorizationCode: claims.sub } };
}
const signIn = async (changes) => server.nobody.call(signInByApple, await credential(changes));
const statusOf = async (request) => (await server.nobody.send(signInByApple, request)).status;
const holderOf = ({ token }) => clientOf(() => server.http, token);

test('an Apple ID keeps one account, even signing in twice at once or with a new address', async () => {
  const sub = randomUUID();
  const [one, other] = await Promise.all([signIn({ sub }), signIn({ sub })]);
  const later = await signIn({ sub, email: 'later@example.com', email_verified: true });
  expect([other.user.id, later.user.id]).toEqual([one.user.id, one.user.id]);
  expect(await holderOf(one).call(getMe)).toMatchObject({ id: one.user.id, displayName: null });
  expect(await server.nobody.call(getAbout)).toMatchObject({ appleSignIn: true });
});

test.each([
  [true, true],
  ['true', true],
  ['false', false],
  [undefined, false],
])('an address with email_verified %j joins its account: %s', async (email_verified, joins) => {
  const { id } = await server.signIn('shared@example.com');
  const { user } = await signIn({ email: 'Shared@example.com', email_verified });
  expect([user.id === id, user.email]).toEqual([joins, joins ? 'shared@example.com' : null]);
});

test.each([
  ['issuer', { iss: 'https://example.com' }],
  ['audience', { aud: 'com.example.other' }],
  ['expiry', { exp: server.clock.now() / 1000 }],
  ['lack of an expiry', { exp: undefined }],
  ['nonce', { nonce: 'made-up' }],
  ['lack of a nonce', { nonce: undefined }],
])('a token is refused for its %s', async (_, change) => {
  expect(await statusOf(await credential(change))).toBe(401);
});

test('a token is refused for its signature, or for being no token', async () => {
  expect(await statusOf(await credential({}, rsaKeys().privateKey))).toBe(401);
  expect(await statusOf({ body: { identityToken: 'text' } })).toBe(401);
});

test('a nonce works once, for ten minutes', async () => {
  const [used, late] = [await credential(), await credential()];
  server.clock.advance(10 * MINUTE - 1);
  expect((await Promise.all([statusOf(used), statusOf(used)])).sort()).toEqual([200, 401]);
  await server.runJobs('forget spent nonces');
  expect(await statusOf(used)).toBe(401);
  server.clock.advance(1);
  expect(await statusOf(late)).toBe(401);
});

test('deleting the account revokes its sign-in, and goes ahead when Apple is down', async () => {
  const [first, second] = [await signIn({ sub: 'first' }), await signIn({ sub: 'second' })];
  await holderOf(first).call(deleteMe);
  apple.down = true;
  await holderOf(second).call(deleteMe);
  expect(revoked).toEqual(['refresh_token refresh-first']);
  expect((await signIn({ sub: 'second' })).user.id).not.toBe(second.user.id);
});

test("without Apple's keys the answer is to try again", async () => {
  await server.restart();
  apple.down = true;
  const request = await credential();
  expect(await statusOf(request)).toBe(503);
  apple.down = false;
  expect(await statusOf(request)).toBe(200);
});

test('half of the settings stop the start, and none turn the routes off', async () => {
  await expect(startServer({ environment: { ...environment, APPLE_SIGN_IN_TEAM_ID: '' } })).rejects.toThrow(
    'Sign in with Apple is partly set up. Set APPLE_SIGN_IN_TEAM_ID too.',
  );
  const plain = await startServer();
  const { status, message } = await plain.nobody.send(signInByApple, await credential());
  await plain.close();
  expect([status, message]).toEqual([400, expect.stringContaining('not set up')]);
});
