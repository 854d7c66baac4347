import type { PracticeFilter, PracticeQuestions } from '@mba/domain/api/practice';
import { groupSets, groupsToFill, practiceOrder } from '@mba/domain/practice-order';
import { withUnsent } from '@/src/services/practice-outbox';

/** About ten minutes' work. A sitting runs over to finish a set. */
export const SITTING_SIZE = 10;

/** Pages as one list, with what this phone has not sent yet. A question that moved between pages appears once. */
export function joinPages(pages: PracticeQuestions[] = []): PracticeQuestions {
  const byId = new Map(pages.flatMap(({ items }) => items).map((question) => [question.id, question]));
  return { items: withUnsent([...byId.values()]), sets: pages.flatMap(({ sets }) => sets) };
}

/**
 * The next sitting from the questions on the phone, leaving out those `covered` in this visit.
 * One locked question follows the last open ones, to stand for the rest.
 */
export function nextSitting(
  held: PracticeQuestions,
  filter: PracticeFilter,
  covered: string[],
): PracticeQuestions {
  const left = held.items.filter(({ id }) => !covered.includes(id));
  const groups = practiceOrder(left, filter).map(({ questions }) => questions);
  const open = groups.filter((group) => group.some(({ locked }) => !locked));
  const taken = groupsToFill(open, SITTING_SIZE);
  const locked = taken === open.length ? (groups[open.length]?.slice(0, 1) ?? []) : [];
  return { items: [...open.slice(0, taken).flat(), ...locked], sets: held.sets };
}

export const hasOpen = ({ items }: PracticeQuestions) => items.some(({ locked }) => !locked);

/** Where a half-done set was left, or else the start. */
export const firstUnseen = ({ items }: PracticeQuestions) =>
  Math.max(
    0,
    items.findIndex(({ locked, lastCorrect }) => !locked && lastCorrect === null),
  );

/** The next sitting from a list that the server has put in order. */
export function nextInOrder({ items, sets }: PracticeQuestions, covered: string[]): PracticeQuestions {
  const groups = groupSets(items.filter(({ id }) => !covered.includes(id)));
  return { items: groups.slice(0, groupsToFill(groups, SITTING_SIZE)).flat(), sets };
}
