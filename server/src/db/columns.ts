import { bigint, customType } from 'drizzle-orm/pg-core';

/** Epoch milliseconds from the server's clock; SQL never reads a clock of its own. */
export const time = () => bigint({ mode: 'number' });

/** Insertion order, for stable sorting and paging. */
export const sequence = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
