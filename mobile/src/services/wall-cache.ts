import type { Post, PostReply } from '@mba/domain/api/wall';
import { queryClient } from './query-client';

export const WALL = ['wall'];
export const FEED = [...WALL, 'feed'];
export const BLOCKED = [...WALL, 'blocked'];
export const threadKey = (postId: string) => [...WALL, 'thread', postId];

/** Every page loaded so far, as one list. */
export interface Feed {
  items: Post[];
  next?: string;
}

/** Null once the post is deleted or out of this user's sight. */
export type Thread = { post: Post; replies: PostReply[] } | null;

export const loadedFeed = () => queryClient.getQueryData<Feed>(FEED);

export function changeFeed(change: (items: Post[]) => Post[]) {
  queryClient.setQueryData<Feed>(FEED, (feed) => feed && { ...feed, items: change(feed.items) });
}

export const dropFromFeed = (postId: string) =>
  changeFeed((items) => items.filter(({ id }) => id !== postId));

export function showPost(post: Post) {
  changeFeed((items) => items.map((item) => (item.id === post.id ? post : item)));
  queryClient.setQueryData<Thread>(threadKey(post.id), (thread) => thread && { ...thread, post });
}

/** A fresh first page on top of the older posts already loaded. If the two do not meet, the older ones go. */
export function withNewest(newest: Feed, loaded?: Feed): Feed {
  const seam = loaded?.items.findIndex(({ id }) => id === newest.items.at(-1)?.id) ?? -1;
  if (!loaded || !newest.next || seam < 0) return newest;
  return { items: [...newest.items, ...loaded.items.slice(seam + 1)], next: loaded.next };
}
