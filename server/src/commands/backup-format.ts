// A backup is gzipped lines of JSON: the header, then each table's heading and rows, then the ending.
// A row is an array of PostgreSQL's own text for each value, which every version of either engine reads back.
import { z } from 'zod';

export const FORMAT = 'mba-prep backup';

export const header = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });
export const heading = z.object({ table: z.string(), columns: z.array(z.string()) });
export const ending = z.object({
  rows: z.int(),
  counters: z.array(z.object({ name: z.string(), last: z.string() })),
});

export type Marker = z.infer<typeof header | typeof heading | typeof ending>;
