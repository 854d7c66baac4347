import type { PracticeFilter, PracticeQuestion } from './api/practice';

export type Orderable = Pick<
  PracticeQuestion,
  'id' | 'setId' | 'seq' | 'difficulty' | 'locked' | 'lastCorrect' | 'bookmarked'
>;

export type Place = [rank: number, seq: number];

/** A standalone question, or a set in its order. */
export interface Unit<Question> {
  questions: Question[];
  place: Place;
}

const STAGES = { begun: 0, unseen: 1, wrong: 2, right: 3, locked: 4 };

function stageOf(questions: Orderable[]): number {
  const open = questions.filter(({ locked }) => !locked);
  if (open.length === 0) return STAGES.locked;
  const unseen = open.filter(({ lastCorrect }) => lastCorrect === null).length;
  if (unseen > 0) return unseen < open.length ? STAGES.begun : STAGES.unseen;
  return open.some(({ lastCorrect }) => !lastCorrect) ? STAGES.wrong : STAGES.right;
}

function placeOf(questions: Orderable[]): Place {
  const difficulty = questions.reduce((sum, question) => sum + question.difficulty, 0) / questions.length;
  return [stageOf(questions) * 1000 + Math.round(difficulty * 100), questions[0]?.seq ?? 0];
}

export const comparePlaces = (one: Place, other: Place): number => one[0] - other[0] || one[1] - other[1];

export function matchesFilter(question: Orderable, { difficulty, show }: PracticeFilter): boolean {
  if (difficulty && question.difficulty !== Number(difficulty)) return false;
  if (show === 'bookmarked') return question.bookmarked;
  return !show || question.lastCorrect === (show === 'new' ? null : false);
}

/** Gathers each set, in its order, where the first of its questions stood. */
export function groupSets<Question extends Pick<Orderable, 'setId' | 'seq'>>(questions: Question[]) {
  const groups: Question[][] = [];
  const sets = new Map<string, Question[]>();
  for (const question of questions) {
    const set = question.setId === null ? undefined : sets.get(question.setId);
    if (set) {
      set.push(question);
      continue;
    }
    const group = [question];
    groups.push(group);
    if (question.setId !== null) sets.set(question.setId, group);
  }
  for (const set of sets.values()) set.sort((one, other) => one.seq - other.seq);
  return groups;
}

/** A set left half done, then the unseen, the missed, the solved and the locked; each from easy to hard. */
export function practiceOrder<Question extends Orderable>(
  questions: Question[],
  filter: PracticeFilter,
): Unit<Question>[] {
  return groupSets(questions.filter((question) => matchesFilter(question, filter)))
    .map((group) => ({ questions: group, place: placeOf(group) }))
    .sort((one, other) => comparePlaces(one.place, other.place));
}

/** How many groups from the front it takes to reach `size` questions without splitting a set. */
export function groupsToFill(groups: unknown[][], size: number): number {
  let taken = 0;
  for (let count = 0; count < size && taken < groups.length; taken++) count += groups[taken]?.length ?? 0;
  return taken;
}
