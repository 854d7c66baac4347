import type { User } from '@mba/domain/api/account';
import { getRanking, getStudyPattern, type Ranking } from '@mba/domain/api/ranking';
import { MINUTE, startOfIndianWeek } from '@mba/domain/india-time';
import { type Period, PERIODS, PRIVATE_NAME } from '@mba/domain/ranking';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/src/stores/session';
import { call } from './api';
import { persisted, queryClient } from './query-client';
import { useNow } from './server-clock';
import { refreshOn } from './socket';

const RANKING = ['ranking'];
// A re-key moves points between the hourly tables.
refreshOn(RANKING, 'test.updated');

const publicNameOf = (user: User) => (user.publicProfile ? user.displayName : null);

// The kept tables change too, or they would show the old name until the next read, and offline.
useSession.subscribe(({ session }, { session: before }) => {
  if (!session || session.user.id !== before?.user.id) return;
  const name = publicNameOf(session.user);
  if (name === publicNameOf(before.user)) return;
  const own = { displayName: name ?? PRIVATE_NAME, userId: name === null ? null : session.user.id };
  for (const period of PERIODS) {
    queryClient.setQueryData<Ranking>(
      [...RANKING, period],
      (table) =>
        table && { ...table, items: table.items.map((row) => (row.isMe ? { ...row, ...own } : row)) },
    );
  }
  void queryClient.invalidateQueries({ queryKey: RANKING });
});

/** Read again each time its tab is shown, so that a changed name or a profile gone private shows at once. */
export function useRanking(period: Period) {
  const weekStart = startOfIndianWeek(useNow(MINUTE));
  return useQuery({
    queryKey: [...RANKING, period],
    queryFn: ({ signal }) => call(getRanking, { query: { period } }, { signal }),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: 5 * MINUTE,
    // A copy kept from last week is not this week's table.
    select: (table) =>
      period === 'WEEK' && table.computedAt && Date.parse(table.computedAt) < weekStart
        ? { items: [], me: null, ranked: 0, computedAt: null }
        : table,
    ...persisted(getRanking.reply),
  });
}

/** Never kept, since its owner may go private. */
export const useStudyPattern = (userId: string, period: Period) =>
  useQuery({
    queryKey: [...RANKING, period, userId],
    queryFn: ({ signal }) => call(getStudyPattern, { params: { id: userId }, query: { period } }, { signal }),
    gcTime: 0,
  });
