import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SECTIONS } from './exams';
import { livePapers } from './live-paper';

const unitsOf = (sizes) =>
  SECTIONS.flatMap((section) =>
    sizes.map((size, unit) => ({
      section,
      questionIds: Array.from({ length: size }, (_, n) => `${section} ${unit}.${n}`),
    })),
  );

it('draws the earliest units that fit, passing over a set that would have to be split', () => {
  const quant = [...livePapers(unitsOf([1, 4, 5, 3, 2, 1]))].map((paper) =>
    paper.slice(8).map((id) => id.slice(6)),
  );
  expect(quant).toEqual([
    ['0.0', '3.0', '3.1', '3.2'],
    ['1.0', '1.1', '1.2', '1.3'],
  ]);
});

it('fills four a section with whole sets, and never uses a question twice', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 40 }), (sizes) => {
      const units = unitsOf([...sizes, 4]);
      const papers = [...livePapers(units)];
      expect(papers.length).toBeGreaterThan(0);
      expect(new Set(papers.flat()).size).toBe(12 * papers.length);
      for (const paper of papers) {
        expect(paper.map((id) => id[0]).join('')).toBe('VVVVDDDDQQQQ');
        const touched = units.filter(({ questionIds }) => questionIds.some((id) => paper.includes(id)));
        for (const { questionIds } of touched) expect(paper.join()).toContain(questionIds.join());
      }
    }),
    { seed: 6 },
  );
});
