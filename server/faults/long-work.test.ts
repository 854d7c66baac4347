import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { getAdminTest, rekeyQuestion } from '@mba/domain/api/admin-tests';
import { DAY } from '@mba/domain/india-time';
import { count, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { rowsOf } from '../src/db/database';
import { messages } from '../src/db/schema/messages';
import { corrections } from '../src/db/schema/tests';
import { blankFigures, lockFigures, writeFigures } from '../src/features/tests/figures';
import { readTest } from '../src/features/tests/test-rows';
import { addCrowd, addScoredAttempts } from '../src/testing/crowd';
import { addTest } from '../src/testing/papers';
import { remoteClient } from '../src/testing/remote';
import { audit } from './audit';
import { ENGINES, postgresForSuite, setStage } from './stage';

const postgres = await postgresForSuite();
const TAKERS = 2500;

/** A test that closed yesterday, whose takers all saved answers and never submitted. */
async function addAbandonedTest(inside) {
  inside.clock.advance(-DAY);
  const test = await addTest(inside);
  await addScoredAttempts(inside.core, test.id, await addCrowd(inside.core, TAKERS));
  await inside.core.transaction(async (tx) => {
    await tx.execute(
      sql`update attempts set (submitted_at, score, correct, wrong, skipped) = (null, null, null, null, null)`,
    );
    const [held] = await lockFigures(tx, [test.id]);
    await writeFigures(tx, [{ ...held, figures: blankFigures(await readTest(tx, test.id)) }]);
  });
  inside.clock.advance(DAY);
  return test;
}

/** Kills the server inside the transaction that makes a chosen update: a trigger leaves a file, and waits. */
async function killAt({ inside, launch }, table, condition, provoke = async () => {}) {
  const [{ folder }] = await rowsOf(inside.core.db, sql`select current_setting('data_directory') as folder`);
  const { DATA_DIR } = inside.storage;
  const marker = join(DATA_DIR ? join(DATA_DIR, 'database') : folder, 'reached');
  for (const statement of [
    `create function pause() returns trigger language plpgsql as
       $$ begin copy (select 1) to '${folder}/reached'; perform pg_sleep(3); return new; end $$`,
    `create trigger pause after update on ${table} for each row when (${condition}) execute function pause()`,
  ])
    await inside.core.db.execute(sql.raw(statement));
  const server = await launch();
  const answered = provoke(server).catch(() => 'never');
  await expect.poll(() => existsSync(marker), { interval: 10 }).toBe(true);
  await server.stop('SIGKILL');
  await inside.restart();
  await inside.core.db.execute(sql`drop function pause cascade`);
  rmSync(marker);
  return answered;
}

const scoredIn = (attempts) => attempts.filter(({ score }) => score !== null).length;
const byUser = (attempts) => Object.fromEntries(attempts.map(({ userId, score }) => [userId, score]));

describe.each(ENGINES)('on %s', (engine) => {
  it('finishes a publication that was killed while scoring, and again at its last step', async () => {
    const stage = await setStage(engine, postgres);
    const { inside } = stage;
    const { id } = await addAbandonedTest(inside);
    const { token } = await inside.signInAdmin();
    const isPublished = async () => (await readTest(inside.core.db, id)).published;

    const [{ late }] = await rowsOf(
      inside.core.db,
      sql`select id as late from attempts offset ${TAKERS / 2} limit 1`,
    );
    await killAt(stage, 'attempts', `new.id = '${late}'`);
    expect(scoredIn(await audit(inside.core, id))).toSatisfy((scored) => scored > 0 && scored < TAKERS);
    expect(await isPublished()).toBe(false);

    await killAt(stage, 'tests', `new.id = '${id}' and new.published`);
    expect(await isPublished()).toBe(false);

    const server = await stage.launch();
    await expect
      .poll(() => remoteClient(server.origin, token).call(getAdminTest, { params: { id } }))
      .toMatchObject({ status: 'PUBLISHED', takers: TAKERS });
    await server.stop('SIGKILL');
    await inside.restart();
    expect(scoredIn(await audit(inside.core, id))).toBe(TAKERS);
  });

  it('undoes all of a re-key that was killed after its rescoring, and does it once when asked again', async () => {
    const stage = await setStage(engine, postgres);
    const { inside } = stage;
    const { id, questionIds } = await addAbandonedTest(inside);
    await inside.runJobs('sweep');
    const { token } = await inside.signInAdmin();
    const rekey = ({ origin }) =>
      remoteClient(origin, token).call(rekeyQuestion, {
        params: { id: questionIds[0] },
        body: { correctIndex: 1 },
      });
    const notices = async () => [
      ...(await inside.core.db.select({ count: count() }).from(corrections)),
      ...(await inside.core.db.select({ count: count(messages.userId) }).from(messages)),
    ];
    const before = await audit(inside.core, id);

    expect(await killAt(stage, 'questions', `new.id = '${questionIds[0]}'`, rekey)).toBe('never');
    expect(byUser(await audit(inside.core, id))).toEqual(byUser(before));
    expect(await notices()).toEqual([{ count: 0 }, { count: 0 }]);

    const server = await stage.launch();
    await rekey(server);
    await server.stop('SIGKILL');
    await inside.restart();
    const moveOf = ({ choices: [choice] }) => ({ 0: -4, 1: 4 })[choice] ?? 0;
    const after = before.map((attempt) => ({ ...attempt, score: attempt.score + moveOf(attempt) }));
    expect(byUser(await audit(inside.core, id))).toEqual(byUser(after));
    const moved = before.filter(moveOf).length;
    expect(await notices()).toEqual([{ count: moved }, { count: moved }]);
  });
});
