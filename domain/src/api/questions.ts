import { z } from 'zod';
import { POOLS } from '../exams';
import { LIMITS } from '../limits';
import { id, imageUrl, optionalText, optionIndex, requiredText, section } from './common';

/** A question as a taker sees it: no key and no explanation. */
export const shownQuestion = z.object({
  id: z.string(),
  section,
  topicId: z.string(),
  setId: z.string().nullable(),
  stem: z.string(),
  imageUrl: z.string().nullable(),
  options: z.array(z.string()),
});
export type ShownQuestion = z.infer<typeof shownQuestion>;

/** `correctIndex` is null for a voided question. */
export const solvedQuestion = shownQuestion.extend({
  correctIndex: z.int().nullable(),
  explanation: z.string(),
  difficulty: z.int(),
});
export type SolvedQuestion = z.infer<typeof solvedQuestion>;

/** The passage, table or chart that a set's questions share. */
export const shownSet = z.object({ id: z.string(), passage: z.string(), imageUrl: z.string().nullable() });
export type ShownSet = z.infer<typeof shownSet>;

export const passage = requiredText('The passage', LIMITS.passage);

const A_DIFFICULTY = 'Difficulty is 1, 2 or 3.';
export const difficulty = z.int(A_DIFFICULTY).min(1, A_DIFFICULTY).max(3, A_DIFFICULTY);

/** The rules for a new question, whether it comes from an admin, a spreadsheet or the starter bank. */
export const questionDraft = z.object({
  topicId: id,
  pool: z.enum(POOLS, `The pool is one of ${POOLS.join(', ')}.`),
  setId: id.nullish(),
  stem: requiredText('The question', LIMITS.stem),
  imageUrl: imageUrl.nullish(),
  options: z
    .array(requiredText('An option', LIMITS.option))
    .length(4, 'A question has exactly four options.')
    .refine(
      (options) => new Set(options.map((option) => option.trim())).size === options.length,
      'Two options are identical.',
    ),
  correctIndex: optionIndex,
  explanation: optionalText('The explanation', LIMITS.explanation).default(''),
  difficulty: difficulty.default(2),
  premium: z.boolean().default(false),
});
export type QuestionDraft = z.infer<typeof questionDraft>;
