import type { ReviewedQuestion } from '@mba/domain/api/results';

export const REVIEW_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'wrong', label: 'Wrong' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'marked', label: 'Marked' },
] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number]['value'];

/** A link can name any filter. */
export const asFilter = (text?: string): ReviewFilter =>
  REVIEW_FILTERS.find(({ value }) => value === text)?.value ?? 'all';

export const filtered = (questions: ReviewedQuestion[], filter: ReviewFilter) =>
  questions.filter(
    ({ verdict, marked }) => filter === 'all' || (filter === 'marked' ? marked : verdict === filter),
  );
