import * as z from 'zod';

const words = (max: number) => z.string().trim().min(1).max(max);

export const chartSchema = z
  .strictObject({
    type: z.enum(['bar', 'stacked', 'line', 'pie']),
    title: words(120).optional(),
    unit: z.string().max(60).optional(),
    labels: z.array(words(12)).min(1).max(6),
    series: z
      .array(z.strictObject({ name: words(60), values: z.array(z.number().min(0).max(1e9)) }))
      .min(1)
      .max(3),
  })
  .refine(
    ({ labels, series }) => series.every(({ values }) => values.length === labels.length),
    'each series needs one value for each label',
  )
  .refine(({ type, series }) => type !== 'pie' || series.length === 1, 'a pie has one series')
  .refine(({ series }) => series.some(({ values }) => values.some(Boolean)), 'every value is zero');

export type Chart = z.infer<typeof chartSchema>;

const MAX_FIGURE_PARTS = 60;
const coordinate = z.number().min(-1e6).max(1e6);
const position = z.tuple([coordinate, coordinate]);
const name = words(12);
const degrees = z.number().min(-360).max(720);
const circle = z.strictObject({ centre: name, radius: z.number().positive().max(1e6) });
const path = (least: number) => z.array(name).min(least).max(MAX_FIGURE_PARTS);
const several = <Part extends z.ZodType>(part: Part) => z.array(part).max(MAX_FIGURE_PARTS).default([]);

export const figureSchema = z
  .strictObject({
    alt: words(500),
    points: z.record(name, position),
    lines: several(path(2)),
    dashed: several(path(2)),
    shaded: several(path(3)),
    circles: several(circle),
    arcs: several(circle.extend({ from: degrees, to: degrees })),
    rightAngles: several(z.tuple([name, name, name])),
    labels: several(z.strictObject({ at: position, text: words(30) })),
  })
  .superRefine((figure, context) => {
    const known = Object.keys(figure.points);
    if (known.length === 0 || known.length > MAX_FIGURE_PARTS) {
      context.addIssue(`a figure has 1 to ${MAX_FIGURE_PARTS} points`);
    }
    const used = [
      ...[...figure.lines, ...figure.dashed, ...figure.shaded, ...figure.rightAngles].flat(),
      ...[...figure.circles, ...figure.arcs].map(({ centre }) => centre),
    ];
    for (const point of new Set(used)) {
      if (!known.includes(point)) context.addIssue(`point ${point} is not in "points"`);
    }
  });

export type Figure = z.infer<typeof figureSchema>;
