import { listLiveResults, listTopicStats } from '@mba/domain/api/tracker';
import { DAY } from '@mba/domain/india-time';
import { expect, it } from 'vitest';
import { addTest, takeTest } from '../../testing/papers';
import { addPractice, practise } from '../../testing/practice';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();

it('adds practice to topic tests, leaves live tests out, and calls exactly half not weak', async () => {
  const [{ ids }, user] = [await addPractice(server, 1, { topicId: 'test-quant' }), await server.signIn()];
  expect((await user.call(listTopicStats)).items).toEqual([]);
  await practise(user, ids[0], 1);
  expect((await user.call(listTopicStats)).items).toMatchObject([
    { attempted: 1, correct: 0, accuracy: 0, weak: true },
  ]);
  await takeTest(server, user, (await addTest(server)).id, 2, 1);
  await takeTest(server, user, (await addTest(server, { kind: 'LIVE' })).id, 5);
  expect((await user.call(listTopicStats)).items).toMatchObject([
    { topicId: 'test-quant', attempted: 4, correct: 2, accuracy: 50, weak: false },
  ]);
});

it('gives live results by day, with a negative score, a percentile of zero and a pending day', async () => {
  const [user, rival] = [await server.signIn(), await server.signIn()];
  server.clock.advance(DAY);
  const first = await addTest(server, { kind: 'LIVE' });
  await takeTest(server, user, first.id, 0, 4);
  await takeTest(server, rival, first.id, 1);
  await takeTest(server, user, (await addTest(server)).id, 1);
  server.clock.advance(2 * DAY);
  await server.runJobs('sweep');
  await takeTest(server, user, (await addTest(server, { kind: 'LIVE' })).id, 3);
  expect((await user.call(listLiveResults)).items).toMatchObject([
    { testId: first.id, score: -4, percentile: 0, rank: 2, pending: false },
    { score: 9, percentile: null, rank: null, pending: true },
  ]);
});
