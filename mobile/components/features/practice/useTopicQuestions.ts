import type { PracticeFilter } from '@mba/domain/api/practice';
import { useEffect } from 'react';
import { useFilteredPages, useTopicPages } from '@/src/services/practice';
import { usePracticeImages } from '@/src/stores/practice-images';
import { joinPages } from './next-sitting';

/** The first page is shown at once, and the rest are fetched behind it for use offline. */
const PAGES_AHEAD = 3;

/** What the phone holds of a topic. Filters work on that offline, and ask the server too when it has more. */
export function useTopicQuestions(topicId: string, filter: PracticeFilter) {
  const ahead = useTopicPages(topicId);
  const { hasNextPage, fetchNextPage, fetchStatus, isError } = ahead;
  const pages = ahead.data?.pages ?? [];
  const wantsPage = hasNextPage && pages.length < PAGES_AHEAD && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (wantsPage) void fetchNextPage();
  }, [wantsPage, fetchNextPage, pages.length]);

  const asksServer = hasNextPage && Boolean(filter.difficulty ?? filter.show);
  const filtered = useFilteredPages(topicId, filter, asksServer);
  const query = asksServer ? filtered : ahead;
  const held = joinPages([...(asksServer ? (filtered.data?.pages ?? []) : []), ...pages]);
  usePracticeImages(held);
  return {
    held,
    /** The query whose state explains an empty list. */
    query,
    /** Answered questions have moved to the back on the server, so reading again brings new ones. */
    restock: () => void (query.hasNextPage && query.refetch()),
  };
}
