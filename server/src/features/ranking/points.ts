import { DAY } from '@mba/domain/india-time';
import { POINTS_PER_PRACTICE_QUESTION } from '@mba/domain/ranking';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { rankingRuns } from '../../db/schema/ranking';

export type Run = typeof rankingRuns.$inferSelect;

/** Whatever writes the ranking holds this. The embedded engine ignores it, but has only one connection. */
export async function lockRanking(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('ranking'))`);
}

/** Of an attempt and its test: a live test's scores are secret until it is published, and a repeated paper's keys are known. */
export const EARNS_POINTS = sql`number = 1 and score is not null and not repeated and (kind <> 'LIVE' or published)`;
export const ATTEMPT_ENDED_AT = sql`least(submitted_at, deadline)`;

const idsOf = (userIds: string[]) => sql`${sql.param(userIds)}::uuid[]`;
const addToLevels = (sign: 1 | -1) =>
  sql`insert into rank_levels (run_id, period, points, users)
      select run_id, period, points, ${sign}::integer * count(*) from moved group by run_id, period, points
      on conflict (run_id, period, points) do update set users = rank_levels.users + excluded.users`;

/** Takes these users out of the run and its levels. */
export async function forgetPoints(tx: Db, run: Run, userIds: string[]): Promise<void> {
  await tx.execute(
    sql`with moved as (
          delete from rank_entries where ctid = any(array(
            select own.ctid from unnest(${idsOf(userIds)}) chosen(id), lateral (
              select ctid, run_id from rank_entries where user_id = chosen.id offset 0
            ) own where own.run_id = ${run.id}
          )) returning *
        ) ${addToLevels(-1)}`,
  );
}

/** Works out the points of users whom the run does not hold, and adds them to it and its levels. */
export async function countPoints(tx: Db, run: Run, userIds: string[]): Promise<void> {
  // Lateral, so that each user is an index look-up whatever the planner believes about the tables' sizes.
  await tx.execute(
    sql`with moved as (
          insert into rank_entries (run_id, period, points, user_id)
          select ${run.id}::bigint, period, total, chosen.id
          from (select id from users where id = any(${idsOf(userIds)}) for key share) chosen,
          lateral (
            select sum(points) as ever,
              sum(points) filter (where at >= ${run.weekStart} and at < ${run.weekStart + 7 * DAY}) as week
            from (
              select score::float8 as points, ${ATTEMPT_ENDED_AT} as at
              from attempts join tests on tests.id = test_id where user_id = chosen.id and ${EARNS_POINTS}
              union all
              select ${POINTS_PER_PRACTICE_QUESTION}::float8, at from practice_logs where user_id = chosen.id and pays
            ) earned
          ) sums,
          lateral (values ('ALL', ever), ('WEEK', week)) totals(period, total)
          where total is not null returning *
        ) ${addToLevels(1)}`,
  );
}

export async function rankLevelsOf(tx: Db, run: Run): Promise<void> {
  await tx.execute(
    sql`insert into rank_levels (run_id, period, points, users, above)
        select run_id, period, points, users, sum(users) over (partition by period order by points desc) - users
        from rank_levels where run_id = ${run.id}
        on conflict (run_id, period, points) do update set above = excluded.above`,
  );
}
