import { formatIndianDay, indianDate, MINUTE } from '@mba/domain/india-time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { joinPages } from '@/components/features/practice/next-sitting';
import { Sitting } from '@/components/features/practice/Sitting';
import { QUESTION_SHAPE } from '@/components/features/question/QuestionSkeleton';
import { EmptyState, QueryState } from '@/components/ui';
import { useDailyFourQuestions } from '@/src/services/daily-four';
import { useNow } from '@/src/services/server-clock';

export function DailyFourScreen() {
  const now = useNow(MINUTE);
  const query = useDailyFourQuestions(indianDate(now));
  return (
    <Sitting
      title="Daily four"
      subtitle={`${formatIndianDay(now, 'd MMM')} · Free to all today`}
      questions={joinPages(query.data && [query.data])}
    >
      <QueryState query={query} skeleton={QUESTION_SHAPE}>
        {() => <EmptyState icon={CalendarClock} title="No questions yet" hint="Look again later today." />}
      </QueryState>
    </Sitting>
  );
}
