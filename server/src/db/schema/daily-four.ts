import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

export const dailyFours = pgTable('daily_fours', {
  /** The Indian date: "2027-01-06". */
  day: text().primaryKey(),
  questionIds: text().array().notNull(),
  byAdmin: boolean().notNull().default(false),
  notified: boolean().notNull().default(false),
});
