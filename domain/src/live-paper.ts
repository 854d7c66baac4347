import type { Section } from './exams';

export const LIVE_PAPER = {
  sections: ['VERBAL', 'DILR', 'QUANT'] satisfies Section[],
  questionsPerSection: 4,
  durationMin: 30,
} as const;

/** A standalone question, or a whole set in order. */
export interface Unit {
  section: Section;
  questionIds: string[];
}

interface Queued {
  unit: Unit;
  place: number;
}

/** The earliest units that add up to exactly `size` questions. */
function earliestFit(candidates: Queued[], size: number): Queued[] | null {
  if (size === 0) return [];
  for (const [index, candidate] of candidates.entries()) {
    const left = size - candidate.unit.questionIds.length;
    const rest = left < 0 ? null : earliestFit(candidates.slice(index + 1), left);
    if (rest) return [candidate, ...rest];
  }
  return null;
}

function* sectionDraws(units: Unit[]): Generator<string[], void> {
  const size = LIVE_PAPER.questionsPerSection;
  const queued = units.map((unit, place) => ({ unit, place })).reverse();
  // One stack for each unit size: only the top few of each can be in the next draw.
  const stacks = Array.from({ length: size }, (_, index) =>
    queued.filter(({ unit }) => unit.questionIds.length === index + 1),
  );
  for (;;) {
    const candidates = stacks.flatMap((stack) => stack.slice(-size)).sort((a, b) => a.place - b.place);
    const drawn = earliestFit(candidates, size);
    if (!drawn) return;
    for (const { unit } of drawn) stacks[unit.questionIds.length - 1]?.pop();
    yield drawn.flatMap(({ unit }) => unit.questionIds);
  }
}

/** The question ids of each paper that these units can fill, drawing the earliest first and keeping sets whole. */
export function* livePapers(units: Unit[]): Generator<string[], void> {
  const draws = LIVE_PAPER.sections.map((name) =>
    sectionDraws(units.filter(({ section }) => section === name)),
  );
  for (;;) {
    const parts = draws.map((draw) => draw.next().value);
    if (parts.includes(undefined)) return;
    yield parts.flatMap((part) => part ?? []);
  }
}
