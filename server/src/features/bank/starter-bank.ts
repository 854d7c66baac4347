import { bankDigest, readBank } from '@mba/content/bank';
import { parseIndianTime } from '@mba/domain/india-time';
import type { Core } from '../../core/core';
import { stableId } from '../../core/ids';
import { chunksOf } from '../../db/database';
import { questions, questionSets, topics } from '../../db/schema/bank';
import { loadedBanks } from '../../db/schema/operations';
import { tests } from '../../db/schema/tests';
import { insertTest } from '../tests/building';

const ALWAYS_OPEN = { opensAt: parseIndianTime('2020-01-01'), closesAt: parseIndianTime('2100-01-01') };

/** Adds whatever the database does not have yet. Rows that are there, edited or archived, are left alone. */
export const loadStarterBank = (core: Core, folder: string): Promise<void> =>
  core.transaction(async (tx) => {
    const digest = bankDigest(folder);
    const claimed = await tx.insert(loadedBanks).values({ digest }).onConflictDoNothing().returning();
    if (claimed.length === 0) return;
    const bank = readBank(folder);
    const sets = bank.items.flatMap(({ id, topicId, pool, passage }) =>
      passage === null ? [] : [{ id: stableId('s', id), topicId, pool, passage }],
    );
    const rows = bank.items.flatMap((item) =>
      item.questions.map((question) => ({
        ...question,
        id: stableId('q', question.id),
        setId: item.passage === null ? null : stableId('s', item.id),
      })),
    );
    await tx.insert(topics).values(bank.topics).onConflictDoNothing();
    for (const chunk of chunksOf(sets)) await tx.insert(questionSets).values(chunk).onConflictDoNothing();
    for (const chunk of chunksOf(rows)) await tx.insert(questions).values(chunk).onConflictDoNothing();

    const present = new Set((await tx.select({ id: tests.id }).from(tests)).map(({ id }) => id));
    // Lists show the newest first, so the bank's first test goes in last.
    for (const { items, premium = false, ...test } of bank.tests.toReversed()) {
      if (present.has(test.id)) continue;
      const questionIds = items.flatMap((item) => item.questions.map(({ id }) => stableId('q', id)));
      await insertTest(tx, { ...test, ...ALWAYS_OPEN, questionIds, premium, scheduled: true });
    }
  });
