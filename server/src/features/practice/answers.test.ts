import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { answerPractice, getNotebook, PRACTICE_LIMITS } from '@mba/domain/api/practice';
import { DAY, HOUR, toIso } from '@mba/domain/india-time';
import { asc, eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { practiceLogs } from '../../db/schema/practice';
import { addTest } from '../../testing/papers';
import { addPractice, answerOf, practise, topicOf } from '../../testing/practice';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const admin = await server.signInAdmin();
const logsOf = (user) =>
  server.core.db
    .select()
    .from(practiceLogs)
    .where(eq(practiceLogs.userId, user.id))
    .orderBy(asc(practiceLogs.seq));
const paying = async (user) => (await logsOf(user)).map(({ pays }) => pays);
const rekey = (id, correctIndex, dryRun = false) =>
  admin.call(rekeyQuestion, { params: { id }, body: { correctIndex, dryRun } });

it('counts every answer in accuracy, a question once in done, and pays for it once', async () => {
  const [{ topicId, ids }, user] = [await addPractice(server, 3), await server.signIn()];
  const verdicts = [];
  for (const choice of [1, 0, 0, 2]) verdicts.push((await practise(user, ids[0], choice)).correct);
  expect(verdicts).toEqual([false, true, true, false]);
  expect(await topicOf(user, topicId)).toMatchObject({
    done: 1,
    total: 3,
    attempted: 4,
    correct: 2,
    accuracy: 50,
  });
  expect(await paying(user)).toEqual([false, true, false, false]);
});

it('counts a repeated id once, even at the same instant, and pays one of several racing answers', async () => {
  const [{ topicId, ids }, user, other] = [
    await addPractice(server, 2),
    await server.signIn(),
    await server.signIn(),
  ];
  const answer = answerOf(ids[0], 0);
  await Promise.all([1, 2, 3].flatMap(() => [user.call(answerPractice, answer), practise(user, ids[1], 0)]));
  expect(await user.call(answerPractice, { body: { ...answer.body, chosenIndex: 1 } })).toEqual({
    correct: true,
  });
  expect(await topicOf(user, topicId)).toMatchObject({ done: 2, attempted: 4 });
  expect((await paying(user)).filter(Boolean)).toHaveLength(2);
  await other.call(answerPractice, answer);
  expect(await topicOf(other, topicId)).toMatchObject({ done: 1, attempted: 1 });
});

it('refuses a test question as it does an unknown one, and a locked one by name', async () => {
  const [test, user] = [await addTest(server), await server.signIn()];
  const { ids } = await addPractice(server, 1, { premium: true });
  await expect(practise(user, test.questionIds[0], 0)).rejects.toThrow(
    '404 There is no such practice question.',
  );
  await expect(practise(user, 'nothing', 0)).rejects.toThrow('404 There is no such practice question.');
  await expect(practise(user, ids[0], 0)).rejects.toThrow(/^403 .*pass/);
  expect(await logsOf(user)).toEqual([]);
});

it.each([{ chosenIndex: 4 }, { secondsTaken: -1 }, { secondsTaken: 1e12 }, { id: 'x' }, { at: 'today' }])(
  'refuses %o',
  async (fault) => {
    const { ids } = await addPractice(server, 1);
    await expect(practise(admin, ids[0], 0, fault)).rejects.toThrow(/^400/);
  },
);

it('counts an answer given offline while the pass ran', async () => {
  const [{ ids }, user] = [await addPractice(server, 1, { premium: true }), await server.signIn()];
  const premiumUntil = server.clock.now() - HOUR;
  await server.changeUser(user.id, { premiumUntil });
  await expect(practise(user, ids[0], 0, { at: toIso(premiumUntil + 1) })).rejects.toThrow(/^403/);
  await practise(user, ids[0], 0, { at: toIso(premiumUntil) });
  expect(await logsOf(user)).toMatchObject([{ at: premiumUntil, pays: true }]);
  server.clock.advance(7 * DAY);
  await expect(practise(user, ids[0], 0, { at: toIso(premiumUntil) })).rejects.toThrow(/^403/);
});

it('stops at the limit of answers to one question', async () => {
  const [{ ids }, user] = [await addPractice(server, 1), await server.signIn()];
  await practise(user, ids[0], 1);
  const [{ seq, ...log }] = await logsOf(user);
  const copies = Array.from({ length: PRACTICE_LIMITS.answersPerQuestion - 2 }, () => ({
    ...log,
    id: crypto.randomUUID(),
  }));
  await server.core.db.insert(practiceLogs).values(copies);
  await practise(user, ids[0], 1);
  await expect(practise(user, ids[0], 1)).rejects.toThrow(/^409 .*1,000 times/);
});

it('marks logs, points, topic figures and the notebook again on a re-key, a void and a restoring', async () => {
  const [{ topicId, ids }, user, other] = [
    await addPractice(server, 2),
    await server.signIn(),
    await server.signIn(),
  ];
  for (const choice of [0, 1, 1]) await practise(user, ids[0], choice);
  await practise(other, ids[0], 1);
  await practise(other, ids[1], 0);
  const standing = async (who) => {
    const { done, total, attempted, correct } = await topicOf(who, topicId);
    const { waiting } = await who.call(getNotebook);
    return { done: `${done}/${total}`, right: `${correct}/${attempted}`, waiting, pays: await paying(who) };
  };
  const before = [await standing(user), await standing(other)];

  expect((await rekey(ids[0], 2, true)).practiceAnswers).toBe(1);
  expect((await rekey(ids[0], 1, true)).practiceAnswers).toBe(4);
  expect([await standing(user), await standing(other)]).toEqual(before);

  expect((await rekey(ids[0], 1)).practiceAnswers).toBe(4);
  expect(await standing(user)).toEqual({ done: '1/2', right: '2/3', waiting: 1, pays: [false, true, false] });
  expect(await standing(other)).toEqual({ done: '2/2', right: '2/2', waiting: 0, pays: [true, true] });

  await rekey(ids[0], null);
  expect(await standing(user)).toEqual({
    done: '0/1',
    right: '0/0',
    waiting: 0,
    pays: [false, false, false],
  });
  await expect(practise(user, ids[0], 0)).rejects.toThrow('This question has been withdrawn.');

  await rekey(ids[0], 0);
  expect([await standing(user), await standing(other)]).toEqual(before);
});

it('leaves no answer on the old key when a re-key races it', async () => {
  const [{ topicId, ids }, user] = [await addPractice(server, 1), await server.signIn()];
  const answering = () => [1, 2, 3, 4].map(() => practise(user, ids[0], 1));
  await Promise.all([...answering(), rekey(ids[0], 1), ...answering()]);
  expect(await topicOf(user, topicId)).toMatchObject({ attempted: 8, correct: 8 });
  expect((await paying(user)).filter(Boolean)).toHaveLength(1);
});
