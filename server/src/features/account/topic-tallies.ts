import { addTallies, type TopicTallies } from '@mba/domain/marking';
import { sql } from 'drizzle-orm';
import { asJson, type Db, rowsOf } from '../../db/database';

/** The user's answers by topic, in practice and in topic and grand tests. */
export async function talliesOf(db: Db, userId: string): Promise<TopicTallies> {
  const [held] = await rowsOf<{ parts: TopicTallies[] | null }>(
    db,
    sql`select json_agg(topic_tallies) as parts from (
          select topic_tallies from users where id = ${userId}
          union all select topic_tallies from attempts where user_id = ${userId} and topic_tallies is not null
        ) as parts`,
  );
  return (held?.parts ?? []).reduce((sum, part) => addTallies(sum, part), {});
}

/** Changes to users' topic figures, gathered during a transaction and written at its end. */
export class TallyChanges {
  private readonly byUser = new Map<string, TopicTallies>();

  add(userId: string, tallies: TopicTallies, sign: 1 | -1 = 1): void {
    this.byUser.set(userId, addTallies(this.byUser.get(userId) ?? {}, tallies, sign));
  }

  async write(tx: Db): Promise<void> {
    if (this.byUser.size === 0) return;
    const isChanged = sql`users.id = any(${sql.param([...this.byUser.keys()])})`;
    const held = await rowsOf<{ id: string; tallies: TopicTallies }>(
      tx,
      sql`select id, topic_tallies as tallies from users
          where ${isChanged} order by id for no key update`,
    );
    for (const { id, tallies } of held) addTallies(tallies, this.byUser.get(id) ?? {});
    // The planner takes any JSON for 100 rows, and without `isChanged` may read every user to join them.
    await tx.execute(
      sql`update users set topic_tallies = changed.tallies
          from json_to_recordset(${asJson(held)}) as changed(id uuid, tallies json)
          where users.id = changed.id and ${isChanged}`,
    );
    this.byUser.clear();
  }
}
