import { listPlannedFours, type PlannedFour } from '@mba/domain/api/daily-four';
import { SECTION_NAMES } from '@mba/domain/exams';
import { formatIndianDay, parseIndianTime } from '@mba/domain/india-time';
import { useApi } from '../../api/hooks';
import { Badge } from '../../ui/Badge';
import { Heading, Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { ExcerptLink } from '../bank/question-columns';
import { PublishForm } from './PublishForm';

const COLUMNS: Column<PlannedFour['questions'][number]>[] = [
  {
    header: 'Question',
    className: 'w-3/5',
    cell: ({ id, stem }) => <ExcerptLink to={`/questions/${id}`} text={stem} />,
  },
  { header: 'Topic', className: 'w-1/4', cell: ({ topicName }) => topicName },
  { header: 'Section', cell: ({ section }) => SECTION_NAMES[section] },
];

function Day({ four, isToday }: { four: PlannedFour; isToday: boolean }) {
  const title = isToday ? 'Today' : formatIndianDay(parseIndianTime(four.day), 'EEEE, d MMM yyyy');
  return (
    <section className="flex flex-col gap-3">
      <div className="flex flex-wrap items-center gap-2">
        <Heading>{title}</Heading>
        <Badge tone={four.byAdmin ? 'brand' : 'neutral'}>
          {four.byAdmin ? 'Published' : 'Drawn automatically'}
        </Badge>
        <Badge>{four.notified ? 'Notified' : 'Notifies at 08:00'}</Badge>
      </div>
      <Table
        label={title}
        columns={COLUMNS}
        rows={four.questions}
        rowKey={({ id }) => id}
        empty={{ title: 'No questions to draw from', hint: 'Add practice questions that are not in a set.' }}
      />
    </section>
  );
}

export function DailyFourPage() {
  return (
    <Page
      title="Daily four"
      description="Four practice questions, pinned to the wall and free to all for a day. The server draws them on any day that you leave empty."
    >
      <QueryState query={useApi(listPlannedFours)}>
        {({ today, items }) => (
          <>
            <PublishForm today={today} takenDays={items.map(({ day }) => day)} />
            {items.map((four) => (
              <Day key={four.day} four={four} isToday={four.day === today} />
            ))}
          </>
        )}
      </QueryState>
    </Page>
  );
}
