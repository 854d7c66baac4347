import { randomUUID } from 'node:crypto';
import * as api from '@mba/domain/api/admin-bank';
import { getLiveOverview, rekeyQuestion } from '@mba/domain/api/admin-tests';
import { startAttempt } from '@mba/domain/api/attempts';
import { SECTIONS } from '@mba/domain/exams';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { practiceLogs } from '../../db/schema/practice';
import { addQuestions, addTest } from '../../testing/papers';
import { startServer } from '../../testing/server';
import { planLiveTests } from '../live/automatic';

let server, admin;
beforeAll(async () => {
  server = await startServer();
  admin = await server.signInAdmin();
  for (const section of SECTIONS) await addQuestions(server, 1, { section });
});
afterAll(() => server.close());

const DRAFT = {
  topicId: 'test-quant',
  pool: 'TEST',
  stem: ' 2 + 2? ',
  options: [...'4567'],
  correctIndex: 0,
};
const create = (fields = {}) => admin.call(api.createQuestion, { body: { ...DRAFT, ...fields } });
const on = (endpoint, id, body?) => admin.call(endpoint, { params: { id }, body });
const edit = async (id, fields) =>
  on(api.updateQuestion, id, { ...(await on(api.getQuestion, id)), ...fields });

describe('a question', () => {
  test('is stored as typed, even when it repeats another', async () => {
    const [first, second] = [await create(), await create()];
    expect(first).toMatchObject({ ...DRAFT, explanation: '', difficulty: 2, premium: false, used: false });
    expect(second.id).not.toBe(first.id);
  });

  test('needs a topic, a set and an image that exist', async () => {
    await expect(create({ topicId: 'none' })).rejects.toThrow('404 There is no such topic.');
    await expect(create({ setId: 'none' })).rejects.toThrow('404 There is no such set.');
    await expect(create({ imageUrl: '/images/none' })).rejects.toThrow('400 That image is not available.');
  });

  test('moves freely until it is used, but its key changes only by a re-key', async () => {
    const { id } = await create();
    const moved = { pool: 'PRACTICE', topicId: 'test-verbal', options: [...'4765'] };
    expect(await edit(id, moved)).toMatchObject({ ...moved, section: 'VERBAL' });
    await expect(edit(id, { correctIndex: 1 })).rejects.toThrow('409 A key changes only through a re-key.');
    await expect(edit(id, { correctIndex: null })).rejects.toThrow('409');
    await on(rekeyQuestion, id, { correctIndex: null });
    expect(await edit(id, { stem: 'Reworded' })).toMatchObject({ stem: 'Reworded', correctIndex: null });
  });

  test('in a test keeps its pool, topic, option order and price', async () => {
    const { id } = await create();
    await addTest(server, { questionIds: [id] });
    await expect(edit(id, { pool: 'PRACTICE' })).rejects.toThrow('keeps its pool');
    await expect(edit(id, { topicId: 'test-verbal' })).rejects.toThrow('keeps its topic');
    await expect(edit(id, { options: ['5', ' 4', '6', '7'] })).rejects.toThrow('options keep their letters');
    await expect(edit(id, { options: ['8', '4', '6', '7'] })).rejects.toThrow('options keep their letters');
    await expect(edit(id, { premium: true })).rejects.toThrow('free test "Trial paper"');
  });

  test('is used once it has been answered in practice', async () => {
    const { id, topicId, section } = await create({ pool: 'PRACTICE' });
    const answer = { chosenIndex: 0, correct: true, pays: true, at: server.core.now(), secondsTaken: 5 };
    await server.core.db
      .insert(practiceLogs)
      .values({ ...answer, userId: admin.id, id: randomUUID(), questionId: id, topicId, section });
    await expect(edit(id, { pool: 'TEST' })).rejects.toThrow('keeps its pool');
  });

  test('reaches takers with its corrected wording, and stays in its test when archived', async () => {
    const { id } = await create();
    const paper = await addTest(server, { questionIds: [id] });
    const start = async () => (await server.signIn()).call(startAttempt, { params: { id: paper.id } });
    await start();
    const wording = { stem: 'What is 2 + 2?', options: ['Four', '5', '6', '7'] };
    await edit(id, wording);
    expect((await on(api.archiveQuestion, id)).archived).toBe(true);
    expect((await start()).questions).toMatchObject([wording]);
    expect((await on(api.restoreQuestion, id)).archived).toBe(false);
  });
});

describe('a set', () => {
  const PASSAGE = { topicId: 'test-quant', pool: 'TEST', passage: 'Five friends sit in a row.' };
  async function setOfTwo() {
    const { id } = await admin.call(api.createSet, { body: PASSAGE });
    return { id, questionIds: [(await create({ setId: id })).id, (await create({ setId: id })).id] };
  }

  test('shares its topic and pool with its questions, which move with it', async () => {
    const { id, questionIds } = await setOfTwo();
    await expect(create({ setId: id, pool: 'LIVE' })).rejects.toThrow("the set's topic and pool");
    await expect(edit(questionIds[0], { topicId: 'test-dilr' })).rejects.toThrow("the set's topic and pool");
    const place = { topicId: 'test-dilr', pool: 'PRACTICE' };
    const moved = await on(api.updateSet, id, { ...PASSAGE, ...place });
    expect(moved.questions).toMatchObject(questionIds.map((id) => ({ id, ...place })));
  });

  test('in a test gains no question, loses none and stays where it is', async () => {
    const { id, questionIds } = await setOfTwo();
    const leftOut = await on(api.archiveQuestion, (await create({ setId: id })).id);
    await addTest(server, { questionIds });
    await expect(create({ setId: id })).rejects.toThrow('cannot gain a question');
    await expect(edit((await create()).id, { setId: id })).rejects.toThrow('cannot gain a question');
    await expect(on(api.restoreQuestion, leftOut.id)).rejects.toThrow('cannot gain a question');
    await expect(edit(questionIds[0], { setId: null })).rejects.toThrow('cannot join or leave a set');
    await expect(on(api.updateSet, id, { ...PASSAGE, pool: 'LIVE' })).rejects.toThrow(
      'keeps its topic and pool',
    );
    expect((await on(api.updateSet, id, { ...PASSAGE, passage: 'Six.' })).passage).toBe('Six.');

    const archivedAfter = async (endpoint) =>
      (await on(endpoint, id)).questions.map(({ archived }) => archived);
    expect(await archivedAfter(api.archiveSet)).toEqual([true, true, true]);
    expect(await archivedAfter(api.restoreSet)).toEqual([false, false, true]);
  });

  test('holds at most 20 questions', async () => {
    const [id] = await addQuestions(server, 19, { pool: 'TEST', passage: 'A long set.' });
    const { setId } = await on(api.getQuestion, id);
    await create({ setId });
    await expect(create({ setId })).rejects.toThrow('at most 20 questions');
  });
});

test('an automatic live test is drawn again after a change to its questions, until it opens', async () => {
  for (const section of SECTIONS) await addQuestions(server, 12, { section, pool: 'LIVE' });
  async function tonight() {
    await planLiveTests(server.core);
    return (await admin.call(getLiveOverview)).tests[0].questionIds;
  }
  const [archived, moved] = await tonight();
  expect((await on(api.getQuestion, moved)).used).toBe(false);
  await on(api.archiveQuestion, archived);
  await tonight();
  await edit(moved, { pool: 'PRACTICE' });
  const redrawn = await tonight();
  expect(redrawn).toHaveLength(12);
  expect(redrawn.filter((id) => id === archived || id === moved)).toEqual([]);

  server.clock.set('2027-03-01T20:00');
  await expect(edit(redrawn[0], { pool: 'PRACTICE' })).rejects.toThrow('keeps its pool');
  await on(api.archiveQuestion, redrawn[0]);
  expect(await tonight()).toEqual(redrawn);
});
