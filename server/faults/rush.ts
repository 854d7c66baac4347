import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { saveAnswers, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { answerPractice } from '@mba/domain/api/practice';
import { listTopicStats } from '@mba/domain/api/tracker';
import { expect, onTestFinished } from 'vitest';
import { clientOf } from '../src/testing/client';
import { addCrowd, seededRandom } from '../src/testing/crowd';
import { addTest } from '../src/testing/papers';
import { addPractice } from '../src/testing/practice';
import { Refused, remoteClient } from '../src/testing/remote';
import { audit } from './audit';
import type { Stage } from './stage';

const MOST_TAKERS = 10_000;
const AT_ONCE = 32;
const QUESTIONS = 4;

/**
 * Takers who behave as the app does: they repeat a request until it is acknowledged, and never after. Each answer
 * is in one request only, so one that the server acknowledged and lost stays lost. They begin at the first `progress`.
 */
export async function prepareRush({ inside, origin }: Stage) {
  const test = await addTest(inside, { counts: [QUESTIONS] });
  const practice = await addPractice(inside, 1);
  const crowd = await addCrowd(inside.core, MOST_TAKERS);
  const random = seededRandom(9);
  const takers: { id: string; token: string; choices: number[]; score?: number | null }[] = [];
  const failures: unknown[] = [];
  const counts = { acknowledged: 0, repeated: 0 };
  let state: 'running' | 'finishing' | 'abandoned' = 'running';
  let lanes: Promise<unknown> | undefined;
  onTestFinished(() => void (state = 'abandoned'));

  async function insist<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    for (; ; counts.repeated += 1) {
      try {
        const reply = await send();
        counts.acknowledged += 1;
        return reply;
      } catch (error) {
        // fetch tells of a lost connection with a TypeError.
        const passing = error instanceof Refused ? error.status === 503 : error instanceof TypeError;
        if (!passing || state === 'abandoned') throw error;
        await sleep(100);
      }
    }
  }

  async function take(user: (typeof crowd)[number]): Promise<void> {
    const taker: (typeof takers)[number] = {
      ...user,
      choices: test.questionIds.map(() => Math.floor(4 * random())),
    };
    takers.push(taker);
    const { call } = remoteClient(origin, user.token);
    const params = { id: (await insist(() => call(startAttempt, { params: { id: test.id } }))).id };
    const [last, ...saves] = test.questionIds.map((id, index) => ({
      answers: { [id]: taker.choices[index] ?? null },
    }));
    for (const body of saves) await insist(() => call(saveAnswers, { params, body }));
    const body = { id: randomUUID(), questionId: practice.ids[0] as string, chosenIndex: 0, secondsTaken: 5 };
    await insist(() => call(answerPractice, { body }));
    taker.score = (await insist(() => call(submitAttempt, { params, body: last }))).score;
  }

  async function lane(): Promise<void> {
    for (let user = crowd.pop(); user && state === 'running'; user = crowd.pop())
      await take(user).catch((error) => failures.push(error));
  }

  return {
    /** Waits for some more acknowledgements, a different number each time. */
    async progress(): Promise<void> {
      lanes ??= Promise.all(Array.from({ length: AT_ONCE }, lane));
      const goal = counts.acknowledged + 100 + 100 * random();
      await expect.poll(() => counts.acknowledged > goal || failures.length > 0, { interval: 5 }).toBe(true);
      expect(failures).toEqual([]);
    },
    /** Lets those who have begun submit. */
    async finish(): Promise<void> {
      state = 'finishing';
      await lanes;
      expect(failures).toEqual([]);
      expect(counts.repeated, 'requests that the fault hit').toBeGreaterThan(0);
    },
    /** Call once the server has stopped. */
    async expectAllKeptOnce(): Promise<void> {
      await inside.restart();
      const stored = await audit(inside.core, test.id);
      expect(stored).toHaveLength(takers.length);
      const byUser = new Map(stored.map((attempt) => [attempt.userId, attempt]));
      for (const { id, token, choices, score } of takers) {
        const correct = choices.filter((choice) => choice === 0).length;
        expect(score).toBe(3 * correct - (QUESTIONS - correct));
        expect(byUser.get(id)).toMatchObject({ choices, score });
        const { items } = await clientOf(() => inside.http, token).call(listTopicStats);
        expect(items.find(({ topicId }) => topicId === practice.topicId)).toMatchObject({
          attempted: 1,
          correct: 1,
        });
      }
    },
  };
}
