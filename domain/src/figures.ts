import { type Marks, scoreOf } from './marking';
import { countScore, emptyHistogram, type Histogram } from './percentile';
import type { Sheet } from './sheet';

export interface QuestionFigures {
  /** Takers who chose each option. */
  chose: number[];
  /** Takers who spent time on it, and their total. */
  timed: number;
  timeMs: number;
}

/** Everything that the first attempts at a test add up to. Its size does not grow with the takers. */
export interface Figures {
  overall: Histogram;
  sections: Histogram[];
  questions: QuestionFigures[];
}

export function emptyFigures(sectionSizes: number[]): Figures {
  const size = sectionSizes.reduce((sum, count) => sum + count, 0);
  return {
    overall: emptyHistogram(size),
    sections: sectionSizes.map(emptyHistogram),
    questions: Array.from({ length: size }, () => ({ chose: [0, 0, 0, 0], timed: 0, timeMs: 0 })),
  };
}

/** Adds a first attempt to the figures, or takes it out when `sign` is −1. */
export function countAttempt(figures: Figures, sheet: Sheet, marks: Marks, sign: 1 | -1 = 1): void {
  countScore(figures.overall, marks.score, sign);
  marks.sections.forEach((counts, index) => {
    const histogram = figures.sections[index];
    if (histogram) countScore(histogram, scoreOf(counts), sign);
  });
  sheet.entries.forEach(({ choice, timeMs }, position) => {
    const question = figures.questions[position];
    if (!question) return;
    if (choice !== null) question.chose[choice] = (question.chose[choice] ?? 0) + sign;
    if (timeMs > 0) question.timed += sign;
    question.timeMs += sign * timeMs;
  });
}

export const averageTimeMs = ({ timed, timeMs }: QuestionFigures): number | null =>
  timed === 0 ? null : Math.round(timeMs / timed);
