import { readFileSync } from 'node:fs';
import { getQuestion, getSet, updateQuestion, updateSet } from '@mba/domain/api/admin-bank';
import { getImportTemplate, importQuestions } from '@mba/domain/api/import';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addQuestions, addTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const admin = await server.signInAdmin();
await addQuestions(server, 1);
const load = (content, dryRun = 'true') =>
  admin.call(importQuestions, {
    query: { topicId: 'test-quant', pool: 'TEST', dryRun },
    file: { name: 'sheet', content },
  });
const HEADER = 'Question,Option A,Option B,Option C,Option D,Correct answer';

test.each([
  'Q?,w,x,y,z,B',
  'Q?, w, "x", y, z, B',
  'Q?\tw\tx\ty\tz\t(b)',
  '\uFEFFTitle\r\n\r\nANSWER;a;b;c;d;stem\r\nx;w;x;y;z;Q?\r\n',
  'question,choice0,choice1,choice2,choice3,answer\nQ?,w,x,y,z,1',
])('reads %j', async (file) => {
  expect((await load(file)).sample).toMatchObject([
    { stem: 'Q?', options: [...'wxyz'], correctIndex: 1, difficulty: 2 },
  ]);
});

test.each([
  ['Q,w,x,y,z,2', 'from 0 or from 1'],
  ['Q,w,x,y,z,', 'missing'],
  ['Q,w,w,y,z,A', 'identical'],
  ['Q,w,x,y,z,v,A', 'fifth'],
  ['Q,2-Jan,x,y,z,A', 'date'],
  ['"Two\nlines",a,A,b,c,D', 'repeats row 2'],
])('names %j', async (row, cause) => {
  expect(await load(`${HEADER}\n"Two\nlines",a,A,b,c,D\n\n${row}`)).toMatchObject({
    imported: 1,
    problems: [{ row: 4, message: expect.stringContaining(cause) }],
  });
});

test('the template imports cleanly, with every column read', async () => {
  const { text } = await admin.call(getImportTemplate);
  const report = await load(text);
  expect(report).toMatchObject({ imported: 1, problems: [], notes: ['Row 1 is the header.'] });
  expect(report.sample).toMatchObject([
    { options: ['₹45', '₹90', '₹100', '₹225'], correctIndex: 1, difficulty: 1, premium: false },
  ]);
});

test('two imports at once add one set, and an edited question is not added again', async () => {
  const file = `${HEADER},Passage\nOne,w,x,y,z,A,Shared\nTwo,w,x,y,z,A,Shared`;
  const both = await Promise.all([load(file, 'false'), load(file, 'false')]);
  expect(both.map(({ imported }) => imported).sort()).toEqual([0, 2]);
  expect((await server.core.db.execute(sql`select id from question_sets`)).rows).toHaveLength(1);
  await server.core.db.execute(sql`update questions set stem = id, archived = true`);
  expect(await load(file, 'false')).toMatchObject({ imported: 0, repeated: 2 });
});

test('knows a written question as it reads now, after an edit to it or to its passage', async () => {
  const [id] = await addQuestions(server, 1, { stem: 'Before', options: [...'wxyz'], passage: 'Old' });
  const file = `${HEADER},Passage\nBefore,w,x,y,z,A,Old\nAfter,w,x,y,z,A,Old\nAfter,w,x,y,z,A,New`;
  const rowsInBank = async () => (await load(file)).problems.map(({ row }) => row);
  expect(await rowsInBank()).toEqual([2]);

  const question = await admin.call(getQuestion, { params: { id } });
  await admin.call(updateQuestion, { params: { id }, body: { ...question, stem: 'After' } });
  expect(await rowsInBank()).toEqual([3]);

  const params = { id: question.setId };
  await admin.call(updateSet, {
    params,
    body: { ...(await admin.call(getSet, { params })), passage: 'New' },
  });
  expect(await rowsInBank()).toEqual([4]);
});

test('knows every question of a bank that takes several slices', async () => {
  const ids = await addQuestions(server, 1100);
  const file = ids.map((id) => `Stem of ${id},First,Second,Third,Fourth,A`).join('\n');
  expect(await load(file)).toMatchObject({ imported: 0, repeated: 1100 });
});

test('a row joins the set with its passage, unless a test holds that set', async () => {
  const [free] = await addQuestions(server, 1, { pool: 'TEST', passage: 'Free  passage' });
  const questionIds = await addQuestions(server, 1, { pool: 'TEST', passage: 'Held passage' });
  await addTest(server, { questionIds });
  await load(`${HEADER},Passage\nJoins,w,x,y,z,A,Free passage\nApart,w,x,y,z,A,Held passage`, 'false');
  async function setSizeOf(id) {
    const { setId } = await admin.call(getQuestion, { params: { id } });
    return (await admin.call(getSet, { params: { id: setId } })).questions.length;
  }
  expect([await setSizeOf(free), await setSizeOf(questionIds[0])]).toEqual([2, 1]);
});

test('refuses what is unreadable or past a limit', async () => {
  await expect(load(Buffer.from('Q,é,x,y,z,A', 'latin1'))).rejects.toThrow(/400.*CSV UTF-8/);
  await expect(load('Q,w,x,y,z,A\n'.repeat(20_001))).rejects.toThrow(/413.*20,000/);
});

test.skipIf(!process.env.CHECK_DATA_DIR).each([
  ['elementary', 374, 4],
  ['high_school', 270, 0],
])('imports the %s questions', async (name, imported, named) => {
  const report = await load(
    readFileSync(`${process.env.CHECK_DATA_DIR}/questions/${name}_mathematics_test.csv`),
    'false',
  );
  expect([report.imported, report.problems.length]).toEqual([imported, named]);
});
