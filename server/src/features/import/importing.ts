import { IMPORT_LIMITS, type ImportReport, type importQuery, type RowProblem } from '@mba/domain/api/import';
import { MINUTE } from '@mba/domain/india-time';
import type { z } from 'zod';
import type { Core } from '../../core/core';
import { spend } from '../../core/rate-limit';
import { found, Refusal } from '../../core/refusal';
import { topics } from '../../db/schema/bank';
import { bankChanged } from '../bank/changed';
import { type Readings, styleOf } from './answers';
import { fingerprintOf, fingerprintsInBank } from './bank-index';
import { readCsv } from './csv';
import { answerOf, type Context, draftOf, topicFinder } from './drafts';
import { layoutOf } from './layout';
import { type NewQuestion, saveQuestions } from './saving';
import { Fault, type Row, slicesOf, tooManyRows } from './table';
import { isZip, readXlsx } from './xlsx';

type Query = z.output<typeof importQuery>;
type AnsweredRow = [Row, Readings];

const IN_THE_BANK = 'This question is already in the bank.';

/** Everything that holds for the file as a whole. */
async function understand(core: Core, content: Buffer, query: Query) {
  const allTopics = await core.db.select().from(topics);
  const topic = allTopics.find(({ id }) => id === query.topicId);
  if (query.topicId) found(topic, 'topic');

  const table = await (isZip(content) ? readXlsx(content, core.workbookThread) : readCsv(content));
  const layout = layoutOf(table.rows);
  if (layout.rows.length > IMPORT_LIMITS.rows) throw tooManyRows();
  if (!topic && layout.columns.topic === undefined)
    throw new Refusal('invalid', 'This file has no Topic column. Choose a topic for its questions.');

  const rows: AnsweredRow[] = [];
  for await (const slice of slicesOf(layout.rows))
    rows.push(...slice.map((row): AnsweredRow => [row, answerOf(row, layout)]));
  const byAdmin = query.answersFrom && ({ 0: 0, 1: 1 } as const)[query.answersFrom];
  const style = styleOf(
    rows.map(([, answer]) => answer),
    layout.numberedFrom,
    byAdmin,
  );

  const notes = [...table.notes, ...layout.notes];
  if (style.from !== undefined && style.numbers > 0 && rows.some(([, { number }]) => number !== undefined))
    notes.push(`Numbered answers count from ${style.from}, so ${style.from} is option A.`);
  if (!query.pool) notes.push('Questions that name no pool go to Practice, where aspirants see their keys.');
  const pool = query.pool ?? 'PRACTICE';
  const context: Context = { layout, style, topicsNamed: topicFinder(allTopics), topic, pool };
  return { rows, context, notes };
}

async function sortRows(core: Core, rows: AnsweredRow[], context: Context) {
  const sound: NewQuestion[] = [];
  const faults: RowProblem[] = [];
  for await (const slice of slicesOf(rows)) {
    for (const [row, answer] of slice) {
      const draft = draftOf(row, answer, context);
      if (draft instanceof Fault) faults.push({ row: row.number, message: draft.message });
      else sound.push({ ...draft, fingerprint: fingerprintOf(draft) });
    }
  }
  const inBank = await fingerprintsInBank(
    core,
    sound.map(({ fingerprint }) => fingerprint),
  );
  const fresh = new Map<string, NewQuestion>();
  const repeats: RowProblem[] = [];
  for (const question of sound) {
    const { row, fingerprint } = question;
    const earlier = fresh.get(fingerprint);
    if (earlier) repeats.push({ row, message: `This question repeats row ${earlier.row}.` });
    else if (inBank.has(fingerprint)) repeats.push({ row, message: IN_THE_BANK });
    else fresh.set(fingerprint, question);
  }
  return { fresh: [...fresh.values()], faults, repeats };
}

export async function importFile(
  core: Core,
  adminId: string,
  content: Buffer,
  query: Query,
): Promise<ImportReport> {
  const most = IMPORT_LIMITS.perMinute;
  const refusal = `You can import or preview at most ${most} files a minute.`;
  await spend(core.db, { key: `imports:${adminId}`, most, withinMs: MINUTE, refusal }, core.now());

  const { rows, context, notes } = await understand(core, content, query);
  const { fresh, faults, repeats } = await sortRows(core, rows, context);
  const saving = fresh.length > 0 && query.dryRun !== 'true' && query.dryRun !== '1';
  const overtaken = saving ? await saveQuestions(core, fresh) : new Set<number>();
  if (saving) await bankChanged(core);

  for (const row of overtaken) repeats.push({ row, message: IN_THE_BANK });
  const added = fresh.filter(({ row }) => !overtaken.has(row));
  return {
    imported: added.length,
    problems: [...faults, ...repeats].sort((one, other) => one.row - other.row),
    rows: rows.length,
    repeated: repeats.length,
    notes,
    sample: added.slice(0, IMPORT_LIMITS.sampleRows),
  };
}
