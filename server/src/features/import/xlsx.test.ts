import { importQuestions } from '@mba/domain/api/import';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { addQuestions } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';
import { BYTES_WORTH_A_THREAD } from './xlsx-grid';

const server = await serverForSuite();
const admin = await server.signInAdmin();
await addQuestions(server, 1);
const preview = (content) =>
  admin.call(importQuestions, {
    query: { topicId: 'test-quant', pool: 'TEST', dryRun: 'true' },
    file: { name: 'sheet.xlsx', content },
  });
const workbook = (rows) => writeXlsx(rows).toBuffer();
const HEADER = ['Question', 'Option A', 'Option B', 'Option C', 'Option D', 'Correct answer'];
const question = (stem) => [stem, ...'wxyz', 'B'];

function edited(content, path, change) {
  const parts = unzipSync(content);
  return zipSync({ ...parts, [path]: Buffer.from(change(Buffer.from(parts[path]).toString())) });
}

test('gives numbers as they are shown, and names a date', async () => {
  const shown = [{ value: 0.25, format: '0%' }, { value: 1.5, format: '0.00' }, 0.1 + 0.2, 7];
  const date = { value: new Date(0), format: 'd-mmm' };
  const report = await preview(
    await workbook([
      ['Q', ...shown, 'A'],
      ['R', date, 1, 2, 3, 'A'],
    ]),
  );
  expect(report.sample[0].options).toEqual(['25%', '1.50', '0.3', '7']);
  expect(report.problems).toEqual([{ row: 2, message: expect.stringContaining('date') }]);
});

test('a merged title is skipped, and a cell merged down belongs to each row as it is shown', async () => {
  const report = await preview(
    await workbook([
      [{ value: 'March', columnSpan: 3 }, null, null],
      ['Passage', ...HEADER],
      [{ value: 'Shared', rowSpan: 2 }, 'One', { value: 0.25, format: '0%', rowSpan: 2 }, ...'xyzA'],
      [null, 'Two', null, ...'xyzA'],
      [null, ...question('Three')],
    ]),
  );
  expect(report.problems).toEqual([]);
  expect(report.sample.map(({ row, passage, options }) => [row, passage, options[0]])).toEqual([
    [3, 'Shared', '25%'],
    [4, 'Shared', '25%'],
    [5, null, 'w'],
  ]);
});

test('of several sheets, reads the first visible one with questions and names the others', async () => {
  const sheets = await workbook([
    { sheet: 'Old', data: [HEADER, question('Hidden')] },
    { sheet: 'Notes', data: [['Fill in the next sheet']] },
    { sheet: 'Quant', data: [HEADER, question('Wanted')] },
    { sheet: 'Verbal', data: [HEADER, question('Later')] },
  ]);
  const report = await preview(
    edited(sheets, 'xl/workbook.xml', (xml) => xml.replace('name="Old"', '$& state="hidden"')),
  );
  expect(report.sample.map(({ stem }) => stem)).toEqual(['Wanted']);
  expect(report.notes[0]).toContain('Only the sheet "Quant" was read, and not "Notes", "Verbal".');
});

test("reads Excel's escapes for a carriage return and for an underscore", async () => {
  const file = edited(await workbook([question('Stem')]), 'xl/sharedStrings.xml', (xml) =>
    xml.replace('Stem', 'One_x000D_\ntwo _x005F_x0041_'),
  );
  expect((await preview(file)).sample[0].stem).toBe('One\ntwo _x0041_');
});

test('refuses a small workbook that unpacks past the limit, and one that is cut short', async () => {
  const whole = await workbook([question('Q')]);
  const padded = edited(whole, 'xl/sharedStrings.xml', (xml) => xml + ' '.repeat(60 << 20));
  await expect(preview(padded)).rejects.toThrow(/413.*60 MB once unpacked/);
  await expect(preview(whole.subarray(0, whole.length >> 1))).rejects.toThrow(/400.*Save As/);
});

test('a workbook that is large enough for a thread is read and refused as a small one is', async () => {
  const padded = (content) =>
    edited(content, 'xl/sharedStrings.xml', (xml) => xml + ' '.repeat(BYTES_WORTH_A_THREAD));
  const small = await workbook([
    ['Q', { value: 0.25, format: '0%' }, true, ' y ', 7, 'A'],
    ['R', { value: new Date(0), format: 'd-mmm' }, 1, 2, 3, 'A'],
  ]);
  const report = await preview(padded(small));
  expect(report).toMatchObject({ imported: 1, problems: [{ row: 2 }] });
  expect(report).toEqual(await preview(small));

  const unknownType = edited(small, 'xl/worksheets/sheet1.xml', (xml) => xml.replace('t="b"', 't="x"'));
  for (const file of [unknownType, padded(unknownType)])
    await expect(preview(file)).rejects.toThrow(/400.*Save As/);
});
