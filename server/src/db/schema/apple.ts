import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { time } from '../columns';
import { owner } from './account';

export const appleIdentities = pgTable(
  'apple_identities',
  {
    subject: text().primaryKey(),
    userId: owner(),
    /** Kept only to revoke it. It is of no use without the server's private key. */
    refreshToken: text(),
  },
  (table) => [index().on(table.userId)],
);

export const spentAppleNonces = pgTable('spent_apple_nonces', {
  id: text().primaryKey(),
  expiresAt: time().notNull(),
});
