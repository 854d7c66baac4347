import { type Post, WALL_LIMITS } from '@mba/domain/api/wall';
import { indianDate, startOfIndianDay, toIso } from '@mba/domain/india-time';
import { and, desc, lt } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cursorParts, pageOf } from '../../core/paging';
import { posts } from '../../db/schema/wall';
import { dailyFourOn } from '../daily-four/draw';
import { postView, selectPosts, visibleTo } from './post-rows';

/** Made on reading, so it is there from midnight and nobody can report or delete it. */
async function pinnedPost(core: Core): Promise<Post> {
  const now = core.now();
  return {
    id: `daily-four-${indianDate(now)}`,
    kind: 'DAILY_FOUR',
    ...{ authorId: 'mba-prep', authorName: 'MBA Prep', authorRole: 'admin' },
    text: "Today's four free questions",
    questionIds: await dailyFourOn(core, now),
    ...{ imageUrl: null, sectionTag: null, questionId: null },
    ...{ upvotes: 0, upvoted: false, replyCount: 0, reported: 0, hidden: false, edited: false },
    createdAt: toIso(startOfIndianDay(now)),
  };
}

export async function readFeed(core: Core, readerId: string, cursor?: string) {
  const [before] = cursorParts(cursor);
  const rows = await selectPosts(core.db, readerId)
    .where(and(visibleTo(readerId), before === undefined ? undefined : lt(posts.seq, before)))
    .orderBy(desc(posts.seq))
    .limit(WALL_LIMITS.postsPerPage + 1);
  const { items, next } = pageOf(rows, WALL_LIMITS.postsPerPage, ({ row }) => [row.seq]);
  const pinned = cursor ? [] : [await pinnedPost(core)];
  return { items: [...pinned, ...items.map(postView)], next };
}
