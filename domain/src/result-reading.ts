import type { Analysis } from './api/results';
import { SMALL_GROUP } from './percentile';

const GOOD_PERCENTILE = 90;

/** Two thirds of the marks, or the top tenth of a group that is large enough for that to mean something. */
export function isGoodResult(
  score: number,
  { maxScore, standing }: Pick<Analysis, 'maxScore' | 'standing'>,
): boolean {
  if (score <= 0) return false;
  if (3 * score >= 2 * maxScore) return true;
  return standing !== null && standing.takers >= SMALL_GROUP && standing.percentile >= GOOD_PERCENTILE;
}

/** The section with the lowest share of its marks, unless all are level. */
export function weakestSection<Part extends { score: number; maxScore: number }>(
  sections: Part[],
): Part | undefined {
  const share = ({ score, maxScore }: Part) => score / maxScore;
  const ranked = sections.filter(({ maxScore }) => maxScore > 0).sort((a, b) => share(a) - share(b));
  const [weakest] = ranked;
  return weakest && ranked.some((part) => share(part) > share(weakest)) ? weakest : undefined;
}

export interface ScoreBand {
  /** Both ends are in the band. */
  from: number;
  to: number;
  takers: number;
}

/** At most `most` bands of one width, holding every taker's score and the whole of `span`. */
export function scoreBands(
  distribution: Analysis['distribution'],
  span: number[],
  most: number,
): ScoreBand[] {
  const scores = [...span, ...distribution.map(({ score }) => score)];
  const lowest = Math.min(...scores);
  const count = Math.max(...scores) - lowest + 1;
  const width = Math.ceil(count / most);
  return Array.from({ length: Math.ceil(count / width) }, (_, place) => {
    const from = lowest + place * width;
    const to = from + width - 1;
    const within = distribution.filter(({ score }) => score >= from && score <= to);
    return { from, to, takers: within.reduce((sum, { takers }) => sum + takers, 0) };
  });
}
