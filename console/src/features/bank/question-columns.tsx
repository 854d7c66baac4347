import type { AdminQuestion } from '@mba/domain/api/admin-bank';
import { SECTION_NAMES } from '@mba/domain/exams';
import { plainText } from '@mba/domain/render/plain-text';
import { Link } from 'react-router';
import { Badge } from '../../ui/Badge';
import type { Column } from '../../ui/Table';
import { DIFFICULTY_NAMES } from './names';
import { TopicName } from './topics';

export function Excerpt({ text }: { text: string }) {
  return <span className="line-clamp-2 min-w-48 [overflow-wrap:anywhere]">{plainText(text)}</span>;
}

export function ExcerptLink({ to, text }: { to: string; text: string }) {
  return (
    <Link to={to} className="flex min-h-11 items-center hover:text-brand hover:underline">
      <Excerpt text={text} />
    </Link>
  );
}

export function QuestionBadges({ question }: { question: AdminQuestion }) {
  return (
    <span className="flex flex-wrap gap-1">
      <Badge>{DIFFICULTY_NAMES[question.difficulty]}</Badge>
      {question.setId && <Badge tone="chosen">Set</Badge>}
      {question.premium && <Badge tone="marked">Premium</Badge>}
      {question.correctIndex === null && <Badge tone="wrong">Voided</Badge>}
      {question.archived && <Badge tone="warning">Archived</Badge>}
    </span>
  );
}

export const QUESTION_COLUMNS = {
  number: { header: 'No.', cell: (_, index) => index + 1 },
  stem: { header: 'Question', className: 'w-1/2', cell: ({ stem }) => <Excerpt text={stem} /> },
  link: {
    header: 'Question',
    className: 'w-1/2',
    cell: ({ id, stem }) => <ExcerptLink to={`/questions/${id}`} text={stem} />,
  },
  topic: {
    header: 'Topic',
    cell: ({ topicId, section }) => (
      <>
        <TopicName topicId={topicId} />
        <span className="block text-xs text-secondary">{SECTION_NAMES[section]}</span>
      </>
    ),
  },
  badges: { header: 'Details', cell: (question) => <QuestionBadges question={question} /> },
} satisfies Record<string, Column<AdminQuestion>>;
