import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, time } from '../columns';
import { users } from './account';

/** Images live in the database, so every server process and every backup has them. */
export const images = pgTable(
  'images',
  {
    id: text().primaryKey(),
    /** Null for a question's image, which outlives the admin who uploaded it. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    contentType: text().notNull(),
    content: bytes().notNull(),
    createdAt: time().notNull(),
    /** Set until a post takes the image. */
    unusedSince: time(),
  },
  (table) => [index().on(table.ownerId), index().on(table.unusedSince)],
);
