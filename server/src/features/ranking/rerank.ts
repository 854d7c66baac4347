import { setImmediate as breathe } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { chunksOf, type Db, rowsOf } from '../../db/database';
import { rankingRuns } from '../../db/schema/ranking';
import { countPoints, EARNS_POINTS, forgetPoints, lockRanking, rankLevelsOf } from './points';

/** Call in a re-key's transaction, once its attempts and practice answers have been marked again. */
export async function rerank(tx: Db, tests: { id: string }[], practisers: string[]): Promise<void> {
  const takers = await rowsOf<{ id: string }>(
    tx,
    sql`select user_id as id from attempts join tests on tests.id = test_id
        where test_id = any(${sql.param(tests.map(({ id }) => id))}) and ${EARNS_POINTS}`,
  );
  const userIds = [...new Set([...takers.map(({ id }) => id), ...practisers])];
  if (userIds.length === 0) return;
  await lockRanking(tx);
  // The run that is being built too, as far as it has come, or it would bring the old points back.
  for (const run of await tx.select().from(rankingRuns)) {
    const counted = run.finished ? userIds : userIds.filter((id) => id <= run.doneThrough);
    for (const slice of chunksOf(counted)) {
      await forgetPoints(tx, run, slice);
      await countPoints(tx, run, slice);
      await breathe();
    }
    if (run.finished) await rankLevelsOf(tx, run);
  }
}
