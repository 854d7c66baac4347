import { randomUUID } from 'node:crypto';
import { updateMe } from '@mba/domain/api/account';
import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { deleteMe } from '@mba/domain/api/deletion';
import { answerPractice } from '@mba/domain/api/practice';
import { getRanking, getStudyPattern } from '@mba/domain/api/ranking';
import { HOUR, MINUTE, parseIndianTime } from '@mba/domain/india-time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addQuestions, addTest, submitChoices, takeTest } from '../../testing/papers';
import { startServer } from '../../testing/server';

let server;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

const recompute = () => server.runJobs('recompute ranking');
const read = (user, period = 'WEEK') => user.call(getRanking, { query: { period } });
const places = async (user, period?) =>
  (await read(user, period)).items.map((one) => [one.rank, one.points]).join(' ');
const answer = (user, questionId) =>
  user.call(answerPractice, { body: { id: randomUUID(), questionId, chosenIndex: 0, secondsTaken: 60 } });

test('first attempts and paying answers count; ties share a rank; privacy and deletion show at once', async () => {
  const { id } = await addTest(server);
  const [question] = await addQuestions(server, 1);
  const [top, tied, other, last] = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  for (const user of [top, tied, other]) await takeTest(server, user, id, 2);
  await takeTest(server, last, id, 0, 2);
  await takeTest(server, last, id, 10);
  await answer(top, question);
  await answer(top, question);
  await recompute();
  await recompute();
  expect(await places(last)).toBe('1,6.5 2,6 2,6 4,-2');

  await top.call(updateMe, { body: { ...top.user, publicProfile: false } });
  const hidden = { rank: 1, points: 6.5, displayName: 'Private aspirant', userId: null, isMe: false };
  expect((await read(last)).items[0]).toEqual(hidden);
  expect((await last.send(getStudyPattern, { params: { id: top.id } })).status).toBe(404);
  await top.call(deleteMe);
  expect(await places(last)).toBe('1,6 1,6 3,-2');
  expect(await read(last)).toMatchObject({ me: { rank: 3, points: -2 }, ranked: 3 });

  server.clock.set(parseIndianTime('2027-03-08') - 1);
  expect(await places(last)).toBe('1,6 1,6 3,-2');
  server.clock.advance(1);
  expect(await places(last)).toBe('');
  await recompute();
  expect([await places(last), await places(last, 'ALL')]).toEqual(['', '1,6 1,6 3,-2']);
});

test('a live test counts once published, and a re-key has moved ranks when it answers', async () => {
  const { id, questionIds } = await addTest(server, { kind: 'LIVE' });
  const [one, two, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];
  await submitChoices(one, id, [0]);
  await submitChoices(two, id, [1]);
  await recompute();
  expect(await places(one)).toBe('');
  server.clock.advance(2 * HOUR);
  await server.runJobs();
  await recompute();
  expect((await read(one)).me).toEqual({ rank: 1, points: 3 });
  await admin.call(rekeyQuestion, { params: { id: questionIds[0] }, body: { correctIndex: 1 } });
  await server.restart();
  expect((await read(one)).me).toEqual({ rank: 2, points: -1 });
});

test('a gap of 30 minutes continues a session, and a longer one ends it', async () => {
  const [user, viewer] = [await server.signIn(), await server.signIn()];
  const [question] = await addQuestions(server, 1);
  for (const wait of [0, 31 * MINUTE, 31 * MINUTE + 1]) {
    server.clock.advance(wait);
    await answer(user, question);
  }
  await takeTest(server, user, (await addTest(server, { counts: [1, 1] })).id, 2);
  await recompute();
  expect((await viewer.call(getStudyPattern, { params: { id: user.id } })).pattern).toEqual({
    daysActive: 1,
    questionsPerDay: 5,
    avgSessionMin: 16.5,
    sectionMix: { QUANT: 80, DILR: 20, VERBAL: 0 },
    testsTaken: 1,
  });
});
