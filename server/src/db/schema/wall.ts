import type { Section } from '@mba/domain/exams';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { sequence, time } from '../columns';
import { owner } from './account';
import { questions } from './bank';
import { images } from './images';

/** The counts change only while the post's row is locked, together with the rows that they count. */
export const posts = pgTable(
  'posts',
  {
    id: text().primaryKey(),
    seq: sequence(),
    authorId: owner(),
    text: text().notNull(),
    imageId: text().references(() => images.id, { onDelete: 'set null' }),
    sectionTag: text().$type<Section>(),
    questionId: text().references(() => questions.id, { onDelete: 'set null' }),
    upvotes: integer().notNull().default(0),
    replyCount: integer().notNull().default(0),
    reported: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    edited: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [
    index().on(table.seq),
    index().on(table.authorId),
    index().on(table.imageId),
    index().on(table.questionId),
    index('posts_awaiting_review')
      .on(table.seq)
      .where(sql`hidden or reported > 0`),
  ],
);

const post = () =>
  text()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const replies = pgTable(
  'replies',
  {
    id: text().primaryKey(),
    seq: sequence(),
    postId: post(),
    authorId: owner(),
    text: text().notNull(),
    accepted: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.postId), index().on(table.authorId)],
);

export const upvotes = pgTable('upvotes', { postId: post(), userId: owner() }, (table) => [
  primaryKey({ columns: [table.postId, table.userId] }),
  index().on(table.userId),
]);

/** A dismissed report stays, so that its reporter cannot count against the post again. */
export const reports = pgTable(
  'reports',
  { postId: post(), userId: owner(), dismissed: boolean().notNull().default(false) },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

export const blocks = pgTable('blocks', { userId: owner(), authorId: owner() }, (table) => [
  primaryKey({ columns: [table.userId, table.authorId] }),
  index().on(table.authorId),
]);
