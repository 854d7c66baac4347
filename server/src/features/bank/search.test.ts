import * as api from '@mba/domain/api/admin-bank';
import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addQuestions, addTest } from '../../testing/papers';
import { startServer } from '../../testing/server';
import { SLICE } from './search';

let server, admin;
beforeAll(async () => {
  server = await startServer();
  admin = await server.signInAdmin();
});
afterAll(() => server.close());

const list = (query) => admin.call(api.listQuestions, { query });
const idsOf = async (query) => (await list(query)).items.map(({ id }) => id);

test('only an admin reads the bank', async () => {
  expect((await (await server.signIn()).send(api.listQuestions)).status).toBe(403);
  expect((await server.nobody.send(api.listQuestions)).status).toBe(401);
});

test('pages hold 100, the newest first, and miss nothing across slices', async () => {
  const old = await addQuestions(server, 150, { topicId: 'paged' });
  await addQuestions(server, SLICE - 75, { topicId: 'between' });
  const recent = await addQuestions(server, 50, { topicId: 'paged' });
  const first = await list({ topicId: 'paged' });
  const second = await list({ topicId: 'paged', cursor: first.next });
  expect(first.items).toHaveLength(100);
  expect(second.next).toBeUndefined();
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([...old, ...recent].reverse());
  expect(await idsOf({ topicId: 'paged', cursor: '999999999999999' })).toHaveLength(100);
});

test('a search finds every word in any case, and takes wildcards as text', async () => {
  const [percent] = await addQuestions(server, 1, { stem: 'A Trader gains 20% on $\\frac{1}{2}$' });
  const [plain] = await addQuestions(server, 1, {
    stem: 'A trader gains 200',
    options: ['Kiwi!', 'b', 'c', 'd'],
  });
  expect(await idsOf({ search: ' gains  TRADER ' })).toEqual([plain, percent]);
  expect(await idsOf({ search: 'gains 20%' })).toEqual([percent]);
  expect(await idsOf({ search: '\\frac' })).toEqual([percent]);
  expect(await idsOf({ search: 'tr_der' })).toEqual([]);
  // With a mark, since the other stems hold random ids, which now and then spell a short word.
  expect(await idsOf({ search: 'kiwi!' })).toEqual([plain]);
  expect(await idsOf({ search: plain })).toEqual([plain]);
  expect((await admin.send(api.listQuestions, { query: { search: 'a\0' } })).status).toBe(400);
});

test('filters narrow the list', async () => {
  const add = async (fields) =>
    (await addQuestions(server, 1, { section: 'VERBAL', pool: 'TEST', ...fields }))[0];
  const [hard, archived, inSet] = [
    await add({ difficulty: 3 }),
    await add({ archived: true }),
    await add({ passage: 'Owls' }),
  ];
  const [voided, held, live] = [await add({}), await add({}), await add({ pool: 'LIVE' })];
  await admin.call(rekeyQuestion, { params: { id: voided }, body: { correctIndex: null } });
  const paper = await addTest(server, { questionIds: [held] });
  const verbal = (query) => idsOf({ section: 'VERBAL', pool: 'TEST', ...query });

  expect(await verbal({})).toEqual([held, voided, inSet, hard]);
  expect(await verbal({ pool: 'LIVE' })).toEqual([live]);
  expect(await verbal({ difficulty: '3' })).toEqual([hard]);
  expect(await verbal({ archived: 'true' })).toEqual([archived]);
  expect(await verbal({ available: 'true' })).toEqual([inSet, hard]);
  expect(await verbal({ available: 'true', standalone: 'true', forTestId: paper.id })).toEqual([held, hard]);
  const sets = await admin.call(api.listSets, { query: { search: 'owl' } });
  expect(sets.items).toMatchObject([{ passage: 'Owls', questionCount: 1 }]);
});
