import {
  answerInNotebook,
  answerPractice,
  practiceAnswer,
  setBookmark,
  type Notebook,
  type OpenQuestion,
  type PracticeQuestion,
  type Topic,
} from '@mba/domain/api/practice';
import { toIso } from '@mba/domain/india-time';
import { accuracyOf } from '@mba/domain/marking';
import { matchQuery, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { toast } from '@/src/lib/toast';
import { defineJob } from '@/src/stores/outbox';
import { call } from './api';
import { DUE_QUESTIONS, NOTEBOOK, QUESTIONS, TOPICS, type QuestionPages } from './practice';
import { queryClient } from './query-client';
import { serverNow } from './server-clock';
import { TOPIC_STATS } from './tracker';

/** Once for a run of answers, when its last has gone. */
function refreshFigures(): void {
  if (answerJobs.payloads().length > 1) return;
  for (const queryKey of [TOPICS, NOTEBOOK, TOPIC_STATS]) void queryClient.invalidateQueries({ queryKey });
}

/** Pages read before the server took a change lack it, so it is written in again once such readings have ended. */
function keepAccepted(write: () => void): void {
  const queries = queryClient.getQueryCache().findAll({ queryKey: QUESTIONS });
  const readings = queries.flatMap(({ promise }) => promise ?? []);
  write();
  if (readings.length > 0) void Promise.allSettled(readings).then(write);
}

export const answerJobs = defineJob({
  kind: 'practice-answer',
  schema: z.object({ body: practiceAnswer, fromTest: z.boolean(), correct: z.boolean() }),
  send: ({ body, fromTest }) => call(fromTest ? answerInNotebook : answerPractice, { body }),
  onSent({ correct }, payload) {
    if (correct !== payload.correct)
      toast.info(`A question's key was corrected, so your answer counts as ${correct ? 'right' : 'wrong'}.`);
    keepAccepted(() => markAnswered(payload.body.questionId, correct));
    refreshFigures();
  },
  onRefused(error) {
    toast.error(`An answer was not counted. ${error.message}`);
    refreshFigures();
  },
});

const bookmarkJobs = defineJob({
  kind: 'bookmark',
  schema: z.object({ id: z.string(), bookmarked: z.boolean() }),
  send: ({ id, bookmarked }) => call(setBookmark, { params: { id }, body: { bookmarked } }),
  onSent: (_, { id, bookmarked }) => keepAccepted(() => changeQuestion(id, { bookmarked })),
  onRefused(error, { id, bookmarked }) {
    toast.error(`The bookmark was not saved. ${error.message}`);
    changeQuestion(id, { bookmarked: !bookmarked });
  },
});

type Marks = Partial<Pick<PracticeQuestion, 'lastCorrect' | 'bookmarked'>>;

function changePages(queryKey: QueryKey, change: (items: PracticeQuestion[]) => PracticeQuestion[]) {
  queryClient.setQueriesData<QuestionPages>({ queryKey }, (held) => {
    if (!held) return undefined;
    const pages = held.pages.map((page) => ({ ...page, items: change(page.items) }));
    // Pages that did not change are not written to the disk again.
    return replaceEqualDeep(held.pages, pages) === held.pages ? undefined : { ...held, pages };
  });
}

const changeQuestion = (id: string, marks: Marks) =>
  changePages(QUESTIONS, (items) => items.map((item) => (item.id === id ? { ...item, ...marks } : item)));

function countInTopic({ topicId, lastCorrect }: OpenQuestion, right: boolean, at: string) {
  const counted = (topic: Topic): Topic => {
    const [attempted, correct] = [topic.attempted + 1, topic.correct + Number(right)];
    const done = Math.min(topic.total, topic.done + Number(lastCorrect === null));
    return {
      ...topic,
      attempted,
      correct,
      done,
      accuracy: accuracyOf(correct, attempted),
      lastPractisedAt: at,
    };
  };
  queryClient.setQueryData<{ items: Topic[] }>(
    TOPICS,
    (held) => held && { items: held.items.map((topic) => (topic.id === topicId ? counted(topic) : topic)) },
  );
}

function markAnswered(id: string, correct: boolean) {
  // Right or wrong, an answer puts a due question off until another day.
  changePages(DUE_QUESTIONS, (items) => items.filter((item) => item.id !== id));
  changeQuestion(id, { lastCorrect: correct });
}

function countInNotebook(id: string) {
  const due = queryClient.getQueryData<QuestionPages>(DUE_QUESTIONS)?.pages.flatMap(({ items }) => items);
  if (!due?.some((question) => question.id === id)) return;
  queryClient.setQueryData<Notebook>(NOTEBOOK, (held) => held && { ...held, due: Math.max(0, held.due - 1) });
}

/** Queues an answer, and writes it into what the phone holds so that progress shows offline too. */
export async function recordAnswer(question: OpenQuestion, chosenIndex: number, secondsTaken: number) {
  const { id: questionId, fromTest } = question;
  const correct = chosenIndex === question.correctIndex;
  const body = { id: randomUUID(), questionId, chosenIndex, secondsTaken, at: toIso(serverNow()) };
  const saved = answerJobs.enqueue({ body, fromTest, correct }, body.id);
  countInNotebook(questionId);
  markAnswered(questionId, correct);
  if (!fromTest) countInTopic(question, correct, body.at);
  if (!(await saved) && answerJobs.isPending(body.id))
    toast.error('Your storage is full. Keep the app open until this answer has been sent.');
}

export function recordBookmark(id: string, bookmarked: boolean) {
  void bookmarkJobs.enqueue({ id, bookmarked }, id);
  changeQuestion(id, { bookmarked });
}

/** Lays the unsent changes over questions from a server that has not heard of them yet. */
export function withUnsent(questions: PracticeQuestion[]): PracticeQuestion[] {
  const answered = new Map(answerJobs.payloads().map(({ body, correct }) => [body.questionId, correct]));
  const marked = new Map(bookmarkJobs.payloads().map(({ id, bookmarked }) => [id, bookmarked]));
  return questions.map((question) => ({
    ...question,
    lastCorrect: answered.get(question.id) ?? question.lastCorrect,
    bookmarked: marked.get(question.id) ?? question.bookmarked,
  }));
}

// What is kept for use offline must hold them too, since they may be sent while its topic is not open.
queryClient.getQueryCache().subscribe((event) => {
  const wasRead = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
  if (wasRead && matchQuery({ queryKey: QUESTIONS }, event.query))
    changePages(event.query.queryKey, withUnsent);
});
