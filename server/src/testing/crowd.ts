import { randomUUID } from 'node:crypto';
import { countAttempt } from '@mba/domain/figures';
import { DAY } from '@mba/domain/india-time';
import { markPaper } from '@mba/domain/marking';
import { deadlineOf } from '@mba/domain/schedule';
import { choicesOf, type Sheet } from '@mba/domain/sheet';
import { sql } from 'drizzle-orm';
import type { Core } from '../core/core';
import { hashSecret, newToken } from '../core/sessions';
import { asJson, chunksOf } from '../db/database';
import { packSheet } from '../features/attempts/packed-sheet';
import { lockFigures, writeFigures } from '../features/tests/figures';
import { readPaper } from '../features/tests/paper';

/** A repeatable stream of numbers from 0 up to 1 (Park and Miller's generator). */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Signed-in users, written straight to the database: far more than could sign in one by one. */
export async function addCrowd(core: Core, size: number): Promise<{ id: string; token: string }[]> {
  const crowd = Array.from({ length: size }, () => randomUUID()).map((id) => ({ id, token: newToken(id) }));
  for (const chunk of chunksOf(crowd, 10_000)) {
    const rows = chunk.map(({ id, token }) => ({ id, hash: hashSecret(token) }));
    await core.db.execute(
      sql`with crowd as (select * from json_to_recordset(${asJson(rows)}) as crowd(id uuid, hash text)),
            added as (insert into users (id, display_name, created_at) select id, 'Simulated', ${core.now()} from crowd)
          insert into sessions (token_hash, user_id, expires_at) select hash, id, ${core.now() + 30 * DAY} from crowd`,
    );
  }
  return crowd;
}

/** Gives each of these users a scored first attempt, from 1,000 different sheets, with the test's figures to match. */
export async function addScoredAttempts(core: Core, testId: string, crowd: { id: string }[]): Promise<void> {
  const { questions, test } = await readPaper(core.db, testId);
  const random = seededRandom(7);
  const kinds = Array.from({ length: 1000 }, () => {
    const skill = random();
    const entries = questions.map(({ key }) => ({
      choice: random() < 0.2 ? null : random() < skill ? key : Math.floor(4 * random()),
      changedAt: Math.floor(60_000 * test.durationMin * random()),
      timeMs: Math.floor(120_000 * random()),
      marked: random() < 0.1,
    }));
    const sheet: Sheet = { entries, markedAt: 0 };
    return { sheet, marks: markPaper(questions, choicesOf(sheet)) };
  });
  const stored = kinds.map(({ sheet, marks }, kind) => ({ kind, ...marks, sheet: packSheet(sheet) }));
  const now = core.now();
  for (const chunk of chunksOf(crowd, 10 * kinds.length)) {
    await core.transaction(async (tx) => {
      const held = await lockFigures(tx, [testId]);
      chunk.forEach((_, index) => {
        const { sheet, marks } = kinds[index % kinds.length] as (typeof kinds)[number];
        for (const { figures } of held) countAttempt(figures, sheet, marks);
      });
      await writeFigures(tx, held);
      await tx.execute(
        sql`insert into attempts (id, user_id, test_id, number, started_at, deadline, submitted_at, score, correct, wrong, skipped, sheet)
            select gen_random_uuid(), user_id, ${testId}, 1, ${now}, ${deadlineOf(now, test.durationMin)}, ${now}, score, correct, wrong, skipped, sheet
            from unnest(${sql.param(chunk.map(({ id }) => id))}::uuid[]) with ordinality as crowd(user_id, place)
            join json_to_recordset(${asJson(stored)})
              as kinds(kind integer, score smallint, correct smallint, wrong smallint, skipped smallint, sheet text)
              on kind = (place - 1) % ${kinds.length}`,
      );
    });
  }
}
