import * as api from '@mba/domain/api/admin-bank';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addQuestions } from '../../testing/papers';
import { startServer } from '../../testing/server';

let server, admin;
beforeAll(async () => {
  server = await startServer();
  admin = await server.signInAdmin();
});
afterAll(() => server.close());

const add = (section, name) => admin.call(api.createTopic, { body: { section, name } });
const change = ({ id }, body) => admin.call(api.updateTopic, { params: { id }, body });
const namesIn = async (section) =>
  (await admin.call(api.listAdminTopics)).items
    .filter((topic) => topic.section === section)
    .map(({ name }) => name);

test('a topic is added last, moves one place at a time and stops at the ends', async () => {
  const [first, , last] = [await add('QUANT', 'A'), await add('QUANT', 'B'), await add('QUANT', 'C')];
  await change(first, { move: 'up' });
  await change(last, { move: 'down' });
  expect(await namesIn('QUANT')).toEqual(['A', 'B', 'C']);
  await change(last, { move: 'up' });
  await change(first, { move: 'down', name: 'Algebra' });
  await add('QUANT', 'D');
  expect(await namesIn('QUANT')).toEqual(['C', 'Algebra', 'B', 'D']);
});

test('a name is used once in a section', async () => {
  const puzzles = await add('DILR', 'Puzzles');
  await expect(add('DILR', ' puzzles ')).rejects.toThrow('409 DI & LR already has a topic called Puzzles.');
  await expect(change(await add('DILR', 'Games'), { name: 'PUZZLES' })).rejects.toThrow('409');
  expect((await change(puzzles, { name: 'PUZZLES' })).name).toBe('PUZZLES');
  expect((await add('VERBAL', 'Puzzles')).section).toBe('VERBAL');
});

test('an archived topic keeps its questions and takes no more', async () => {
  const topic = await add('VERBAL', 'Idioms');
  await addQuestions(server, 2, { topicId: topic.id, pool: 'LIVE' });
  await addQuestions(server, 1, { topicId: topic.id, archived: true });
  expect((await change(topic, { archived: true })).counts).toEqual({ PRACTICE: 0, TEST: 0, LIVE: 2 });
  const body = { topicId: topic.id, pool: 'TEST', stem: 'Why?', options: [...'abcd'], correctIndex: 0 };
  await expect(admin.call(api.createQuestion, { body })).rejects.toThrow('409 Idioms is archived');
  await change(topic, { archived: false });
  expect((await admin.call(api.createQuestion, { body })).section).toBe('VERBAL');
});
