import { expect, it } from 'vitest';
import { workOnNext } from './work-on-next';

const suggested = (...tallies) =>
  workOnNext(
    tallies.map((text) => ({
      text,
      correct: Number(text.split('/')[0]),
      attempted: Number(text.split('/')[1]),
    })),
  ).map(({ text }) => text);

it('needs five answers to tell, and leaves out a topic at 80%', () => {
  expect(suggested('0/4', '3/5', '8/10', '79/100')).toEqual(['3/5', '79/100']);
});

it('gives the three weakest, the better evidenced first', () => {
  expect(suggested('5/10', '2/10', '4/20', '1/10')).toEqual(['1/10', '4/20', '2/10']);
});
