import { randomUUID } from 'node:crypto';
import { updateMe } from '@mba/domain/api/account';
import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { deleteMe } from '@mba/domain/api/deletion';
import { answerPractice } from '@mba/domain/api/practice';
import { getRanking, getStudyPattern } from '@mba/domain/api/ranking';
import { HOUR, MINUTE, parseIndianTime } from '@mba/domain/india-time';
import { eq, sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { rankingRuns } from '../../db/schema/ranking';
import { tests } from '../../db/schema/tests';
import { addQuestions, addTest, submitChoices, takeTest } from '../../testing/papers';
import { startServer } from '../../testing/server';
import { advanceRun } from './recompute';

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

test('a repeated live paper earns no points', async () => {
  const user = await server.signIn();
  for (const [repeated, right] of [
    [false, 1],
    [true, 5],
  ]) {
    const { id } = await addTest(server, { kind: 'LIVE' });
    await server.core.db.update(tests).set({ repeated }).where(eq(tests.id, id));
    await takeTest(server, user, id, right);
    server.clock.advance(2 * HOUR);
    await server.runJobs();
  }
  expect(await server.core.db.$count(tests, eq(tests.published, true))).toBe(2);
  await recompute();
  expect([await places(user), await places(user, 'ALL')]).toEqual(['1,3', '1,3']);
});

/** Takers who scored 1, 2, 3 and so on. */
const addCrowd = (testId, size) =>
  server.core.db.execute(sql`
    with crowd as (select gen_random_uuid() as id, n from generate_series(1, ${size}::integer) n),
      added as (insert into users (id, display_name, created_at) select id, 'Aspirant ' || n, 0 from crowd)
    insert into attempts (id, user_id, test_id, number, started_at, deadline, score)
    select id, id, ${testId}, 1, ${server.core.now()}::bigint, ${server.core.now()}::bigint, n from crowd`);

test('a run of several slices counts everybody once, and gives an own place below the top 100', async () => {
  const [{ id }, user] = [await addTest(server), await server.signIn()];
  await takeTest(server, user, id, 2);
  await addCrowd(id, 400);
  await recompute();
  const { items, me, ranked } = await read(user);
  expect(items.map(({ rank, points }) => [rank, points])).toEqual(
    Array.from({ length: 100 }, (_, place) => [place + 1, 400 - place]),
  );
  expect({ me, ranked }).toEqual({ me: { rank: 395, points: 6 }, ranked: 401 });
});

test('a run that was cut short stays unseen, and is continued after a restart', async () => {
  const [{ id }, user] = [await addTest(server), await server.signIn()];
  await takeTest(server, user, id, 2);
  await recompute();
  await addCrowd(id, 150);
  const [{ weekStart, startedAt, doneThrough }] = await server.core.db.select().from(rankingRuns);
  const [run] = await server.core.db
    .insert(rankingRuns)
    .values({ weekStart, startedAt, doneThrough })
    .returning();
  expect(await server.core.transaction((tx) => advanceRun(tx, run.id, 60))).toBe(true);
  expect(await places(user)).toBe('1,6');
  await server.restart();
  await recompute();
  expect(await read(user)).toMatchObject({ me: { rank: 145, points: 6 }, ranked: 151 });
  expect(await server.core.db.select().from(rankingRuns)).toMatchObject([{ id: run.id, finished: true }]);
});

test('a re-key during a run moves both the users that it has counted and those still to come', async () => {
  const { id, questionIds } = await addTest(server);
  const takers = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  for (const taker of takers) await takeTest(server, taker, id, 2);
  await recompute();
  const [{ weekStart, startedAt, doneThrough }] = await server.core.db.select().from(rankingRuns);
  const [run] = await server.core.db
    .insert(rankingRuns)
    .values({ weekStart, startedAt, doneThrough })
    .returning();
  await server.core.transaction((tx) => advanceRun(tx, run.id, 2));
  const admin = await server.signInAdmin();
  await admin.call(rekeyQuestion, { params: { id: questionIds[0] }, body: { correctIndex: 1 } });
  await recompute();
  expect(await server.core.db.select().from(rankingRuns)).toMatchObject([{ id: run.id, finished: true }]);
  expect(await places(takers[0])).toBe('1,2 1,2 1,2 1,2');
  expect(await read(takers[0])).toMatchObject({ me: { rank: 1, points: 2 }, ranked: 4 });
});
