import { publishDailyFour } from '@mba/domain/api/daily-four';
import {
  getSharedQuestion,
  listBookmarks,
  listTopicQuestions,
  PRACTICE_LIMITS,
  setBookmark,
} from '@mba/domain/api/practice';
import { DAY, HOUR, indianDate, toIso } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { questions } from '../../db/schema/bank';
import { bookmarks } from '../../db/schema/practice';
import { addQuestions, addTest } from '../../testing/papers';
import { addPractice, practise, topicOf } from '../../testing/practice';
import { serverForSuite } from '../../testing/suite';
import { bankChanged } from '../bank/changed';
import { knownEdition } from './catalogue';

const server = await serverForSuite();
const pageOf = (user, id, query = {}) => user.call(listTopicQuestions, { params: { id }, query });
const idsOf = ({ items }) => items.map(({ id }) => id);
const bookmark = (user, id, bookmarked = true) =>
  user.call(setBookmark, { params: { id }, body: { bookmarked } });

async function edit(id, change) {
  await server.core.db.update(questions).set(change).where(eq(questions.id, id));
  await bankChanged(server.core);
}

it('lists practice questions alone, unseen first, and filters them', async () => {
  const { topicId, ids } = await addPractice(server, 3, { difficulty: 1 });
  const [solved, missed, easy] = ids;
  const [hard] = (await addPractice(server, 1, { topicId, difficulty: 3 })).ids;
  await addPractice(server, 2, { topicId, pool: 'TEST' });
  const user = await server.signIn();
  await practise(user, solved, 0);
  await practise(user, solved, 1, { at: toIso(server.clock.now() - HOUR) });
  await practise(user, missed, 1);
  await bookmark(user, hard);

  expect((await pageOf(user, topicId)).items).toMatchObject([
    { id: easy, lastCorrect: null, correctIndex: 0, bookmarked: false },
    { id: hard, bookmarked: true },
    { id: missed, lastCorrect: false },
    { id: solved, lastCorrect: true },
  ]);
  expect(idsOf(await pageOf(user, topicId, { show: 'wrong' }))).toEqual([missed]);
  expect(idsOf(await pageOf(user, topicId, { show: 'bookmarked' }))).toEqual([hard]);
  expect(idsOf(await pageOf(user, topicId, { show: 'new', difficulty: '1' }))).toEqual([easy]);
  await expect(pageOf(user, 'nothing')).rejects.toThrow('404 There is no such topic.');
});

it('pages without splitting a set, or skipping any question when a page is answered', async () => {
  const { topicId, ids } = await addPractice(server, PRACTICE_LIMITS.questionsPerPage - 1);
  const set = (await addPractice(server, 3, { topicId, passage: 'A passage' })).ids;
  const rest = (await addPractice(server, 2, { topicId })).ids;
  const user = await server.signIn();
  const first = await pageOf(user, topicId);
  expect(idsOf(first)).toEqual([...ids, ...set]);
  expect(first.sets).toMatchObject([{ passage: 'A passage' }]);
  await practise(user, ids[0], 0);
  const second = await pageOf(user, topicId, { cursor: first.next });
  expect([idsOf(second), second.next]).toEqual([[...rest, ids[0]], undefined]);
});

it('sends no word of a premium question without a pass', async () => {
  const { topicId, ids } = await addPractice(server, 2, { premium: true, passage: 'A passage' });
  const user = await server.signIn();
  await bookmark(user, ids[0]);
  for (const page of [
    await user.send(listTopicQuestions, { params: { id: topicId } }),
    await user.send(listBookmarks),
  ]) {
    expect(page.response.body).toContain('"locked":true');
    expect(page.response.body).not.toMatch(/Stem|First|Explanation|correctIndex|A passage/);
  }
  await expect(user.call(getSharedQuestion, { params: { id: ids[0] } })).rejects.toThrow(/^403/);
  await server.changeUser(user.id, { premiumUntil: server.clock.now() });
  expect((await user.call(getSharedQuestion, { params: { id: ids[0] } })).sets).toHaveLength(1);
  expect((await pageOf(user, topicId)).items).toMatchObject([{ locked: false }, { locked: false }]);
});

it('opens a premium question for the day that it is one of the daily four', async () => {
  const { topicId, ids } = await addPractice(server, 4, { premium: true });
  const [admin, user] = [await server.signInAdmin(), await server.signIn()];
  await admin.call(publishDailyFour, {
    params: { day: indianDate(server.clock.now()) },
    body: { questionIds: ids },
  });
  expect((await pageOf(user, topicId)).items[0].locked).toBe(false);
  expect(await practise(user, ids[0], 0)).toEqual({ correct: true });
  server.clock.advance(DAY);
  expect((await pageOf(user, topicId)).items[0].locked).toBe(true);
  await expect(practise(user, ids[1], 0)).rejects.toThrow(/^403/);
});

it('keeps done counts right as questions are archived, restored and moved', async () => {
  const [from, to, user] = [
    await addPractice(server, 2),
    await addPractice(server, 1),
    await server.signIn(),
  ];
  const done = async ({ topicId }) => topicOf(user, topicId).then(({ done, total }) => `${done}/${total}`);
  await practise(user, from.ids[0], 0);
  await bookmark(user, from.ids[0]);
  await edit(from.ids[0], { archived: true });
  expect([await done(from), idsOf(await user.call(listBookmarks))]).toEqual(['0/1', []]);
  await edit(from.ids[0], { archived: false });
  expect(await done(from)).toBe('1/2');
  await edit(from.ids[0], { topicId: to.topicId });
  expect([await done(from), await done(to)]).toEqual(['0/1', '1/2']);
});

it('names when a topic was last practised, and its open test', async () => {
  const [{ topicId, ids }, user] = [await addPractice(server, 1), await server.signIn()];
  const questionIds = await addQuestions(server, 2, { topicId, pool: 'TEST' });
  const test = await addTest(server, { topicId, questionIds });
  await practise(user, ids[0], 0);
  expect(await topicOf(user, topicId)).toMatchObject({
    testId: test.id,
    lastPractisedAt: toIso(server.clock.now()),
  });
  server.clock.advance(HOUR);
  expect((await topicOf(user, topicId)).testId).toBeNull();
});

it('keeps bookmarks, the latest first, of practice questions alone and up to a limit', async () => {
  const [{ ids }, user] = [await addPractice(server, PRACTICE_LIMITS.bookmarks + 1), await server.signIn()];
  const [first, second, third, ...rest] = ids;
  for (const id of [first, second, second]) await bookmark(user, id);
  expect(idsOf(await user.call(listBookmarks))).toEqual([second, first]);
  await expect(bookmark(user, (await addTest(server)).questionIds[0])).rejects.toThrow(/^404/);
  await server.core.db.insert(bookmarks).values(rest.map((questionId) => ({ userId: user.id, questionId })));
  await expect(bookmark(user, third)).rejects.toThrow(/^409 .*2,000/);
  await bookmark(user, first, false);
  await bookmark(user, third);
  const page = await user.call(listBookmarks);
  const next = await user.call(listBookmarks, { query: { cursor: page.next } });
  expect([...idsOf(page), ...idsOf(next)]).toEqual([third, ...rest.toReversed().slice(0, 59)]);
});

it.each([true, false])(
  'counts a first answer, and drops it with its question (catalogue loaded: %s)',
  async (loaded) => {
    const { topicId, ids } = await addPractice(server, 3);
    const user = await server.signIn();
    if (loaded) await topicOf(user, topicId);
    for (const id of ids.slice(0, 2)) await practise(user, id, 0);
    expect(knownEdition(server.core, topicId) !== '').toBe(loaded);
    expect(await topicOf(user, topicId)).toMatchObject({ done: 2, total: 3 });
    await edit(ids[0], { archived: true });
    expect(await topicOf(user, topicId)).toMatchObject({ done: 1, total: 2 });
  },
);
