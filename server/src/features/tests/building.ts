import { poolFor, type Section } from '@mba/domain/exams';
import { and, asc, eq, isNotNull, isNull } from 'drizzle-orm';
import { Refusal } from '../../core/refusal';
import { type Db, isAnyOf } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { testFigures, tests } from '../../db/schema/tests';
import { type QuestionRow, questionsById, setIdsOf } from '../bank/question-rows';
import { blankFigures, flatten } from './figures';
import type { TestRow } from './test-rows';

export type NewTest = Omit<typeof tests.$inferInsert, 'sections'>;

const invalid = (message: string) => new Refusal('invalid', message);

function checkQuestions(test: NewTest, rows: QuestionRow[]): void {
  const pool = poolFor(test.kind);
  test.questionIds.forEach((id, index) => {
    const name = `Question ${index + 1}`;
    const row = rows[index];
    if (row?.id !== id) throw invalid(`${name} (${id}) does not exist.`);
    if (row.pool !== pool)
      throw invalid(`${name} is in the ${row.pool} pool; this test takes ${pool} questions.`);
    if (row.archived) throw invalid(`${name} is archived.`);
    if (row.correctIndex === null) throw invalid(`${name} is voided.`);
    if (row.premium && !test.premium) throw invalid(`${name} is premium, so the test must be premium too.`);
    if (row.testId !== null && !test.repeated)
      throw new Refusal('conflict', `${name} is already in another test.`);
  });
}

async function checkSets(tx: Db, rows: QuestionRow[]): Promise<void> {
  const setIds = setIdsOf(rows);
  const members = await tx
    .select({ id: questions.id, setId: questions.setId })
    .from(questions)
    .where(
      and(isAnyOf(questions.setId, setIds), eq(questions.archived, false), isNotNull(questions.correctIndex)),
    )
    .orderBy(asc(questions.seq));
  for (const setId of setIds) {
    const first = rows.findIndex((row) => row.setId === setId);
    const whole = members.filter((member) => member.setId === setId);
    if (whole.some(({ id }, offset) => rows[first + offset]?.id !== id)) {
      throw invalid(
        `Question ${first + 1} is in a set, whose ${whole.length} questions must stay together and in order.`,
      );
    }
  }
}

function sectionsOf(test: NewTest, rows: QuestionRow[]): TestRow['sections'] {
  const counts = new Map<Section, number>();
  for (const { section } of rows) counts.set(section, (counts.get(section) ?? 0) + 1);
  if (test.sectionTimesMin) {
    const runs = rows.filter(({ section }, index) => section !== rows[index - 1]?.section).length;
    if (runs !== counts.size) throw invalid("With section times, each section's questions must be together.");
    if (test.sectionTimesMin.length !== runs)
      throw invalid(`Give one time for each section; this paper has ${runs}.`);
  }
  return [...counts].map(([section, count]) => ({ section, count }));
}

/** Checks a paper and stores it, taking its questions out of their pool's reserve. */
export async function insertTest(tx: Db, test: NewTest): Promise<void> {
  const rows = await questionsById(tx, test.questionIds);
  checkQuestions(test, rows);
  await checkSets(tx, rows);
  const sections = sectionsOf(test, rows);
  const taken = await tx
    .update(questions)
    .set({ testId: test.id })
    .where(and(isAnyOf(questions.id, test.questionIds), isNull(questions.testId)))
    .returning({ id: questions.id });
  if (taken.length < rows.length && !test.repeated) {
    throw new Refusal('conflict', 'Another test has just taken one of these questions.');
  }
  await tx.insert(tests).values({ ...test, sections });
  await tx.insert(testFigures).values({ testId: test.id, ...flatten(blankFigures({ sections })) });
}

/** Removes tests that nobody has started, and puts their questions back in the reserve. */
export async function removeTests(tx: Db, testIds: string[]): Promise<void> {
  if (testIds.length === 0) return;
  await tx.update(questions).set({ testId: null }).where(isAnyOf(questions.testId, testIds));
  await tx.delete(tests).where(isAnyOf(tests.id, testIds));
}
