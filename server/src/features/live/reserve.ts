import { livePapers, type Unit } from '@mba/domain/live-paper';
import { sql } from 'drizzle-orm';
import { type Db, rowsOf } from '../../db/database';

/**
 * The live pool's standalone questions and whole sets: those last used longest ago, then the unused.
 * Whatever is in a test that is still to be published is left out, since its solutions are not open yet.
 */
const reserveUnits = (db: Db, { withUsed }: { withUsed: boolean }) =>
  rowsOf<Unit>(
    db,
    sql`with uses as (
          select unnest(question_ids) as id, published, opens_at from tests where kind = 'LIVE' and ${withUsed}
        ), last_uses as (
          select id, bool_and(published) as published, max(opens_at) as opened_at from uses group by id
        )
        select min(topics.section) as section, json_agg(questions.id order by questions.seq) as "questionIds"
        from questions join topics on topics.id = topic_id left join last_uses on last_uses.id = questions.id
        where pool = 'LIVE' and not questions.archived and not topics.archived and correct_index is not null
        group by coalesce(set_id, questions.id)
        having bool_and(not premium and coalesce(last_uses.published, test_id is null))
        order by max(opened_at) nulls last, min(questions.seq)`,
  );

async function drawPaper(db: Db, withUsed: boolean): Promise<string[] | null> {
  return livePapers(await reserveUnits(db, { withUsed })).next().value ?? null;
}

export const drawFreshPaper = (db: Db) => drawPaper(db, false);
export const drawRepeatedPaper = (db: Db) => drawPaper(db, true);

export async function daysOfStock(db: Db): Promise<number> {
  return [...livePapers(await reserveUnits(db, { withUsed: false }))].length;
}
