import {
  getAttemptPaper,
  listRunningAttempts,
  saveAnswers,
  startAttempt,
  submitAttempt,
} from '@mba/domain/api/attempts';
import { MINUTE, toIso } from '@mba/domain/india-time';
import { GRACE, WINDOW_ENDED } from '@mba/domain/schedule';
import { answersOf, blankSheet, choicesOf, mergeSheet, sheetLayout, stampsOf } from '@mba/domain/sheet';
import { aTest, ATTEMPT_ID } from './exams';
import { fakeApi, refusal } from './fake-api';

const NO_RESULT = {
  score: null,
  correct: null,
  wrong: null,
  skipped: null,
  accuracy: null,
  percentile: null,
  rank: null,
  takers: null,
};

/**
 * The server's side of one attempt, begun now, with the server's own merging.
 * `carry` is the network: it is given each save or submit as a function that delivers it.
 */
export function fakeHall(fields = {}, carry = (deliver) => deliver()) {
  const test = aTest(fields);
  const questions = test.sections
    .flatMap(({ section, count }, sectionIndex) => Array(count).fill({ section, sectionIndex }))
    .map((place, position) => ({
      ...place,
      id: `q${position + 1}`,
      topicId: 'ratios',
      setId: null,
      stem: `Stem ${position + 1}`,
      imageUrl: null,
      options: ['1', '2', '3', '4'],
    }));
  const layout = sheetLayout(questions, test);
  const startedAt = Date.now();
  // Monotonic, so that a test can set the phone's clock alone.
  const origin = performance.now();
  const elapsed = () => Math.round(performance.now() - origin);
  let sheet = blankSheet(questions.length);
  let submittedAt = null;

  function view() {
    return {
      ...{ id: ATTEMPT_ID, testId: test.id, number: 1, retake: false, pending: false, timeSpentSec: {} },
      state: submittedAt ? 'SCORED' : 'IN_PROGRESS',
      startedAt: toIso(startedAt),
      deadline: toIso(startedAt + test.durationMin * MINUTE),
      serverTime: toIso(startedAt + elapsed()),
      submittedAt,
      ...NO_RESULT,
      ...answersOf(sheet, layout),
      ...stampsOf(sheet, layout),
    };
  }

  function take(changes, final) {
    if (submittedAt) return final ? view() : refusal(409, 'This test has been submitted.');
    if (elapsed() > layout.durationMs + GRACE) return refusal(409, WINDOW_ENDED);
    sheet = mergeSheet(sheet, changes, layout, elapsed());
    if (final) submittedAt = toIso(startedAt + elapsed());
    return view();
  }

  const withPaper = () => ({ ...view(), test, questions, sets: [] });
  fakeApi.on(startAttempt, withPaper);
  fakeApi.on(getAttemptPaper, withPaper);
  fakeApi.on(listRunningAttempts, { items: [] });
  fakeApi.on(saveAnswers, ({ body }) => carry(() => take(body, false)));
  fakeApi.on(submitAttempt, ({ body }) => carry(() => take(body, true)));

  return {
    testId: test.id,
    elapsed,
    choices: () => choicesOf(sheet),
    isSubmitted: () => submittedAt !== null,
  };
}
