import * as api from '@mba/domain/api/admin-tests';
import { startAttempt } from '@mba/domain/api/attempts';
import { getTest, listTests } from '@mba/domain/api/tests';
import { HOUR, toIso } from '@mba/domain/india-time';
import { expect, it } from 'vitest';
import { addQuestions, addTest, takeTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const [admin, user] = [await server.signInAdmin(), await server.signIn()];
const add = (count, fields?) => addQuestions(server, count, { pool: 'TEST', ...fields });
const draft = (questionIds, fields?) => ({
  ...{ title: 'Mock', kind: 'GRAND', exam: 'XAT', questionIds, durationMin: 30, premium: false },
  ...{ opensAt: toIso(server.clock.now() - HOUR), closesAt: toIso(server.clock.now() + HOUR), ...fields },
});
const create = (...given) => admin.call(api.createTest, { body: draft(...given) });

it('hides a draft, and opens it at once when it is scheduled with a past opening', async () => {
  const params = await create(await add(2));
  expect(params.status).toBe('DRAFT');
  for (const endpoint of [getTest, startAttempt])
    expect((await user.send(endpoint, { params })).status).toBe(404);
  expect((await admin.call(api.scheduleTest, { params })).status).toBe('OPEN');
  expect((await user.call(startAttempt, { params })).questions).toHaveLength(2);
  const listed = async (exam) =>
    (await user.call(listTests, { query: { kind: 'GRAND', exam } })).items.map(({ id }) => id);
  expect([await listed('XAT'), await listed('CAT')]).toEqual([[params.id], []]);
});

it('names what is wrong with a paper, and takes none of its questions', async () => {
  const [good, set, [verbal]] = [
    await add(2),
    await add(3, { passage: 'Shared' }),
    await add(1, { section: 'VERBAL' }),
  ];
  const taken = (await addTest(server)).questionIds;
  const cases = [
    [[...good, 'nothing'], {}, '400 Question 3 (nothing) does not exist.'],
    [[...good, good[0]], {}, '400 A question is in the list twice.'],
    [[...good, taken[0]], {}, '409 Question 3 is already in another test.'],
    [
      await addQuestions(server, 1),
      {},
      '400 Question 1 is in the PRACTICE pool; this test takes TEST questions.',
    ],
    [good, { kind: 'LIVE' }, '400 Question 1 is in the TEST pool'],
    [await add(1, { premium: true }), {}, '400 Question 1 is premium'],
    [await add(1, { archived: true }), {}, '400 Question 1 is archived.'],
    [set.slice(0, 2), {}, '400 Question 1 is in a set, whose 3 questions must stay together and in order.'],
    [set.toReversed(), {}, '400 Question 1 is in a set'],
    [[good[0], verbal, good[1]], { sectionTimesMin: [15, 15] }, "400 With section times, each section's"],
    [good, { sectionTimesMin: [15, 15] }, '400 Give one time for each section; this paper has 1.'],
    [[...good, verbal], { sectionTimesMin: [15, 10] }, '400 The section times must add up to the duration.'],
    [good, { closesAt: toIso(server.clock.now() - HOUR) }, '400 The test must close after it opens.'],
    [good, { topicId: 'nothing' }, '404 There is no such topic.'],
  ];
  for (const [questionIds, fields, message] of cases)
    await expect(create(questionIds, fields)).rejects.toThrow(message);
  expect((await create([...good, ...set, verbal], { sectionTimesMin: [20, 10] })).sections).toEqual([
    { section: 'QUANT', count: 5 },
    { section: 'VERBAL', count: 1 },
  ]);
});

it('changes or deletes a test only until it opens', async () => {
  const [first, second] = await add(2);
  const later = { opensAt: toIso(server.clock.now() + 1000) };
  const params = await create([first], later);
  await admin.call(api.scheduleTest, { params });
  await user.send(startAttempt, { params });
  expect((await admin.call(api.updateTest, { params, body: draft([second], later) })).status).toBe('DRAFT');
  await admin.call(api.deleteTest, { params: await create([first]) });
  await admin.call(api.scheduleTest, { params });
  server.clock.advance(1000);
  await expect(admin.call(api.updateTest, { params, body: draft([first]) })).rejects.toThrow(
    '409 This test has opened',
  );
  await expect(admin.call(api.deleteTest, { params })).rejects.toThrow('409 This test has opened');
  expect((await user.call(startAttempt, { params })).questions.map(({ id }) => id)).toEqual([second]);
});

it('pages scores through ties and negative marks, each taker once', async () => {
  const test = await addTest(server, { counts: [1] });
  await Promise.all(
    Array.from({ length: 230 }, async (_, index) =>
      takeTest(server, await server.signIn(), test.id, +(index < 20), +(index >= 20)),
    ),
  );
  const rows = [];
  let cursor;
  do {
    const page = await admin.call(api.listTestScores, { params: test, query: { cursor } });
    rows.push(...page.items);
    cursor = page.next;
  } while (cursor);
  expect(new Set(rows.map(({ attemptId }) => attemptId)).size).toBe(230);
  expect(rows.map(({ score, rank }) => [score, rank])).toEqual([
    ...Array(20).fill([3, 1]),
    ...Array(210).fill([-1, 21]),
  ]);
});
