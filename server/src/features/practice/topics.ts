import type { Parsed } from '@mba/domain/api/endpoint';
import { type listTopicQuestions, PRACTICE_LIMITS, type Topic } from '@mba/domain/api/practice';
import { toIso } from '@mba/domain/india-time';
import { accuracyOf } from '@mba/domain/marking';
import { comparePlaces, groupsToFill, practiceOrder } from '@mba/domain/practice-order';
import { and, asc, desc, eq, gt, lte } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cursorParts } from '../../core/paging';
import { found } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { tests } from '../../db/schema/tests';
import { talliesOf } from '../account/topic-tallies';
import { locksAt } from './access';
import { bookmarkedIds } from './bookmarks';
import { topicCatalogue, topicOutline } from './catalogue';
import { progressOf } from './progress';
import { practiceQuestionsFor } from './questions';

/** Every topic in use, with the user's answers in practice and in topic and grand tests. */
export async function talliedTopics(core: Core, userId: string) {
  const tallies = new Map(Object.entries(await talliesOf(core.db, userId)));
  return [...(await topicCatalogue(core)).values()]
    .filter(({ archived }) => !archived)
    .map(({ id, section, name, order, total }) => {
      const [attempted, correct] = tallies.get(id) ?? [0, 0];
      return {
        id,
        section,
        name,
        order,
        total,
        attempted,
        correct,
        accuracy: accuracyOf(correct, attempted),
      };
    });
}

/** Each topic's newest open test, a free one if there is any. */
async function openTopicTests(core: Core) {
  const now = core.now();
  const isOpen = and(eq(tests.scheduled, true), lte(tests.opensAt, now), gt(tests.closesAt, now));
  const rows = await core.db
    .selectDistinctOn([tests.topicId], { id: tests.id, topicId: tests.topicId })
    .from(tests)
    .where(and(eq(tests.kind, 'TOPIC'), isOpen))
    .orderBy(asc(tests.topicId), asc(tests.premium), desc(tests.opensAt));
  return new Map(rows.map(({ id, topicId }) => [topicId, id]));
}

export async function topicsFor(core: Core, userId: string): Promise<{ items: Topic[] }> {
  const progress = await progressOf(core, userId);
  const testIds = await openTopicTests(core);
  const items = (await talliedTopics(core, userId)).map((topic) => {
    const { done = 0, lastAt = null } = progress.get(topic.id) ?? {};
    const lastPractisedAt = lastAt === null ? null : toIso(lastAt);
    return { ...topic, done, lastPractisedAt, testId: testIds.get(topic.id) ?? null };
  });
  return { items };
}

/** The cursor is a place in the order, not a count, so that answering one page skips nothing of the next. */
export async function topicQuestions(
  core: Core,
  viewer: Viewer,
  topicId: string,
  { cursor, ...filter }: Parsed<typeof listTopicQuestions>['query'],
) {
  const topic = (await topicCatalogue(core)).get(topicId);
  found(topic?.archived ? null : topic, 'topic');
  const progress = await progressOf(core, viewer.id, topicId);
  const choices = progress.get(topicId)?.choices ?? {};
  const isLocked = await locksAt(core.db, viewer, core.now());
  const bookmarked = new Set(filter.show === 'bookmarked' ? await bookmarkedIds(core.db, viewer.id) : []);
  const outline = (await topicOutline(core, topicId)).map((question) => {
    const { id, setId, seq, difficulty, correctIndex } = question;
    const lastCorrect = Object.hasOwn(choices, id) ? choices[id] === correctIndex : null;
    return {
      id,
      setId,
      seq,
      difficulty,
      lastCorrect,
      locked: isLocked(question),
      bookmarked: bookmarked.has(id),
    };
  });

  const [rank = -1, seq = 0] = cursorParts(cursor);
  const units = practiceOrder(outline, filter).filter(({ place }) => comparePlaces(place, [rank, seq]) > 0);
  const groups = units.map(({ questions }) => questions);
  const taken = groupsToFill(groups, PRACTICE_LIMITS.questionsPerPage);
  const ids = groups.slice(0, taken).flatMap((group) => group.map(({ id }) => id));
  const next = taken < units.length ? units[taken - 1]?.place.join('_') : undefined;
  return { ...(await practiceQuestionsFor(core, viewer, ids)), next };
}
