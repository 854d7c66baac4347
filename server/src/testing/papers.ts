import type { TestDraft } from '@mba/domain/api/admin-tests';
import { startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { poolFor, type Section, SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { HOUR, toIso } from '@mba/domain/india-time';
import type { Choice } from '@mba/domain/marking';
import type { Core } from '../core/core';
import { newId } from '../core/ids';
import { chunksOf } from '../db/database';
import { questions, questionSets, topics } from '../db/schema/bank';
import { questionsById } from '../features/bank/question-rows';
import { createDraft, schedule } from '../features/tests/drafts';
import { readTest } from '../features/tests/test-rows';
import type { TestUser } from './server';

type Server = { core: Core };
type QuestionFields = Partial<typeof questions.$inferInsert> & { section?: Section; passage?: string };

/** Adds questions whose key is option 0, by default to the practice pool of a topic "test-quant". A passage makes them a set. */
export async function addQuestions(
  { core }: Server,
  count: number,
  fields: QuestionFields = {},
): Promise<string[]> {
  const {
    section = 'QUANT',
    passage,
    topicId = `test-${section.toLowerCase()}`,
    pool = 'PRACTICE',
    ...rest
  } = fields;
  const name = `${SECTION_NAMES[section]} test topic`;
  await core.db.insert(topics).values({ id: topicId, section, name, order: 100 }).onConflictDoNothing();
  const setId = passage ? newId('s') : null;
  if (setId && passage) await core.db.insert(questionSets).values({ id: setId, topicId, pool, passage });
  const rows = Array.from({ length: count }, () => newId('q')).map((id) => ({
    ...{ id, topicId, pool, setId, stem: `Stem of ${id}`, options: ['First', 'Second', 'Third', 'Fourth'] },
    ...{ correctIndex: 0, explanation: `Explanation of ${id}`, difficulty: 2, premium: false, ...rest },
  }));
  for (const chunk of chunksOf(rows)) await core.db.insert(questions).values(chunk);
  return rows.map(({ id }) => id);
}

/** Schedules a test that opens now for an hour: a 30-minute topic test of 10 Quant questions, unless told otherwise. */
export async function addTest(server: Server, fields: Partial<TestDraft> & { counts?: number[] } = {}) {
  const { counts = [10], kind = 'TOPIC', questionIds = [], ...rest } = fields;
  for (const [index, count] of fields.questionIds ? [] : counts.entries()) {
    questionIds.push(
      ...(await addQuestions(server, count, { pool: poolFor(kind), section: SECTIONS[index] })),
    );
  }
  const now = server.core.now();
  const window = { opensAt: toIso(now), closesAt: toIso(now + HOUR) };
  const draft = {
    title: 'Trial paper',
    kind,
    questionIds,
    durationMin: 30,
    premium: false,
    ...window,
    ...rest,
  };
  const id = await createDraft(server.core, draft);
  await schedule(server.core, id);
  return { id, questionIds };
}

/** A test's keys, in the paper's order. */
export async function keysOf({ core }: Server, testId: string): Promise<number[]> {
  const { questionIds } = await readTest(core.db, testId);
  return (await questionsById(core.db, questionIds)).map(({ correctIndex }) => correctIndex ?? 0);
}

/** Starts and submits with these choices, in the paper's order. */
export async function submitChoices(user: Pick<TestUser, 'call'>, testId: string, choices: Choice[]) {
  const started = await user.call(startAttempt, { params: { id: testId } });
  const answers = Object.fromEntries(
    started.questions.map(({ id }, position) => [id, choices[position] ?? null]),
  );
  return user.call(submitAttempt, { params: { id: started.id }, body: { answers } });
}

/** Takes a test: the first questions right, the next ones wrong, the rest skipped. */
export async function takeTest(
  server: Server,
  user: Pick<TestUser, 'call'>,
  testId: string,
  right: number,
  wrong = 0,
) {
  const keys = (await keysOf(server, testId)).slice(0, right + wrong);
  return submitChoices(
    user,
    testId,
    keys.map((key, position) => (position < right ? key : (key + 1) % 4)),
  );
}
