import { randomUUID } from 'node:crypto';
import { answerPractice, listTopics, type PracticeAnswer } from '@mba/domain/api/practice';
import { newId } from '../core/ids';
import { bankChanged } from '../features/bank/changed';
import { addQuestions } from './papers';
import type { TestServer, TestUser } from './server';

/** Adds practice questions whose key is option 0, by default to a topic of their own. */
export async function addPractice(
  server: TestServer,
  count: number,
  fields: Parameters<typeof addQuestions>[2] = {},
) {
  const { topicId = newId('t') } = fields;
  const ids = await addQuestions(server, count, { ...fields, topicId });
  await bankChanged(server.core);
  return { topicId, ids };
}

export const answerOf = (questionId: string, chosenIndex: number, rest: Partial<PracticeAnswer> = {}) => ({
  body: { id: randomUUID(), questionId, chosenIndex, secondsTaken: 20, ...rest },
});

export const practise = (user: TestUser, ...answer: Parameters<typeof answerOf>) =>
  user.call(answerPractice, answerOf(...answer));

export const topicOf = async (user: TestUser, topicId: string) =>
  (await user.call(listTopics)).items.find(({ id }) => id === topicId);
