import { startOfIndianDay } from '@mba/domain/india-time';
import { and, asc, eq, gte, or } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Viewer } from '../../core/sessions';
import { tests } from '../../db/schema/tests';
import { adminViewsOf } from '../tests/admin-views';
import { testsFor } from '../tests/listing';
import { daysOfStock } from './reserve';

const MOST_LISTED = 100;

/** From today on, with any earlier one that is still to be published. */
const currentLiveTests = (core: Core, now: number) =>
  core.db
    .select()
    .from(tests)
    .where(
      and(
        eq(tests.kind, 'LIVE'),
        eq(tests.scheduled, true),
        or(gte(tests.opensAt, startOfIndianDay(now)), eq(tests.published, false)),
      ),
    )
    .orderBy(asc(tests.opensAt))
    .limit(MOST_LISTED);

export async function liveToday(core: Core, viewer: Viewer) {
  const now = core.now();
  const rows = await currentLiveTests(core, now);
  const next = rows.find(({ opensAt }) => opensAt > now);
  return {
    items: await testsFor(
      core,
      viewer,
      rows.filter((row) => row.opensAt <= now || row === next),
    ),
  };
}

export async function liveOverview(core: Core) {
  const rows = await currentLiveTests(core, core.now());
  return { tests: await adminViewsOf(core, rows), daysOfStock: await daysOfStock(core.db) };
}
