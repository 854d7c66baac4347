import { getLiveToday, getTest, listTests, type Test } from '@mba/domain/api/tests';
import type { TestKind } from '@mba/domain/exams';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useSession } from '@/src/stores/session';
import { call } from './api';
import { persisted, queryClient } from './query-client';
import { onServerEvent, refreshOn } from './socket';

/** Results and reviews are keyed under this too, since whatever changes a test changes them. */
export const TESTS_KEY = ['tests'];
const LISTS_KEY = [...TESTS_KEY, 'list'];
const LIVE_KEY = [...TESTS_KEY, 'live'];
export const REFRESH_SPREAD_MS = 2000;

const refreshTests = () => queryClient.invalidateQueries({ queryKey: TESTS_KEY });
let spreadTimer: ReturnType<typeof setTimeout> | undefined;

/** For what happens on every phone at once, such as a publication: each waits a different moment before asking. */
export function refreshTestsSoon() {
  spreadTimer ??= setTimeout(() => {
    spreadTimer = undefined;
    void refreshTests();
  }, Math.random() * REFRESH_SPREAD_MS);
}

refreshOn(TESTS_KEY, 'attempt.scored');
onServerEvent(({ type }) => type === 'test.updated' && refreshTestsSoon());
// The server works out `locked` from the pass.
useSession.subscribe(({ session }, { session: before }) => {
  if (session?.user.premiumUntil !== before?.user.premiumUntil) void refreshTests();
});

const testPages = z.object({ pages: z.array(listTests.reply), pageParams: z.array(z.string()) });

export const useTests = (kind: TestKind) =>
  useInfiniteQuery({
    queryKey: [...LISTS_KEY, kind],
    queryFn: ({ pageParam, signal }) =>
      call(listTests, { query: { kind, cursor: pageParam || undefined } }, { signal }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    ...persisted(testPages),
  });

export const useLiveToday = () =>
  useQuery({
    queryKey: LIVE_KEY,
    queryFn: ({ signal }) => call(getLiveToday, {}, { signal }),
    ...persisted(getLiveToday.reply),
  });

function alreadyListed(testId: string): Test | undefined {
  const pages = queryClient
    .getQueriesData<z.infer<typeof testPages>>({ queryKey: LISTS_KEY })
    .flatMap(([, list]) => list?.pages ?? []);
  return [queryClient.getQueryData<z.infer<typeof getLiveToday.reply>>(LIVE_KEY), ...pages]
    .flatMap((page) => page?.items ?? [])
    .find(({ id }) => id === testId);
}

export const useTest = (testId: string) =>
  useQuery<Test>({
    queryKey: [...TESTS_KEY, 'one', testId],
    queryFn: ({ signal }) => call(getTest, { params: { id: testId } }, { signal }),
    placeholderData: () => alreadyListed(testId),
    staleTime: 0,
    ...persisted(getTest.reply),
  });
