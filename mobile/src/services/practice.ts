import {
  getNotebook,
  getSharedQuestion,
  listBookmarks,
  listDueQuestions,
  listTopicQuestions,
  listTopics,
  practiceQuestions,
  type PracticeFilter,
} from '@mba/domain/api/practice';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useSession } from '@/src/stores/session';
import { call } from './api';
import { persisted, queryClient } from './query-client';
import { refreshOn } from './socket';

export const TOPICS = ['practice', 'topics'];
export const NOTEBOOK = ['practice', 'notebook'];
/** Every query under this key holds pages of questions. */
export const QUESTIONS = ['practice', 'questions'];
export const DUE_QUESTIONS = [...QUESTIONS, 'due'];

refreshOn(TOPICS, 'practice.recorded', 'attempt.scored');
refreshOn(NOTEBOOK, 'practice.recorded');

// A new pass opens what was locked.
useSession.subscribe(({ session }, before) => {
  if (session && before.session && session.user.premiumUntil !== before.session.user.premiumUntil)
    void queryClient.invalidateQueries({ queryKey: ['practice'] });
});

/** A screen under another one fetches and draws nothing while the user answers; it catches up when it shows. */
export const useWhileShown = () => ({ subscribed: useIsFocused(), gcTime: Infinity });

export const useTopics = () =>
  useQuery({
    queryKey: TOPICS,
    queryFn: ({ signal }) => call(listTopics, {}, { signal }),
    ...persisted(listTopics.reply),
    ...useWhileShown(),
  });

export const useNotebook = () =>
  useQuery({
    queryKey: NOTEBOOK,
    queryFn: ({ signal }) => call(getNotebook, {}, { signal }),
    ...persisted(getNotebook.reply),
    ...useWhileShown(),
  });

const questionPages = z.object({
  pages: z.array(practiceQuestions),
  pageParams: z.array(z.string().nullable()),
});
export type QuestionPages = z.infer<typeof questionPages>;
type Page = QuestionPages['pages'][number];

const pagesOf = (
  queryKey: unknown[],
  read: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
) => ({
  queryKey,
  queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
    read(pageParam ?? undefined, signal),
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page) => page.next,
  // Answers given on this phone are written into the pages, which makes them look fresh.
  refetchOnMount: 'always' as const,
  refetchOnWindowFocus: false,
});

const topicPages = (topicId: string, filter?: PracticeFilter) =>
  pagesOf([...QUESTIONS, 'topic', topicId, filter ?? 'ahead'], (cursor, signal) =>
    call(listTopicQuestions, { params: { id: topicId }, query: { ...filter, cursor } }, { signal }),
  );

/** The questions that come next in a topic, kept on the phone. */
export const useTopicPages = (topicId: string) =>
  useInfiniteQuery({ ...topicPages(topicId), ...persisted(questionPages) });

export const useFilteredPages = (topicId: string, filter: PracticeFilter, enabled: boolean) =>
  useInfiniteQuery({ ...topicPages(topicId, filter), enabled });

export const useBookmarkPages = () =>
  useInfiniteQuery({
    ...pagesOf([...QUESTIONS, 'bookmarks'], (cursor, signal) =>
      call(listBookmarks, { query: { cursor } }, { signal }),
    ),
    ...persisted(questionPages),
  });

export const useDuePages = (enabled = true) =>
  useInfiniteQuery({
    ...pagesOf(DUE_QUESTIONS, (_, signal) => call(listDueQuestions, {}, { signal })),
    ...persisted(questionPages),
    enabled,
  });

/** Not kept: access is checked each time that the link is opened. */
export const useSharedQuestion = (id: string) =>
  useQuery({
    queryKey: ['practice', 'shared', id],
    queryFn: ({ signal }) => call(getSharedQuestion, { params: { id } }, { signal }),
    gcTime: 0,
  });
