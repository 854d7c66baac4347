import { addTally, type Marks, type Tally, type TopicTallies } from '@mba/domain/marking';
import { sql } from 'drizzle-orm';
import { asJson, type Db, rowsOf } from '../../db/database';
import type { Paper } from '../tests/paper';

/** A stored format: each answered topic's `seq`, answers and right answers, all parted by commas. */
export function packTallies(marks: Marks, paper: Paper): string {
  const numbers: unknown[] = [];
  marks.topics.forEach(([attempted, correct], index) => {
    if (attempted > 0) numbers.push(paper.topics[index]?.seq, attempted, correct);
  });
  return JSON.stringify(numbers).slice(1, -1);
}

/** The user's answers by topic, in practice and in topic and grand tests. */
export async function talliesOf(db: Db, userId: string): Promise<TopicTallies> {
  const [held] = await rowsOf<{
    tallies: TopicTallies;
    packed: string | null;
    topicIds: Record<number, string>;
  }>(
    db,
    sql`select topic_tallies as tallies,
          (select string_agg(topic_tallies, ',') from attempts where user_id = users.id) as packed,
          (select json_object_agg(seq, id) from topics) as "topicIds"
        from users where id = ${userId}`,
  );
  if (!held) return {};
  const numbers: number[] = JSON.parse(`[${held.packed ?? ''}]`);
  for (let at = 0; at < numbers.length; at += 3) {
    const [seq = 0, attempted = 0, correct = 0] = numbers.slice(at, at + 3);
    addTally(held.tallies, held.topicIds[seq] as string, [attempted, correct]);
  }
  return held.tallies;
}

/** Changes to users' topic figures, gathered during a transaction and written at its end. */
export class TallyChanges {
  private readonly byUser = new Map<string, TopicTallies>();

  add(userId: string, topicId: string, tally: Tally, sign: 1 | -1 = 1): void {
    const changes = this.byUser.get(userId) ?? {};
    addTally(changes, topicId, tally, sign);
    this.byUser.set(userId, changes);
  }

  async write(tx: Db): Promise<void> {
    if (this.byUser.size === 0) return;
    const isChanged = sql`users.id = any(${sql.param([...this.byUser.keys()])})`;
    const held = await rowsOf<{ id: string; tallies: TopicTallies }>(
      tx,
      sql`select id, topic_tallies as tallies from users
          where ${isChanged} order by id for no key update`,
    );
    for (const { id, tallies } of held)
      for (const [topicId, change] of Object.entries(this.byUser.get(id) ?? {}))
        addTally(tallies, topicId, change);
    // The planner takes any JSON for 100 rows, and without `isChanged` may read every user to join them.
    await tx.execute(
      sql`update users set topic_tallies = changed.tallies
          from json_to_recordset(${asJson(held)}) as changed(id uuid, tallies json)
          where users.id = changed.id and ${isChanged}`,
    );
    this.byUser.clear();
  }
}
