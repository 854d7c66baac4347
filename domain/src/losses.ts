import type { Figures } from './figures';
import { type Key, MARKS, type Verdict, verdictOf } from './marking';
import { standingIfMoved, standingOf, takersOf } from './percentile';
import type { Sheet } from './sheet';

export interface Loss {
  /** The questions' numbers in the paper, from 1. */
  questions: number[];
  marks: number;
  /** Percentile points that those marks would have added; null on a retake. */
  percentileCost: number | null;
}

export interface Losses {
  /** Marks taken off for wrong answers: leaving them blank would have kept these. */
  wrong: Loss;
  /** Skipped, although more than half of the takers got them right. */
  easySkips: Loss;
  /** An estimate: the time on wrong and skipped questions, at the taker's own marks a minute over the paper. */
  sunkTime: Loss & { timeMs: number };
}

/** Where the marks went. `ranked` says that this attempt is one of those in the figures. */
export function lossesOf(
  sheet: Sheet,
  keys: Key[],
  score: number,
  figures: Figures,
  ranked: boolean,
): Losses {
  const takers = takersOf(figures.overall);
  const rows = sheet.entries.map(({ choice, timeMs }, position) => {
    const key = keys[position] ?? null;
    const gotRight = key === null ? 0 : (figures.questions[position]?.chose[key] ?? 0);
    return { number: position + 1, verdict: verdictOf(choice, key), timeMs, easy: 2 * gotRight > takers };
  });
  const withVerdict = (...verdicts: Verdict[]) => rows.filter(({ verdict }) => verdicts.includes(verdict));
  const timeOn = (some: typeof rows) => some.reduce((sum, { timeMs }) => sum + timeMs, 0);
  const loss = (some: typeof rows, marks: number): Loss => {
    const questions = some.map(({ number }) => number);
    if (!ranked) return { questions, marks, percentileCost: null };
    const could = standingIfMoved(figures.overall, score, score + marks).percentile;
    const did = standingOf(figures.overall, score).percentile;
    return { questions, marks, percentileCost: Math.round(100 * (could - did)) / 100 };
  };

  const wrong = withVerdict('wrong');
  const easySkips = withVerdict('skipped').filter(({ easy }) => easy);
  const missed = withVerdict('wrong', 'skipped');
  const sunk = missed.filter(({ timeMs }) => timeMs > 0);
  const sunkShare = sunk.length === 0 ? 0 : timeOn(sunk) / timeOn(withVerdict('correct', 'wrong', 'skipped'));
  const marksInThatTime = Math.min(Math.floor(Math.max(score, 0) * sunkShare), missed.length * MARKS.correct);
  return {
    wrong: loss(wrong, wrong.length * Math.abs(MARKS.wrong)),
    easySkips: loss(easySkips, easySkips.length * MARKS.correct),
    sunkTime: { ...loss(sunk, marksInThatTime), timeMs: timeOn(sunk) },
  };
}
