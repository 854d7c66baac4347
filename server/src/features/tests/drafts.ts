import type { TestDraft } from '@mba/domain/api/admin-tests';
import { statusOf } from '@mba/domain/schedule';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { topics } from '../../db/schema/bank';
import { tests } from '../../db/schema/tests';
import { dissolveAutomaticHolding, dissolveAutomaticOn, lockLivePlan } from '../live/automatic';
import { insertTest, removeTests } from './building';
import { announceTests } from './paper';
import { lockTest } from './test-rows';

/** Answers the ids of the automatic tests that gave up their questions for it. */
async function insertDraft(tx: Db, id: string, draft: TestDraft, now: number): Promise<string[]> {
  if (draft.topicId) found((await tx.select().from(topics).where(eq(topics.id, draft.topicId)))[0], 'topic');
  const dissolved = draft.kind === 'LIVE' ? await dissolveAutomaticHolding(tx, draft.questionIds, now) : [];
  await insertTest(tx, {
    ...draft,
    id,
    sectionTimesMin: draft.sectionTimesMin?.length ? draft.sectionTimesMin : null,
    opensAt: Date.parse(draft.opensAt),
    closesAt: Date.parse(draft.closesAt),
  });
  return dissolved;
}

async function removeUnopened(core: Core, tx: Db, testId: string): Promise<void> {
  await lockLivePlan(tx);
  const test = await lockTest(tx, testId);
  if (test.automatic) {
    throw new Refusal(
      'conflict',
      'The server built this test. Schedule your own for that day to replace it.',
    );
  }
  if (!['DRAFT', 'SCHEDULED'].includes(statusOf(test, core.now()))) {
    throw new Refusal('conflict', 'This test has opened, so its questions and times are fixed.');
  }
  await removeTests(tx, [testId]);
}

export async function createDraft(core: Core, draft: TestDraft): Promise<string> {
  const id = newId('t');
  await announceTests(core, await core.transaction((tx) => insertDraft(tx, id, draft, core.now())));
  return id;
}

export async function replaceDraft(core: Core, testId: string, draft: TestDraft): Promise<void> {
  const dissolved = await core.transaction(async (tx) => {
    await removeUnopened(core, tx, testId);
    return insertDraft(tx, testId, draft, core.now());
  });
  await announceTests(core, [testId, ...dissolved]);
}

export async function deleteUnopened(core: Core, testId: string): Promise<void> {
  await core.transaction((tx) => removeUnopened(core, tx, testId));
  await announceTests(core, [testId]);
}

export async function schedule(core: Core, testId: string): Promise<void> {
  const changed = await core.transaction(async (tx) => {
    await lockLivePlan(tx);
    const test = await lockTest(tx, testId);
    if (test.scheduled) return [];
    if (test.closesAt <= core.now()) {
      throw new Refusal(
        'conflict',
        'The closing time has passed, so nobody could take this test. Change its window.',
      );
    }
    await tx.update(tests).set({ scheduled: true }).where(eq(tests.id, testId));
    return [testId, ...(test.kind === 'LIVE' ? await dissolveAutomaticOn(tx, test.opensAt, core.now()) : [])];
  });
  await announceTests(core, changed);
}
