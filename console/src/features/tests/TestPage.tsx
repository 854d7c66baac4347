import { type AdminQuestion, listTestQuestions } from '@mba/domain/api/admin-bank';
import { getAdminTest } from '@mba/domain/api/admin-tests';
import { OPTION_LETTERS } from '@mba/domain/exams';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { apiQuery, useApi, WATCHED } from '../../api/hooks';
import { Card, Heading, Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { QUESTION_COLUMNS } from '../bank/question-columns';
import { kindOf, TestBadges } from './test-columns';
import { TestActions } from './TestActions';
import { TestFacts } from './TestFacts';
import { TestScores } from './TestScores';

const { number, link, topic, badges } = QUESTION_COLUMNS;
const key: Column<AdminQuestion> = {
  header: 'Key',
  cell: ({ correctIndex }) => (correctIndex === null ? '—' : OPTION_LETTERS[correctIndex]),
};

function Paper({ id }: { id: string }) {
  return (
    <QueryState query={useApi(listTestQuestions, { params: { id } })}>
      {({ items }) => (
        <Table
          label="The paper"
          columns={[number, link, topic, key, badges]}
          rows={items}
          rowKey={(question) => question.id}
        />
      )}
    </QueryState>
  );
}

export function TestPage() {
  const { id = '' } = useParams();
  const query = useQuery({ ...apiQuery(getAdminTest, { params: { id } }), ...WATCHED });
  return (
    <Page
      title={query.data?.title ?? 'Test'}
      back={{ to: '/tests', label: 'Tests' }}
      description={query.data && kindOf(query.data)}
      actions={query.data && <TestActions test={query.data} />}
    >
      <QueryState query={query}>
        {(test) => (
          <>
            <Card>
              <TestBadges {...test} />
              <TestFacts {...test} />
            </Card>
            {test.status !== 'DRAFT' && test.status !== 'SCHEDULED' && (
              <>
                <Heading>Scores</Heading>
                <TestScores id={id} />
              </>
            )}
            <Heading>The paper</Heading>
            <Paper id={id} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
