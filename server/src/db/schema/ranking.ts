import type { Period } from '@mba/domain/ranking';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { sequence, time } from '../columns';
import { users } from './account';

/** At most two: the finished one that is shown, and the one being built. */
export const rankingRuns = pgTable('ranking_runs', {
  id: sequence().primaryKey(),
  startedAt: time().notNull(),
  weekStart: time().notNull(),
  /** Users are taken in id order, and this is the last one done. */
  doneThrough: uuid().notNull(),
  finished: boolean().notNull().default(false),
});

const place = () => ({
  runId: bigint({ mode: 'number' }).notNull(),
  period: text().$type<Period>().notNull(),
  /** Halves are exact in binary. */
  points: doublePrecision().notNull(),
});

export const rankEntries = pgTable(
  'rank_entries',
  {
    ...place(),
    /** A deleted account leaves its bare points until the next run, so that those below it move up at once. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    unique().on(table.userId, table.runId, table.period),
    index()
      .on(table.runId, table.period, table.points, table.userId)
      .where(sql`user_id is not null`),
  ],
);

/** One row for each total that anybody has, so that a rank is one look-up and a re-key rewrites few rows. */
export const rankLevels = pgTable(
  'rank_levels',
  { ...place(), users: integer().notNull(), above: integer().notNull().default(0) },
  (table) => [primaryKey({ columns: [table.runId, table.period, table.points] })],
);
