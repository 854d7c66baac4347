import { getDailyFour, listDailyFourQuestions } from '@mba/domain/api/daily-four';
import { indianDate, MINUTE } from '@mba/domain/india-time';
import { useQuery } from '@tanstack/react-query';
import { call } from './api';
import { persisted } from './query-client';
import { useNow } from './server-clock';
import { refreshOn } from './socket';

const DAILY_FOUR = ['daily-four'];
// Publishing today's four always sends a message.
refreshOn(DAILY_FOUR, 'message.new');

export function useDailyFour() {
  const today = indianDate(useNow(MINUTE));
  return useQuery({
    queryKey: [...DAILY_FOUR, today],
    queryFn: ({ signal }) => call(getDailyFour, {}, { signal }),
    ...persisted(getDailyFour.reply),
  });
}

/** `day` only names the copy on the phone: the server always gives its own today's. */
export const useDailyFourQuestions = (day: string) =>
  useQuery({
    queryKey: [...DAILY_FOUR, day, 'questions'],
    queryFn: ({ signal }) => call(listDailyFourQuestions, {}, { signal }),
    refetchOnMount: 'always',
    ...persisted(listDailyFourQuestions.reply),
  });
