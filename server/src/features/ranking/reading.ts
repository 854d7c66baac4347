import { type Ranking, RANKING_LIMITS, type Standing } from '@mba/domain/api/ranking';
import { startOfIndianWeek, toIso } from '@mba/domain/india-time';
import { type Period, PRIVATE_NAME, withRanks } from '@mba/domain/ranking';
import { sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { rowsOf } from '../../db/database';

interface Table {
  startedAt: number;
  top: { userId: string; points: number; publicName: string | null }[] | null;
  me: Standing | null;
  ranked: number | null;
}

/** Of a user: null for one who is private, or has given no name yet. */
export const PUBLIC_NAME = sql`case when public_profile then display_name end`;

/** One statement, so that a swap of runs cannot fall between its parts. Names are read now, not at the recompute. */
async function readTable(core: Core, userId: string, period: Period, listed: number) {
  const here = sql`run_id = run.id and period = ${period}`;
  const [table] = await rowsOf<Table>(
    core.db,
    sql`with deleted as materialized (select * from rank_entries where user_id is null),
          own as materialized (select * from rank_entries where user_id = ${userId})
        select started_at as "startedAt",
          (select json_agg(top order by points desc, "userId" desc) from (
             select user_id as "userId", points, (select ${PUBLIC_NAME} from users where id = user_id) as "publicName"
             from rank_entries where ${here} and user_id is not null
             order by points desc, user_id desc limit ${listed}
           ) top) as top,
          (select json_build_object('points', points, 'rank', 1
              + (select above from rank_levels where ${here} and points = own.points)
              - (select count(*) from deleted where ${here} and points > own.points))
           from own where ${here}) as me,
          (select above + users from rank_levels where ${here} order by points limit 1)
            - (select count(*) from deleted where ${here}) as ranked
        from ranking_runs run
        where finished and (${period} = 'ALL' or week_start = ${startOfIndianWeek(core.now())})`,
  );
  return table;
}

export async function readStanding(core: Core, userId: string, period: Period): Promise<Standing | null> {
  return (await readTable(core, userId, period, 0))?.me ?? null;
}

export async function readRanking(core: Core, viewerId: string, period: Period): Promise<Ranking> {
  const table = await readTable(core, viewerId, period, RANKING_LIMITS.listed);
  return {
    items: withRanks(table?.top ?? []).map(({ rank, points, userId, publicName }) => ({
      rank,
      points,
      displayName: publicName ?? PRIVATE_NAME,
      userId: publicName === null ? null : userId,
      isMe: userId === viewerId,
    })),
    me: table?.me ?? null,
    ranked: table?.ranked ?? 0,
    computedAt: table ? toIso(table.startedAt) : null,
  };
}
