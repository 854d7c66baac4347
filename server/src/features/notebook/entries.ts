import type { NotebookEntry } from '@mba/domain/notebook';
import { sql } from 'drizzle-orm';
import { asJson, type Db } from '../../db/database';

interface EntryChange {
  userId: string;
  questionId: string;
  fromTest: boolean;
  /** Null takes the question out of the notebook. */
  entry: NotebookEntry | null;
}

export async function writeEntries(tx: Db, changes: EntryChange[]): Promise<void> {
  const rows = changes.map(({ entry, ...whose }) => ({ ...whose, ...entry }));
  await tx.execute(
    sql`with changed as (
          select * from json_to_recordset(${asJson(rows)})
            as changed("userId" uuid, "questionId" text, "fromTest" boolean, "rightInARow" smallint, "dueAt" bigint)
        ), cleared as (
          delete from notebook_entries using changed
          where user_id = "userId" and question_id = "questionId" and "dueAt" is null
        )
        insert into notebook_entries (user_id, question_id, from_test, right_in_a_row, due_at)
        select * from changed where "dueAt" is not null
        on conflict (user_id, question_id) do update set (from_test, right_in_a_row, due_at) =
          (excluded.from_test, excluded.right_in_a_row, excluded.due_at)`,
  );
}

// Node 20 has no Map.groupBy.
export function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    group.push(row);
    groups.set(keyOf(row), group);
  }
  return groups;
}
