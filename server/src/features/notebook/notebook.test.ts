import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { startAttempt } from '@mba/domain/api/attempts';
import { answerInNotebook, getNotebook, getSharedQuestion, listDueQuestions } from '@mba/domain/api/practice';
import { listTopicStats } from '@mba/domain/api/tracker';
import { DAY, HOUR, parseIndianTime } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { practiceLogs } from '../../db/schema/practice';
import { tests } from '../../db/schema/tests';
import { addTest, submitChoices } from '../../testing/papers';
import { addPractice, answerOf, practise } from '../../testing/practice';
import { serverForSuite } from '../../testing/suite';
import { insertTest } from '../tests/building';

const server = await serverForSuite();
const dueIds = async (user) => (await user.call(listDueQuestions)).items.map(({ id }) => id);
const follow = (user, id) => user.call(getSharedQuestion, { params: { id } });
const NOT_OPEN = /^409 This question opens once/;

it('brings a miss back at the Indian midnights 1, 3 and 7 days on, then lets it go', async () => {
  const [{ ids }, user] = [await addPractice(server, 1), await server.signIn()];
  server.clock.set('2027-03-01T23:59');
  await practise(user, ids[0], 1);
  for (const day of ['02', '05', '12']) {
    server.clock.set(parseIndianTime(`2027-03-${day}`) - 1);
    expect(await user.call(getNotebook)).toMatchObject({ due: 0, waiting: 1 });
    server.clock.advance(1);
    expect(await dueIds(user)).toEqual(ids);
    await practise(user, ids[0], 0);
  }
  expect(await user.call(getNotebook)).toEqual({ due: 0, waiting: 0, nextDueAt: null, locked: 0 });
});

it('holds a premium mistake back once the pass has ended', async () => {
  const [{ ids }, user] = [await addPractice(server, 1, { premium: true }), await server.signIn()];
  await server.changeUser(user.id, { premiumUntil: server.clock.now() });
  await practise(user, ids[0], 1);
  server.clock.advance(DAY);
  expect([await user.call(getNotebook), await dueIds(user)]).toMatchObject([{ due: 0, locked: 1 }, []]);
});

it("takes a test's wrong answers, and revising them changes no points or accuracy", async () => {
  const [test, user] = [await addTest(server, { counts: [3] }), await server.signIn()];
  const missed = test.questionIds[1];
  await submitChoices(user, test.id, [0, 1, null]);
  const figures = await user.call(listTopicStats);
  server.clock.advance(DAY);
  expect((await user.call(listDueQuestions)).items).toMatchObject([
    { id: missed, fromTest: true, correctIndex: 0 },
  ]);

  const answer = answerOf(missed, 0);
  expect(await user.call(answerInNotebook, answer)).toEqual({ correct: true });
  server.clock.advance(3 * DAY);
  await user.call(answerInNotebook, answer);
  expect(await dueIds(user)).toEqual([missed]);
  expect(await user.call(listTopicStats)).toEqual(figures);
  expect(await server.core.db.$count(practiceLogs, eq(practiceLogs.userId, user.id))).toBe(0);
});

it('follows a re-key and a void of a test question', async () => {
  const [test, user, admin] = [
    await addTest(server, { counts: [2] }),
    await server.signIn(),
    await server.signInAdmin(),
  ];
  const [first, second] = test.questionIds;
  const rekey = (id, correctIndex) => admin.call(rekeyQuestion, { params: { id }, body: { correctIndex } });
  await submitChoices(user, test.id, [0, 1]);
  server.clock.advance(DAY);
  expect(await dueIds(user)).toEqual([second]);
  await rekey(first, 2);
  await rekey(second, 1);
  expect(await dueIds(user)).toEqual([first]);
  await rekey(first, null);
  expect(await dueIds(user)).toEqual([]);
});

it("opens a test's question only to somebody who has finished that test", async () => {
  const [test, user] = [await addTest(server), await server.signIn()];
  const [id] = test.questionIds;
  await user.call(startAttempt, { params: { id: test.id } });
  await expect(follow(user, id)).rejects.toThrow(NOT_OPEN);
  await expect(user.call(answerInNotebook, answerOf(id, 0))).rejects.toThrow(NOT_OPEN);
  await submitChoices(user, test.id, []);
  expect((await follow(user, id)).items).toMatchObject([{ id, correctIndex: 0 }]);
  await expect(follow(await server.signIn(), id)).rejects.toThrow(NOT_OPEN);
});

it('shows nothing of a live test until it is published, nor while its paper is repeated', async () => {
  const [test, user] = [await addTest(server, { kind: 'LIVE', counts: [2] }), await server.signIn()];
  const [missed] = test.questionIds;
  await submitChoices(user, test.id, [1, 0]);
  expect(await user.call(getNotebook)).toMatchObject({ due: 0, waiting: 0 });
  await expect(follow(user, missed)).rejects.toThrow(NOT_OPEN);
  server.clock.advance(DAY);
  await server.runJobs('sweep');
  expect(await dueIds(user)).toEqual([missed]);

  const [original] = await server.core.db.select().from(tests).where(eq(tests.id, test.id));
  const { title, kind, questionIds, durationMin, premium } = original;
  const opensAt = server.clock.now();
  await server.core.transaction((tx) =>
    insertTest(tx, {
      ...{ id: 'repeat', title, kind, questionIds, durationMin, premium, opensAt, closesAt: opensAt + HOUR },
      ...{ scheduled: true, automatic: true, repeated: true },
    }),
  );
  expect(await dueIds(user)).toEqual([]);
  await expect(follow(user, missed)).rejects.toThrow(NOT_OPEN);
  server.clock.advance(HOUR);
  await server.runJobs('sweep');
  expect(await dueIds(user)).toEqual([missed]);
});
