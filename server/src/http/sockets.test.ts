import { signOut } from '@mba/domain/api/account';
import { HOUR } from '@mba/domain/india-time';
import { expect, it } from 'vitest';
import { addTest, takeTest } from '../testing/papers';
import { openSocket } from '../testing/socket';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const origin = await server.listen();

it('tells a taker of their own score, and everybody of publication', async () => {
  const [test, taker, other] = [
    await addTest(server, { kind: 'LIVE' }),
    await server.signIn(),
    await server.signIn(),
  ];
  const [own, others] = [await openSocket(origin, taker.token), await openSocket(origin, other.token)];
  const attempt = await takeTest(server, taker, test.id, 1);
  server.clock.advance(HOUR);
  await server.runJobs('sweep');
  const [ready, published] = [{ type: 'ready' }, { type: 'test.updated', testId: test.id }];
  await expect
    .poll(() => own.events)
    .toEqual([ready, { type: 'attempt.scored', attemptId: attempt.id, testId: test.id }, published]);
  await expect.poll(() => others.events).toEqual([ready, published]);
});

it('closes on a wrong token, and at sign-out', async () => {
  const refused = await openSocket(origin, 'wrong');
  expect([await refused.closed, refused.events]).toEqual([4401, []]);
  const user = await server.signIn();
  const { closed } = await openSocket(origin, user.token);
  await user.call(signOut);
  expect(await closed).toBe(4401);
});
