import { gunzipSync } from 'node:zlib';
import {
  getAttempt,
  listRunningAttempts,
  saveAnswers,
  startAttempt,
  submitAttempt,
} from '@mba/domain/api/attempts';
import { getTest } from '@mba/domain/api/tests';
import { HOUR, MINUTE, toIso } from '@mba/domain/india-time';
import { expect, it } from 'vitest';
import { addQuestions, addTest, takeTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';
import { packSheet, unpackSheet } from './packed-sheet';

const server = await serverForSuite();

async function running(fields?) {
  const [test, user] = [await addTest(server, fields), await server.signIn()];
  const params = await user.call(startAttempt, { params: test });
  const answer = (position, stamp?) => ({
    params,
    body: {
      answers: { [test.questionIds[position]]: 0 },
      changedAt: stamp === undefined ? undefined : { [test.questionIds[position]]: stamp },
    },
  });
  return { test, user, params, answer };
}

it('can be started from the opening up to, but not at, the closing', async () => {
  const opensAt = server.clock.now() + HOUR;
  const test = await addTest(server, { opensAt: toIso(opensAt), closesAt: toIso(opensAt + HOUR) });
  const replies = [];
  for (const time of [opensAt - 1, opensAt, opensAt + HOUR - 1, opensAt + HOUR]) {
    server.clock.set(time);
    const user = await server.signIn();
    const { status, message } = await user.send(startAttempt, { params: test });
    replies.push([(await user.call(getTest, { params: test })).status, status, message]);
  }
  expect(replies).toEqual([
    ['SCHEDULED', 409, 'This test opens at 11:00 IST on 1 Mar 2027.'],
    ['OPEN', 200, undefined],
    ['OPEN', 200, undefined],
    ['CLOSED', 409, 'This test has closed.'],
  ]);
});

it('takes a sheet at the last instant of the grace, and counts an answer of the last second', async () => {
  const { user, answer } = await running();
  server.clock.advance(35 * MINUTE);
  await server.runJobs('sweep');
  await user.call(saveAnswers, answer(0, 30 * MINUTE + 1));
  expect(await user.call(submitAttempt, answer(1, 30 * MINUTE))).toMatchObject({ score: 3, skipped: 9 });
});

it.each([true, false])('refuses a later sheet and scores what was saved (swept first: %s)', async (swept) => {
  const { user, params, answer } = await running();
  await user.call(saveAnswers, answer(0));
  server.clock.advance(35 * MINUTE + 1);
  if (swept) await server.runJobs('sweep');
  await expect(user.call(submitAttempt, answer(1, 5))).rejects.toThrow(/^409 Submission window ended\.$/);
  await expect(user.call(saveAnswers, answer(1, 5))).rejects.toThrow(/^409 Submission window ended\.$/);
  expect(await user.call(getAttempt, { params })).toMatchObject({
    state: 'SCORED',
    score: 3,
    submittedAt: null,
    takers: 1,
  });
  expect((await user.call(listRunningAttempts)).items).toEqual([]);
});

it('counts an abandoned attempt as the first', async () => {
  const { test, user, params } = await running();
  server.clock.advance(40 * MINUTE);
  expect(await takeTest(server, user, test.id, 10)).toMatchObject({ retake: true, percentile: null });
  expect(await user.call(getAttempt, { params })).toMatchObject({ score: 0, accuracy: null, rank: 1 });
});

it('locks a section when its time is up, but takes an answer that was made offline before that', async () => {
  const { test, user, answer } = await running({ kind: 'GRAND', counts: [3, 1], sectionTimesMin: [10, 20] });
  server.clock.advance(12 * MINUTE);
  for (const change of [answer(0), answer(1, 11 * MINUTE), answer(2, 9 * MINUTE)])
    await user.call(saveAnswers, change);
  const { answers } = await user.call(submitAttempt, answer(3));
  expect(Object.keys(answers)).toEqual(test.questionIds.slice(2));
});

it('resumes with the saved answers, also after the test has closed', async () => {
  const { test, user, params, answer } = await running({ durationMin: 120 });
  await user.call(saveAnswers, answer(4, 77));
  server.clock.advance(90 * MINUTE);
  const [id] = test.questionIds.slice(4);
  expect(await user.call(startAttempt, { params: test })).toMatchObject({
    ...{ id: params.id, deadline: params.deadline },
    ...{ answers: { [id]: 0 }, changedAt: { [id]: 77 } },
  });
});

it('delivers the same paper gzipped as plain, with no key in it', async () => {
  const questionIds = await addQuestions(server, 200, { pool: 'TEST', passage: 'भारत ₹1,20,000' });
  const { test, user, params } = await running({ questionIds });
  const every = (value) => Object.fromEntries(questionIds.map((id) => [id, value]));
  const body = { answers: every(1), changedAt: every(1e9), timeSpentMs: every(1e6), marked: questionIds };
  await user.call(saveAnswers, { params, body });
  const start = (headers) =>
    server.http.inject({
      method: 'POST',
      url: `/tests/${test.id}/attempts`,
      headers: { authorization: `Bearer ${user.token}`, ...headers },
    });
  const plain = await start({ 'content-type': 'application/json' });
  expect(String(gunzipSync((await start({ 'accept-encoding': 'br, gzip' })).rawPayload))).toBe(plain.body);
  expect(plain.json().sets[0].passage).toBe('भारत ₹1,20,000');
  expect(plain.body).not.toMatch(/correctIndex|"key"|Explanation/);
});

it('reads the stored sheet format', () => {
  const entries = [
    { choice: 3, changedAt: 1_728_000_000, timeMs: 61_000, marked: true },
    { choice: null, changedAt: -1, timeMs: 0, marked: false },
  ];
  const stored = 'BQAAAA8AMP9mSO4AAAD/////AAAAAA==';
  expect(packSheet({ entries, markedAt: 5 })).toBe(stored);
  expect(unpackSheet(stored, 2)).toEqual({ entries, markedAt: 5 });
});
