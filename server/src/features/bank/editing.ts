import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions, topics } from '../../db/schema/bank';
import { images } from '../../db/schema/images';
import { imageUrlOf } from '../images/storage';
import { dissolveAutomaticHolding, lockLivePlan } from '../live/automatic';
import { announceTests } from '../tests/paper';
import { bankChanged } from './changed';

export interface Edit {
  tx: Db;
  now: number;
  /** Locks these questions, once any automatic live test that has not opened has given them up. */
  take(which: SQL): Promise<(typeof questions.$inferSelect)[]>;
}

/** Changes questions or sets in one commit. A refusal also brings back any live test that was dissolved. */
export async function editBank(core: Core, work: (edit: Edit) => Promise<unknown>): Promise<void> {
  const dissolved = await core.transaction(async (tx) => {
    const now = core.now();
    const testIds: string[] = [];
    await lockLivePlan(tx);
    async function take(which: SQL) {
      const ids = (await tx.select({ id: questions.id }).from(questions).where(which)).map(({ id }) => id);
      if (ids.length > 0) testIds.push(...(await dissolveAutomaticHolding(tx, ids, now)));
      // The strongest lock, which also holds back a practice answer that would make the question used.
      return tx.select().from(questions).where(which).for('update');
    }
    await work({ tx, now, take });
    return testIds;
  });
  await bankChanged(core);
  await announceTests(core, dissolved);
}

interface References {
  topicId: string;
  imageUrl?: string | null;
}

/** Checks the topic and the image of a question or set, where they are new to it. */
export async function checkReferences(tx: Db, { topicId, imageUrl }: References, before?: References) {
  if (topicId !== before?.topicId) {
    const topic = found((await tx.select().from(topics).where(eq(topics.id, topicId)))[0], 'topic');
    if (topic.archived) throw new Refusal('conflict', `${topic.name} is archived. Restore that topic first.`);
  }
  if (imageUrl && imageUrl !== before?.imageUrl) {
    const uploaded = and(eq(images.id, imageUrl.slice(imageUrlOf('').length)), isNull(images.ownerId));
    if ((await tx.$count(images, uploaded)) === 0)
      throw new Refusal('invalid', 'That image is not available. Upload it again.');
  }
}
