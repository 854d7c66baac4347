import { parseIndianTime } from '@mba/domain/india-time';
import { dayLine, scoreRange } from './day-line';

const on = (day, value) => ({ at: parseIndianTime(`2027-03-0${day}T20:00`), value });

it('holds zero and every score in the range', () => {
  expect([[0], [36], [-4, 10], [-12]].map(scoreRange)).toEqual([
    [0, 10],
    [0, 40],
    [-10, 10],
    [-20, 10],
  ]);
});

it('spaces days evenly, marks a link over missed days, and draws no point for a pending one', () => {
  const { points, links, pending } = dayLine([on(1, -10), on(2, 0), on(4, 10), on(5, null)], [-10, 10]);
  expect(points).toMatchObject([
    { x: 0, y: 0 },
    { x: 0.25, y: 0.5 },
    { x: 0.75, y: 1 },
  ]);
  expect(links.map(({ skipsDays }) => skipsDays)).toEqual([false, true]);
  expect(pending).toEqual([1]);
});

it('centres a single day', () => {
  expect(dayLine([on(1, 50)], [0, 100]).points).toMatchObject([{ x: 0.5, y: 0.5 }]);
});
