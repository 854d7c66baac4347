import { type AdminTest, getLiveOverview } from '@mba/domain/api/admin-tests';
import { indianDate } from '@mba/domain/india-time';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { serverNow } from '../../api/call';
import { apiQuery, WATCHED } from '../../api/hooks';
import { ButtonLink } from '../../ui/Button';
import { Card, Heading, Page } from '../../ui/Page';
import { Notice, QueryState } from '../../ui/States';
import { Table } from '../../ui/Table';
import { counted } from '../../ui/words';
import { TEST_COLUMNS, TestBadges } from '../tests/test-columns';
import { TestFacts } from '../tests/TestFacts';

const LOW_STOCK_DAYS = 7;

const isTonights = ({ opensAt, status }: AdminTest) =>
  status !== 'DRAFT' && indianDate(Date.parse(opensAt)) === indianDate(serverNow());

function Tonight({ test }: { test?: AdminTest }) {
  return (
    <Card title="Tonight's live test" className="md:col-span-2">
      {test ? (
        <>
          <div className="flex flex-wrap items-center gap-x-3">
            <Link
              to={`/tests/${test.id}`}
              className="link flex min-h-11 items-center text-xl [overflow-wrap:anywhere]"
            >
              {test.title}
            </Link>
            <TestBadges {...test} />
          </div>
          <TestFacts {...test} />
        </>
      ) : (
        <>
          <p className="text-secondary">
            There is none today. Build one, or add to the live reserve for the server to draw on.
          </p>
          <ButtonLink to="/tests/new" className="self-start">
            Build a test
          </ButtonLink>
        </>
      )}
    </Card>
  );
}

function Stock({ days }: { days: number }) {
  return (
    <Card title="Live stock">
      <p className="text-[32px] font-extrabold leading-10 tracking-tight">{counted(days, 'day')}</p>
      <p className="text-secondary">
        What the unused live questions can fill, beyond the tests already planned.
      </p>
      {days < LOW_STOCK_DAYS && (
        <Notice tone="warning">
          When it runs out, old questions are repeated and earn no ranking points.
        </Notice>
      )}
      <ButtonLink to="/import" className="mt-auto self-start">
        Import questions
      </ButtonLink>
    </Card>
  );
}

export function OverviewPage() {
  return (
    <Page title="Overview">
      <QueryState query={useQuery({ ...apiQuery(getLiveOverview), ...WATCHED })}>
        {({ tests, daysOfStock }) => {
          const tonight = tests.find(isTonights);
          return (
            <>
              <div className="grid gap-5 md:grid-cols-3">
                <Tonight test={tonight} />
                <Stock days={daysOfStock} />
              </div>
              <Heading>Live tests to come</Heading>
              <Table
                label="Live tests to come"
                columns={TEST_COLUMNS}
                rows={tests.filter((test) => test !== tonight)}
                rowKey={({ id }) => id}
                empty={{
                  title: 'None planned',
                  hint: 'The server plans a day ahead once the live reserve can fill a paper.',
                }}
              />
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
