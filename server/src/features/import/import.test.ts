import { readFileSync } from 'node:fs';
import { importQuestions } from '@mba/domain/api/import';
import { sql } from 'drizzle-orm';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { addQuestions } from '../../testing/papers';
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

test('a workbook gives numbers as they are shown, and names a date', async () => {
  const shown = [{ value: 0.25, format: '0%' }, { value: 1.5, format: '0.00' }, 0.1 + 0.2, 7];
  const date = { value: new Date(0), format: 'd-mmm' };
  const report = await load(
    await writeXlsx([
      ['Q', ...shown, 'A'],
      ['R', date, 1, 2, 3, 'A'],
    ]).toBuffer(),
  );
  expect(report.sample[0].options).toEqual(['25%', '1.50', '0.3', '7']);
  expect(report.problems).toEqual([{ row: 2, message: expect.stringContaining('date') }]);
});

test('two imports at once add one set, and an edited question is not added again', async () => {
  const file = `${HEADER},Passage\nOne,w,x,y,z,A,Shared\nTwo,w,x,y,z,A,Shared`;
  const both = await Promise.all([load(file, 'false'), load(file, 'false')]);
  expect(both.map(({ imported }) => imported).sort()).toEqual([0, 2]);
  expect((await server.core.db.execute(sql`select id from question_sets`)).rows).toHaveLength(1);
  await server.core.db.execute(sql`update questions set stem = id, archived = true`);
  expect(await load(file, 'false')).toMatchObject({ imported: 0, repeated: 2 });
});

test('refuses what is unreadable or past a limit', async () => {
  await expect(load(Buffer.from('Q,é,x,y,z,A', 'latin1'))).rejects.toThrow(/400.*CSV UTF-8/);
  await expect(load('Q,w,x,y,z,A\n'.repeat(20_001))).rejects.toThrow(/413.*20,000/);
  await expect(load(zipSync({ 'a.xml': new Uint8Array(61 << 20) }))).rejects.toThrow(/413.*unpacked/);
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
