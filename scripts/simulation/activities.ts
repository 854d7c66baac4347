import { randomUUID } from 'node:crypto';
import { type AttemptWithPaper, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { answerPractice, listTopicQuestions } from '@mba/domain/api/practice';
import { MINUTE } from '@mba/domain/india-time';
import { sectionEnds } from '@mba/domain/schedule';
import type { Core } from '../../server/src/core/core';
import { questionsById } from '../../server/src/features/bank/question-rows';
import { readTest } from '../../server/src/features/tests/test-rows';
import { answerOf, type Aspirant, between, happens, skips } from './cohort';

export interface World {
  core: Core;
  setTime(time: number): void;
}

type Bank = Awaited<ReturnType<typeof questionsById>>;

function sheetOf(aspirant: Aspirant, { test, questions }: AttemptWithPaper, bank: Bank, tookMs: number) {
  const sectionStarts = [0, ...sectionEnds(test.sectionTimesMin ?? [])];
  const rows = questions.map(({ id, section }, position) => {
    const { difficulty = 2, correctIndex = null } = bank[position] ?? {};
    const asked = { section, difficulty, correctIndex };
    const skipped = skips(aspirant, asked);
    return {
      id,
      answer: skipped ? null : answerOf(aspirant, asked),
      changedAt: sectionStarts[test.sections.findIndex((part) => part.section === section)] ?? 0,
      effort: (skipped ? 0.5 : 1) * (difficulty + between(0, 2)),
    };
  });
  const wholeEffort = rows.reduce((sum, { effort }) => sum + effort, 0);
  const byId = <Value>(valueOf: (row: (typeof rows)[number]) => Value) =>
    Object.fromEntries(rows.map((row) => [row.id, valueOf(row)]));
  return {
    answers: byId(({ answer }) => answer),
    changedAt: byId(({ changedAt }) => changedAt),
    timeSpentMs: byId(({ effort }) => Math.floor((tookMs * effort) / wholeEffort)),
    marked: rows.filter(() => happens(0.15)).map(({ id }) => id),
  };
}

/** Everybody starts now, and the clock moves on to when they submit. */
export async function sitTest({ core, setTime }: World, takers: Aspirant[], testId: string): Promise<void> {
  const { questionIds, durationMin } = await readTest(core.db, testId);
  const bank = await questionsById(core.db, questionIds);
  const started = await Promise.all(
    takers.map(async (taker) => ({
      taker,
      attempt: await taker.call(startAttempt, { params: { id: testId } }),
    })),
  );
  const tookMs = Math.round(0.9 * durationMin * MINUTE);
  setTime(core.now() + tookMs);
  await Promise.all(
    started.map(({ taker, attempt }) =>
      taker.call(submitAttempt, {
        params: { id: attempt.id },
        body: sheetOf(taker, attempt, bank, tookMs * between(0.75, 1)),
      }),
    ),
  );
}

export async function practise(aspirant: Aspirant, topicId: string, count: number): Promise<void> {
  const { items } = await aspirant.call(listTopicQuestions, { params: { id: topicId }, query: {} });
  for (const question of items.slice(0, count)) {
    if (question.locked) return;
    const chosenIndex = answerOf(aspirant, question);
    const secondsTaken = Math.round(between(40, 160));
    await aspirant.call(answerPractice, {
      body: { id: randomUUID(), questionId: question.id, chosenIndex, secondsTaken },
    });
  }
}
