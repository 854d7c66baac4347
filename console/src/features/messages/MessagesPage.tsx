import { listSentMessages, MESSAGE_TYPE_NAMES, type SentMessage, targetOf } from '@mba/domain/api/messages';
import { formatIndianDay, indianClock } from '@mba/domain/india-time';
import { Link } from 'react-router';
import { usePaged } from '../../api/hooks';
import { Badge } from '../../ui/Badge';
import { Heading, Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { TopicName } from '../bank/topics';
import { MessageForm } from './MessageForm';

function Target({ targetRef }: SentMessage) {
  const { kind, id } = targetOf(targetRef);
  if (kind === 'topic') return <TopicName topicId={id} />;
  if (kind !== 'test') return { store: 'The Store', 'daily-four': 'The daily four' }[kind] ?? 'Nothing';
  return (
    <Link to={`/tests/${id}`} className="link inline-flex min-h-11 items-center">
      A test
    </Link>
  );
}

const COLUMNS: Column<SentMessage>[] = [
  {
    header: 'Message',
    className: 'w-1/2',
    cell: ({ title, body }) => (
      <div className="min-w-48 py-2 [overflow-wrap:anywhere]">
        <p className="font-semibold">{title}</p>
        <p className="whitespace-pre-line text-secondary">{body}</p>
      </div>
    ),
  },
  { header: 'Type', cell: ({ type }) => <Badge>{MESSAGE_TYPE_NAMES[type]}</Badge> },
  { header: 'Opens', cell: (message) => <Target {...message} /> },
  {
    header: 'Sent (IST)',
    className: 'whitespace-nowrap',
    cell: ({ sentAt }) => `${formatIndianDay(Date.parse(sentAt))}, ${indianClock(Date.parse(sentAt))}`,
  },
];

export function MessagesPage() {
  const { query, paging } = usePaged(listSentMessages, { query: {} });
  return (
    <Page
      title="Messages"
      description="A message reaches every inbox at once, and notifies those who allow its type."
    >
      <MessageForm />
      <Heading>Sent</Heading>
      <QueryState query={query}>
        {({ items }) => (
          <Table
            label="Sent messages"
            columns={COLUMNS}
            rows={items}
            rowKey={({ id }) => id}
            paging={paging}
            empty={{ title: 'Nothing sent yet', hint: 'Write the first message above.' }}
          />
        )}
      </QueryState>
    </Page>
  );
}
