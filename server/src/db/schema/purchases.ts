import type { Platform } from '@mba/domain/api/purchases';
import type { ProductId } from '@mba/domain/pass';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { time } from '../columns';
import { users } from './account';

/** Verified purchases only. */
export const purchases = pgTable(
  'purchases',
  {
    platform: text().$type<Platform>().notNull(),
    transactionId: text().notNull(),
    /** The row outlives its account, unnamed, so that the transaction can never count again. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    productId: text().$type<ProductId>().notNull(),
    creditedAt: time().notNull(),
    expiresAt: time().notNull(),
    /** False until a store that needs to be told of the delivery has been told. */
    settled: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.platform, table.transactionId] }),
    index().on(table.userId),
    index()
      .on(table.creditedAt)
      .where(sql`not settled`),
  ],
);
