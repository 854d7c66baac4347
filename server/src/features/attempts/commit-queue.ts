import { batched } from '../../core/batch';
import { perServer } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { type Batch, type Change, commitBatch, type Outcome } from './commit';

/**
 * The only way that a running attempt changes. It answers after the commit, which concurrent changes share,
 * with the attempt as JSON text, or with null when the change did not apply.
 */
export const commitChange = perServer((core) =>
  batched<Change, string | null>(core, async (changes) => {
    const batch: Batch = { changes, now: core.now() };
    const outcomes = (await (core.commitThread?.ask(batch) ?? commitBatch(core, batch))) as Outcome[];
    return changes.map(({ intent, attemptId, userId }, index) => {
      const outcome = outcomes[index];
      if (!outcome) return null;
      if ('refused' in outcome) return new Refusal(outcome.refused, outcome.message);
      if (intent !== 'save')
        core.signals.send({ type: 'attempt.scored', attemptId, testId: outcome.testId }, userId);
      return outcome.json;
    });
  }),
);
