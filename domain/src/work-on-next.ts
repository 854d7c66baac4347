export const WORK_ON_NEXT = {
  /** With fewer answers, accuracy says more about luck than about the topic. */
  leastAnswers: 5,
  /** A topic at this accuracy or above needs no suggesting. */
  strongPercent: 80,
  topics: 3,
} as const;

interface Tally {
  attempted: number;
  correct: number;
}

/** The lowest accuracy first; between equals, the one with more answers behind it. */
export const weakestFirst = (one: Tally, other: Tally): number =>
  one.correct * other.attempted - other.correct * one.attempted || other.attempted - one.attempted;

export function workOnNext<Topic extends Tally>(topics: Topic[]): Topic[] {
  const { leastAnswers, strongPercent } = WORK_ON_NEXT;
  return topics
    .filter(
      ({ attempted, correct }) => attempted >= leastAnswers && 100 * correct < strongPercent * attempted,
    )
    .sort(weakestFirst)
    .slice(0, WORK_ON_NEXT.topics);
}
