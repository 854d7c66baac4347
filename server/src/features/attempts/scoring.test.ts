import { getAttempt, saveAnswers, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { getResult, getReview } from '@mba/domain/api/results';
import { getTest } from '@mba/domain/api/tests';
import { DAY, toIso } from '@mba/domain/india-time';
import { expect, it } from 'vitest';
import { addTest, takeTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';
import { talliesOf } from '../account/topic-tallies';

const server = await serverForSuite();

it('scores 6 right, 2 wrong and 2 skipped as 16 at 75%, and keeps it across a restart', async () => {
  const [test, user] = [await addTest(server), await server.signIn()];
  const { id } = await takeTest(server, user, test.id, 6, 2);
  await server.restart();
  expect(await user.call(getAttempt, { params: { id } })).toMatchObject({
    ...{ state: 'SCORED', score: 16, correct: 6, wrong: 2, skipped: 2, accuracy: 75 },
    ...{ percentile: 100, rank: 1, takers: 1, pending: false },
  });
  const { items } = await user.call(getReview, { params: { id } });
  expect(items.map(({ verdict }) => verdict[0]).join('')).toBe('ccccccwwss');
  expect(await talliesOf(server.core.db, user.id)).toEqual({ 'test-quant': [8, 6] });
});

it('gives running standings, with shared ranks, negative scores and a blank paper', async () => {
  const test = await addTest(server);
  const taken = [];
  for (const [right, wrong] of [
    [5, 0],
    [2, 0],
    [2, 0],
    [0, 0],
    [0, 4],
  ]) {
    const user = await server.signIn();
    taken.push({ user, id: (await takeTest(server, user, test.id, right, wrong)).id });
  }
  const attempts = await Promise.all(taken.map(({ user, id }) => user.call(getAttempt, { params: { id } })));
  expect(
    attempts.map(({ score, accuracy, percentile, rank }) => [score, accuracy, percentile, rank]),
  ).toEqual([
    [15, 100, 100, 1],
    [6, 100, 62.5, 2],
    [6, 100, 62.5, 2],
    [0, null, 25, 4],
    [-4, 0, 0, 5],
  ]);
});

it('labels a retake, and lets it change no standing', async () => {
  const [test, user, rival] = [await addTest(server), await server.signIn(), await server.signIn()];
  await takeTest(server, user, test.id, 1);
  const { id } = await takeTest(server, rival, test.id, 2);
  const retake = await takeTest(server, user, test.id, 10);
  expect(retake).toMatchObject({
    retake: true,
    number: 2,
    score: 30,
    percentile: null,
    rank: null,
    takers: 2,
  });
  expect(await rival.call(getAttempt, { params: { id } })).toMatchObject({
    percentile: 100,
    rank: 1,
    takers: 2,
  });
  const { attempts } = await user.call(getTest, { params: test });
  expect(attempts.map(({ score, percentile }) => [score, percentile])).toEqual([
    [3, 0],
    [30, null],
  ]);
  expect((await user.call(getResult, { params: retake })).analysis.standing).toBeNull();
  expect(await talliesOf(server.core.db, user.id)).toEqual({ 'test-quant': [11, 11] });
});

it('gives one attempt for starts at the same instant, and counts simultaneous submissions once', async () => {
  const [test, user] = [await addTest(server), await server.signIn()];
  for (const number of [1, 2]) {
    const starts = await Promise.all(
      Array.from({ length: 6 }, () => user.call(startAttempt, { params: test })),
    );
    expect(new Set(starts.map(({ id }) => id)).size).toBe(1);
    expect(starts[0].number).toBe(number);
    const submit = (choice) =>
      user.call(submitAttempt, { params: starts[0], body: { answers: { [test.questionIds[0]]: choice } } });
    const replies = await Promise.all([0, 1, 0, 1, 0, 1].map(submit));
    server.clock.advance(1);
    expect(new Set([...replies, await submit(2)].map(({ score, takers }) => `${score} ${takers}`)).size).toBe(
      1,
    );
    expect((await talliesOf(server.core.db, user.id))['test-quant'][0]).toBe(number);
  }
});

it('repeats a result at any later time, and lets a second phone change nothing', async () => {
  const [test, user] = [await addTest(server), await server.signIn()];
  const first = await takeTest(server, user, test.id, 3);
  const late = { params: first, body: { answers: { [test.questionIds[9]]: 0 } } };
  await expect(user.call(saveAnswers, late)).rejects.toThrow('409 This test has been submitted');
  server.clock.advance(30 * DAY);
  expect(await user.call(submitAttempt, late)).toEqual({ ...first, serverTime: toIso(server.clock.now()) });
});

it('counts an answer that is marked for review, and records time by section', async () => {
  const [test, user] = [await addTest(server, { counts: [2, 1] }), await server.signIn()];
  const [a, b, c] = test.questionIds;
  const started = await user.call(startAttempt, { params: test });
  const body = { answers: { [a]: 0 }, marked: [a, c], timeSpentMs: { [a]: 20_000, [b]: 10_400, [c]: 5000 } };
  expect(await user.call(submitAttempt, { params: started, body })).toMatchObject({
    score: 3,
    marked: [a, c],
    timeSpentSec: { QUANT: 30, DILR: 5 },
  });
});

it('refuses bad sheets without changing anything or failing the others in their batch', async () => {
  const [test, other] = [await addTest(server), await addTest(server)];
  const [user, stranger] = [await server.signIn(), await server.signIn()];
  const params = await user.call(startAttempt, { params: test });
  const [first, second] = test.questionIds;
  const replies = await Promise.all([
    user.send(submitAttempt, { params, body: { answers: { [first]: 4 } } }),
    user.send(submitAttempt, { params, body: { answers: { [first]: 0, [other.questionIds[0]]: 0 } } }),
    user.send(submitAttempt, { params, body: { marked: [other.questionIds[0]] } }),
    stranger.send(submitAttempt, { params, body: { answers: { [first]: 0 } } }),
    stranger.send(getAttempt, { params }),
    server.nobody.send(submitAttempt, { params }),
    user.send(saveAnswers, { params, body: { answers: { [second]: 2 } } }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 404, 404, 401, 200]);
  expect(replies[0].message).toBe('An option index is a whole number from 0 to 3.');
  expect(replies[1].message).toBe(`Question ${other.questionIds[0]} is not in this test.`);
  const held = await user.call(getAttempt, { params });
  expect([held.state, held.answers]).toEqual(['IN_PROGRESS', { [second]: 2 }]);
});

it('checks the pass at the start only', async () => {
  const [test, user] = [await addTest(server, { premium: true }), await server.signIn()];
  await server.changeUser(user.id, { premiumUntil: server.clock.now() - 1 });
  expect((await user.call(getTest, { params: test })).locked).toBe(true);
  await expect(user.call(startAttempt, { params: test })).rejects.toThrow(
    '403 This test needs a premium pass.',
  );
  await server.changeUser(user.id, { premiumUntil: server.clock.now() });
  const started = await user.call(startAttempt, { params: test });
  server.clock.advance(1000);
  expect((await user.call(startAttempt, { params: test })).id).toBe(started.id);
  expect((await user.call(submitAttempt, { params: started })).state).toBe('SCORED');
});
