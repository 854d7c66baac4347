import { listTestScores } from '@mba/domain/api/admin-tests';
import type { Reply } from '@mba/domain/api/endpoint';
import { usePaged, WATCHED } from '../../api/hooks';
import { Notice, QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { counted } from '../../ui/words';

type Score = Reply<typeof listTestScores>['items'][number];

const figure = (header: string, cell: Column<Score>['cell']) => ({ header, cell, className: 'text-right' });

const COLUMNS: Column<Score>[] = [
  { header: 'Rank', cell: ({ rank }) => rank },
  {
    header: 'Aspirant',
    className: 'w-full min-w-40',
    cell: ({ displayName }) => displayName ?? 'No name yet',
  },
  figure('Score', ({ score }) => <strong className="font-semibold">{score}</strong>),
  figure('Percentile', ({ percentile }) => percentile.toFixed(2)),
  figure('Correct', ({ correct }) => correct),
  figure('Wrong', ({ wrong }) => wrong),
  figure('Skipped', ({ skipped }) => skipped),
];

export function TestScores({ id }: { id: string }) {
  const { query, paging } = usePaged(listTestScores, { params: { id }, query: {} }, WATCHED);
  return (
    <QueryState query={query}>
      {({ items, running }) => (
        <>
          {running > 0 && (
            <Notice tone="chosen">{counted(running, 'attempt is', 'attempts are')} still running.</Notice>
          )}
          <Table
            label="Scores"
            columns={COLUMNS}
            rows={items}
            rowKey={({ attemptId }) => attemptId}
            paging={paging}
            empty={{ title: 'No scores yet', hint: 'First attempts appear here as they finish.' }}
          />
        </>
      )}
    </QueryState>
  );
}
