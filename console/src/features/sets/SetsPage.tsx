import { listSets } from '@mba/domain/api/admin-bank';
import type { Reply } from '@mba/domain/api/endpoint';
import { Plus } from 'lucide-react';
import { create } from 'zustand';
import { usePaged } from '../../api/hooks';
import { ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { BankFilters, type Filters } from '../bank/BankFilters';
import { POOL_NAMES } from '../bank/names';
import { ExcerptLink } from '../bank/question-columns';
import { TopicName } from '../bank/topics';
import { useSettled } from '../bank/use-settled';

const useFilters = create<Filters>(() => ({}));

const COLUMNS: Column<Reply<typeof listSets>['items'][number]>[] = [
  {
    header: 'Passage',
    className: 'w-1/2',
    cell: ({ id, passage }) => <ExcerptLink to={`/sets/${id}`} text={passage} />,
  },
  { header: 'Topic', cell: ({ topicId }) => <TopicName topicId={topicId} /> },
  { header: 'Pool', className: 'whitespace-nowrap', cell: ({ pool }) => POOL_NAMES[pool] },
  { header: 'Questions', className: 'text-right', cell: ({ questionCount }) => questionCount },
];

export function SetsPage() {
  const filters = useFilters();
  const { query, paging } = usePaged(listSets, { query: { ...filters, search: useSettled(filters.search) } });
  const write = (
    <ButtonLink to="/sets/new" variant="primary" icon={Plus}>
      Write a set
    </ButtonLink>
  );
  return (
    <Page title="Sets" description="Questions that share a passage, table or chart." actions={write}>
      <BankFilters
        withPool
        filters={filters}
        onChange={(name, value) => useFilters.setState({ [name]: value })}
      />
      <QueryState query={query}>
        {({ items }) => (
          <Table
            label="Sets"
            columns={COLUMNS}
            rows={items}
            rowKey={({ id }) => id}
            paging={paging}
            empty={{ title: 'No set matches', hint: 'Change the filters, or write a set.' }}
          />
        )}
      </QueryState>
    </Page>
  );
}
