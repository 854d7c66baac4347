import { type Column, DrizzleQueryError, type SQL, sql } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The query builder, inside or outside a transaction. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'>;

/** Carries short messages to the other server processes on the same database. */
export interface Channel {
  /** A payload has no line break. */
  send(payloads: string[]): Promise<void>;
  /** `onGap` is called after a reconnection, when messages may have been missed. */
  listen(onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
}

export interface Database {
  engine: 'embedded' | 'postgresql';
  db: Db;
  /**
   * Use only `tx` inside: on the embedded engine the outer handle would wait for ever.
   * `work` runs again after a deadlock, so it must have no effect outside the database.
   */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** For the few statements of the rush, whose planning would cost a third of their time. `text` is a constant. */
  prepared<Row>(text: string, values: (string | number | boolean)[]): Promise<Row[]>;
  /** Null when no other process can share this database. */
  channel: Channel | null;
  /** Housekeeping that a PostgreSQL server does by itself. */
  upkeep: (() => Promise<void>) | null;
  close(): Promise<void>;
}

/** A problem that stops the command, told in one plain sentence. */
export class StartError extends Error {}

/** PostgreSQL's type id for bigint, which both engines are told to read as a number. */
export const BIGINT_TYPE = 20;

/** The rows of a hand-written statement. */
export async function rowsOf<Row>(db: Db, statement: SQL): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}

/** `column = any(values)` as one parameter, however many values there are. */
export const isAnyOf = (column: Column, values: readonly (string | number)[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

/** Many rows as one parameter, for `json_to_recordset`. */
export const asJson = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::json`;

export const DEADLOCK = '40P01';

/** The driver's own error. Drizzle's wrapper quotes the parameters, which must stay out of logs. */
export const driverError = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export const errorCode = (error: unknown): string =>
  String((driverError(error) as { code?: unknown } | null)?.code);

/** The database is down, restarting or out of connections, as opposed to refusing one statement. */
export function isOutage(error: unknown): boolean {
  const cause = driverError(error);
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)/.test(errorCode(cause)) ||
    (cause instanceof Error && /Connection terminated|not queryable|timeout exceeded/.test(cause.message))
  );
}

/** Splits rows for a multi-row insert, since a statement takes a limited number of parameters. */
export function* chunksOf<Row>(rows: Row[], size = 500): Generator<Row[]> {
  for (let from = 0; from < rows.length; from += size) yield rows.slice(from, from + size);
}

/** The file system refused a path, or a read or write of one. */
export const isFileError = (error: unknown): boolean => error instanceof Error && 'syscall' in error;
