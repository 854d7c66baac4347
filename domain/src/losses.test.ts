import { expect, it } from 'vitest';
import { countAttempt, emptyFigures } from './figures';
import { lossesOf } from './losses';
import { markPaper } from './marking';

const keys = [0, 0, 0, 0, 0, null];
const questions = keys.map((key) => ({ key, sectionIndex: 0, topicIndex: 0 }));
const sheetOf = (choices, seconds = []) => ({
  markedAt: 0,
  entries: choices.map((choice, at) => ({
    choice,
    changedAt: 0,
    marked: false,
    timeMs: 1000 * (seconds[at] ?? 0),
  })),
});

const mine = sheetOf([0, 0, 1, null, null, 1], [30, 30, 100, 40, 0, 500]);
const figures = emptyFigures([6]);
// Scores 5 (mine), 6, 6, 9 and 3. Three of the five got question 4 right; two got question 5.
for (const sheet of [
  mine,
  sheetOf([0, null, null, 0, null, null]),
  sheetOf([null, null, null, 0, 0, null]),
  sheetOf([0, null, null, 0, 0, null]),
  sheetOf([0, null, null, null, null, null]),
]) {
  countAttempt(
    figures,
    sheet,
    markPaper(
      questions,
      sheet.entries.map(({ choice }) => choice),
    ),
  );
}

it('prices wrong answers, easy skips and sunk time in marks and percentile, leaving a voided question out', () => {
  expect(lossesOf(mine, keys, 5, figures, true)).toEqual({
    wrong: { questions: [3], marks: 1, percentileCost: 25 },
    easySkips: { questions: [4], marks: 3, percentileCost: 50 },
    sunkTime: { questions: [3, 4], timeMs: 140_000, marks: 3, percentileCost: 50 },
  });
});

it('gives a retake marks but no percentile', () => {
  expect(lossesOf(mine, keys, 5, figures, false).wrong).toEqual({
    questions: [3],
    marks: 1,
    percentileCost: null,
  });
});
