import { getPost, listBlocked, listPosts, listReplies } from '@mba/domain/api/wall';
import { focusManager, useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { ApiError, call } from './api';
import { queryClient } from './query-client';
import { onServerEvent, refreshOn } from './socket';
import {
  BLOCKED,
  dropFromFeed,
  FEED,
  loadedFeed,
  showPost,
  threadKey,
  WALL,
  withNewest,
  type Feed,
  type Thread,
} from './wall-cache';

/** However busy the wall, a phone reads it at most this often. */
const GATHER_MS = 1000;
const MOST_REREAD = 10;

/** Loaded posts that an event has named since they were read. */
const outdated = new Set<string>();
const gathering = new Set<string>();

export function nullIfGone(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

/** Out of sight a query is left alone: it is read afresh when it next shows. */
function refreshSoon(queryKey: QueryKey) {
  const name = queryKey.join();
  const query = queryClient.getQueryCache().find({ queryKey });
  if (gathering.has(name) || !query?.isActive() || !focusManager.isFocused()) return;
  gathering.add(name);
  setTimeout(() => {
    gathering.delete(name);
    // A read under way may be older than the event, and cancelling it could starve a slow connection.
    if (query.state.fetchStatus === 'fetching') refreshSoon(queryKey);
    else void queryClient.invalidateQueries({ queryKey });
  }, GATHER_MS);
}

refreshOn(WALL);
onServerEvent((event) => {
  if (!('postId' in event)) return;
  const isLoaded = loadedFeed()?.items.some(({ id }) => id === event.postId);
  const isReading = queryClient.isFetching({ queryKey: FEED }) > 0;
  if (isLoaded && event.type === 'post.deleted') dropFromFeed(event.postId);
  else if (isLoaded) outdated.add(event.postId);
  if (event.type === 'post.created' || outdated.has(event.postId) || isReading) refreshSoon(FEED);
  refreshSoon(threadKey(event.postId));
});

async function reread(id: string, signal: AbortSignal) {
  const post = await call(getPost, { params: { id } }, { signal }).catch(nullIfGone);
  if (post) showPost(post);
  else dropFromFeed(id);
  return post;
}

/** Reads the first page, and of the older posts only those that have changed. */
async function catchUp({ signal }: { signal: AbortSignal }): Promise<Feed> {
  const named = [...outdated];
  outdated.clear();
  try {
    const newest = await call(listPosts, { query: {} }, { signal });
    const older = withNewest(newest, loadedFeed()).items.slice(newest.items.length);
    const due = older.filter(({ id }) => named.includes(id));
    if (due.length > MOST_REREAD) return newest;
    await Promise.all(due.map(({ id }) => reread(id, signal)));
    return withNewest(newest, loadedFeed());
  } catch (error) {
    named.forEach((id) => outdated.add(id));
    throw error;
  }
}

export const useFeed = (onScreen: boolean) =>
  useQuery({ queryKey: FEED, queryFn: catchUp, enabled: onScreen, staleTime: 0 });

export const useOlderPosts = () =>
  useMutation({
    mutationFn: (cursor: string) => call(listPosts, { query: { cursor } }),
    onSuccess(page, cursor) {
      queryClient.setQueryData<Feed>(FEED, (feed) =>
        feed?.next === cursor ? { items: [...feed.items, ...page.items], next: page.next } : feed,
      );
    },
  });

/** Starts again from the first page. */
export const useFeedReload = () =>
  useMutation({
    mutationFn: () => call(listPosts, { query: {} }),
    onSuccess: (page) => queryClient.setQueryData<Feed>(FEED, page),
  });

export const useThread = (id: string, onScreen: boolean) =>
  useQuery({
    queryKey: threadKey(id),
    async queryFn({ signal }): Promise<Thread> {
      const [post, replies] = await Promise.all([
        reread(id, signal),
        call(listReplies, { params: { id } }, { signal }).catch(nullIfGone),
      ]);
      return post && replies && { post, replies: replies.items };
    },
    enabled: onScreen,
    staleTime: 0,
  });

export const useBlockedAuthors = () =>
  useQuery({ queryKey: BLOCKED, queryFn: ({ signal }) => call(listBlocked, {}, { signal }) });
