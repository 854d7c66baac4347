import { sql } from 'drizzle-orm';
import { type Db, rowsOf } from './database';

/** Names come quoted where they need it, ready for a statement. */
export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

const OUR_SCHEMA = sql`(select oid from pg_namespace where nspname = current_schema())`;

/** Every table, with the columns that can be written. */
export const listTables = (db: Db) =>
  rowsOf<Table>(
    db,
    sql`select quote_ident(relname) as name,
          json_agg(json_build_object('name', quote_ident(attname), 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = ${OUR_SCHEMA} and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );

export const listForeignKeys = (db: Db) =>
  rowsOf<{ table: string; name: string; definition: string }>(
    db,
    sql`select conrelid::regclass::text as table, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
        from pg_constraint where connamespace = ${OUR_SCHEMA} and contype = 'f' order by oid`,
  );

/** The identity counters that have given out a number. */
export const listCounters = (db: Db) =>
  rowsOf<{ name: string; last: string }>(
    db,
    sql`select quote_ident(sequencename) as name, last_value::text as last
        from pg_sequences where schemaname = current_schema() and last_value is not null order by sequencename`,
  );
