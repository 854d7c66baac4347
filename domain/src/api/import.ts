import { z } from 'zod';
import { POOLS } from '../exams';
import { id } from './common';
import { endpoint } from './endpoint';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * MB,
  /** What an XLSX file, which is a zip archive, may hold once unpacked. */
  unpackedBytes: 60 * MB,
  rows: 20_000,
  /** Rows with the empty ones counted too. */
  lines: 100_000,
  columns: 100,
  /** How many of the good rows a reply shows. */
  sampleRows: 20,
  perMinute: 200,
} as const;

/** A form's empty field means "not given". */
const orBlank = <Value extends z.ZodType>(value: Value) =>
  z.union([z.literal('').transform(() => undefined), value]).optional();

export const importQuery = z.object({
  /** For the rows that name no topic. */
  topicId: orBlank(id),
  /** For the rows that name no pool. */
  pool: orBlank(z.enum(POOLS)),
  /** The number of the first option, for numbered answers where the file does not show it. */
  answersFrom: orBlank(z.enum(['0', '1'])),
  dryRun: orBlank(z.enum(['true', 'false', '1', '0'])),
});

/** `row` is the number that the spreadsheet shows. */
export const rowProblem = z.object({ row: z.int(), message: z.string() });
export type RowProblem = z.infer<typeof rowProblem>;

export const importedRow = z.object({
  row: z.int(),
  topicId: z.string(),
  topicName: z.string(),
  pool: z.enum(POOLS),
  passage: z.string().nullable(),
  stem: z.string(),
  options: z.array(z.string()),
  correctIndex: z.int(),
  explanation: z.string(),
  difficulty: z.int(),
  premium: z.boolean(),
});
export type ImportedRow = z.infer<typeof importedRow>;

export const importReport = z.object({
  /** The questions added or, in a dry run, that a real run would add. */
  imported: z.int(),
  /** One for each row that adds nothing, in the file's order. */
  problems: z.array(rowProblem),
  /** The file's question rows: `imported` and `problems` together. */
  rows: z.int(),
  /** How many of the problems are only rows that the bank or the file already has. */
  repeated: z.int(),
  /** How the file was understood, in sentences: the header, ignored columns, numbered answers. */
  notes: z.array(z.string()),
  /** The first good rows, as they are stored. */
  sample: z.array(importedRow),
});
export type ImportReport = z.infer<typeof importReport>;

export const importQuestions = endpoint({
  method: 'POST',
  path: '/admin/api/questions/import',
  summary: 'Add questions from a CSV or XLSX file, or preview that with dryRun',
  query: importQuery,
  upload: { maxBytes: IMPORT_LIMITS.fileBytes },
  reply: importReport,
});

export const getImportTemplate = endpoint({
  method: 'GET',
  path: '/admin/api/import-template',
  summary: 'A CSV file to fill in; save `text` under `fileName`',
  reply: z.object({ fileName: z.string(), text: z.string() }),
});
