import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { getAttempt, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { getResult, getReview } from '@mba/domain/api/results';
import { HOUR } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { messages } from '../../db/schema/messages';
import { addQuestions, addTest, submitChoices } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';
import { talliesOf } from '../account/topic-tallies';

const server = await serverForSuite();
const admin = await server.signInAdmin();
const rekey = (id, correctIndex, dryRun = false) =>
  admin.call(rekeyQuestion, { params: { id }, body: { correctIndex, dryRun } });

/** Three takers, who answer the first question with the key, another option and nothing. */
async function taken(kind) {
  const test = await addTest(server, { kind, counts: [2] });
  const takers = [];
  for (const choice of [0, 1, null]) {
    const user = await server.signIn();
    takers.push({ user, params: await submitChoices(user, test.id, [choice, 0]) });
  }
  const each = (read) => Promise.all(takers.map(read));
  return {
    takers,
    question: test.questionIds[0],
    results: () =>
      each(async ({ user, params }) => {
        const { score, correct, wrong, skipped, percentile } = await user.call(getAttempt, { params });
        return [score, correct, wrong, skipped, percentile];
      }),
    tallies: () => each(async ({ user }) => (await talliesOf(server.core.db, user.id))['test-quant']),
    told: () =>
      each(async ({ user }) =>
        (await server.core.db.select().from(messages).where(eq(messages.userId, user.id))).map(
          ({ body }) => body,
        ),
      ),
  };
}

it('keeps each topic’s figures apart, through a blank paper, a retake and a re-key', async () => {
  const questionIds = [];
  for (const topicId of ['ratios', 'constructor', 'ratios', 'angles', 'constructor'])
    questionIds.push(...(await addQuestions(server, 1, { pool: 'TEST', topicId })));
  const [test, user] = [await addTest(server, { kind: 'GRAND', questionIds }), await server.signIn()];
  const tallies = async () => Object.entries(await talliesOf(server.core.db, user.id)).sort();
  await submitChoices(user, test.id, []);
  expect(await tallies()).toEqual([]);
  await submitChoices(user, test.id, [0, 1, 1, null, 1]);
  await submitChoices(user, test.id, [0, null, null, null, 1]);
  expect(await tallies()).toEqual([
    ['constructor', [3, 0]],
    ['ratios', [3, 2]],
  ]);
  await rekey(questionIds[4], 1);
  await rekey(questionIds[2], null);
  expect(await tallies()).toEqual([
    ['constructor', [3, 2]],
    ['ratios', [2, 2]],
  ]);
});

it('shows the effect first, then rescores, re-ranks and tells those who moved', async () => {
  const { takers, question, results, tallies, told } = await taken('TOPIC');
  const before = await results();
  const effect = [{ attempts: 3, gained: 1, lost: 1 }];
  expect(await rekey(question, 1, true)).toMatchObject({ oldIndex: 0, tests: effect });
  expect([await results(), await told()]).toEqual([before, [[], [], []]]);

  expect((await rekey(question, 1)).tests).toMatchObject(effect);
  expect((await rekey(question, 1)).tests).toMatchObject([{ gained: 0, lost: 0 }]);
  expect(await results()).toEqual([
    [2, 1, 1, 0, 0],
    [6, 2, 0, 0, 100],
    [3, 1, 0, 1, 50],
  ]);
  expect(await tallies()).toEqual([
    [2, 1],
    [2, 2],
    [1, 1],
  ]);
  expect(await told()).toEqual([
    ['Question 1 had its key corrected, so your score went from 6 to 2.'],
    ['Question 1 had its key corrected, so your score went from 2 to 6.'],
    [],
  ]);
  const { user, params } = takers[0];
  expect((await user.call(getResult, { params })).analysis.corrections).toMatchObject([
    { questionNumber: 1, oldIndex: 0, newIndex: 1, oldScore: 6, newScore: 2 },
  ]);
  expect((await user.call(getReview, { params })).items[0]).toMatchObject({
    correctIndex: 1,
    chose: [1, 1, 0, 0],
  });
});

it('leaves a voided question out of every count, and can bring it back', async () => {
  const { question, results, tallies } = await taken('GRAND');
  const before = [await results(), await tallies()];
  await rekey(question, null);
  expect([await results(), await tallies()]).toEqual([
    Array(3).fill([3, 1, 0, 0, 50]),
    Array(3).fill([1, 1]),
  ]);
  await rekey(question, 0);
  expect([await results(), await tallies()]).toEqual(before);
});

it("tells a live test's takers only once it is published", async () => {
  const { question, told, tallies } = await taken('LIVE');
  await rekey(question, 2);
  expect(await told()).toEqual([[], [], []]);
  server.clock.advance(HOUR);
  await server.runJobs('sweep');
  await server.runJobs('sweep');
  expect((await told()).map((bodies) => bodies.length)).toEqual([1, 0, 0]);
  expect(await tallies()).toEqual([undefined, undefined, undefined]);
});

it('marks with the new key even when the cache missed the news', async () => {
  const [test, user] = [await addTest(server), await server.signIn()];
  const params = await user.call(startAttempt, { params: test });
  const lostSignal = vi.spyOn(server.core.signals, 'markStale').mockResolvedValue();
  await rekey(test.questionIds[0], 3);
  lostSignal.mockRestore();
  expect(
    (await user.call(submitAttempt, { params, body: { answers: { [test.questionIds[0]]: 3 } } })).score,
  ).toBe(3);
});

it('leaves no attempt on the old key when submissions race the re-key', async () => {
  const test = await addTest(server, { counts: [1] });
  const takers = await Promise.all(Array.from({ length: 60 }, () => server.signIn()));
  const submitted = takers.map(async (user, index) => {
    await new Promise((resolve) => setTimeout(resolve, 3 * index));
    return submitChoices(user, test.id, [1]);
  });
  await submitted[10];
  await rekey(test.questionIds[0], 1);
  const ids = await Promise.all(submitted);
  for (const [index, user] of takers.entries()) {
    expect(await user.call(getAttempt, { params: ids[index] })).toMatchObject({
      score: 3,
      rank: 1,
      takers: 60,
    });
  }
});
