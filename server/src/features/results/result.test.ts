import { startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { getResult, getReview } from '@mba/domain/api/results';
import { expect, it } from 'vitest';
import { addTest, submitChoices } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();

it('analyses a result overall and by section, and compares each question with the takers', async () => {
  const [test, user] = [await addTest(server, { kind: 'GRAND', counts: [2, 2] }), await server.signIn()];
  for (const choices of [
    [0, 0, 0, 0],
    [1, 1, 0, 0],
    [0, 2, 0, null],
  ])
    await submitChoices(await server.signIn(), test.id, choices);
  const params = await user.call(startAttempt, { params: test });
  for (const endpoint of [getResult, getReview])
    expect((await user.send(endpoint, { params })).status).toBe(409);
  const [a, b, , d] = test.questionIds;
  await user.call(submitAttempt, {
    params,
    body: { answers: { [a]: 0, [b]: 0, [d]: 3 }, marked: [d], timeSpentMs: { [d]: 9000 } },
  });

  expect((await user.call(getResult, { params })).analysis).toMatchObject({
    standing: { percentile: 50, rank: 2, below: 1, tied: 1, takers: 4 },
    maxScore: 12,
    sections: [
      { section: 'QUANT', score: 6, accuracy: 100, standing: { percentile: 83.33, rank: 1 } },
      { section: 'DILR', score: -1, accuracy: 0, timeSpentSec: 9, standing: { percentile: 0, rank: 4 } },
    ],
    distribution: [
      { score: 4, takers: 1 },
      { score: 5, takers: 2 },
      { score: 12, takers: 1 },
    ],
    cutOffs: [
      { percentile: 50, score: 5 },
      { percentile: 90, score: 12 },
      { percentile: 99, score: 12 },
    ],
    losses: {
      wrong: { questions: [4], marks: 1, percentileCost: 16.67 },
      easySkips: { questions: [3], marks: 3 },
    },
  });
  expect((await user.call(getReview, { params })).items[3]).toMatchObject({
    ...{ number: 4, chosenIndex: 3, correctIndex: 0, verdict: 'wrong', marked: true },
    ...{ timeMs: 9000, averageTimeMs: 9000, chose: [2, 0, 0, 1], explanation: `Explanation of ${d}` },
  });
});
