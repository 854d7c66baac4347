import { type AdminQuestion, listQuestions } from '@mba/domain/api/admin-bank';
import type { Input } from '@mba/domain/api/endpoint';
import { Plus } from 'lucide-react';
import type { ChangeEvent } from 'react';
import { create } from 'zustand';
import { usePaged } from '../../api/hooks';
import { ButtonLink } from '../../ui/Button';
import { optionsOf, SelectField } from '../../ui/Field';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { BankFilters } from '../bank/BankFilters';
import { DIFFICULTY_NAMES, POOL_NAMES } from '../bank/names';
import { QUESTION_COLUMNS } from '../bank/question-columns';
import { useSettled } from '../bank/use-settled';

type Query = Input<typeof listQuestions>['query'];

// Outside the page, so that the filters are still set on coming back from a question.
const useFilters = create<Query>(() => ({}));
const setFilter = (name: keyof Query, value?: string) => useFilters.setState({ [name]: value || undefined });
const choose = (name: keyof Query) => (event: ChangeEvent<HTMLSelectElement>) =>
  setFilter(name, event.target.value);

const COLUMNS: Column<AdminQuestion>[] = [
  QUESTION_COLUMNS.link,
  QUESTION_COLUMNS.topic,
  { header: 'Pool', className: 'whitespace-nowrap', cell: ({ pool }) => POOL_NAMES[pool] },
  QUESTION_COLUMNS.badges,
];

export function QuestionsPage() {
  const filters = useFilters();
  const { query, paging } = usePaged(listQuestions, {
    query: { ...filters, search: useSettled(filters.search) },
  });
  const write = (
    <ButtonLink to="/questions/new" variant="primary" icon={Plus}>
      Write a question
    </ButtonLink>
  );
  return (
    <Page title="Questions" actions={write}>
      <BankFilters withPool filters={filters} onChange={setFilter}>
        <SelectField label="Difficulty" value={filters.difficulty ?? ''} onChange={choose('difficulty')}>
          <option value="">Any</option>
          {optionsOf(DIFFICULTY_NAMES)}
        </SelectField>
        <SelectField label="Show" value={filters.archived ?? ''} onChange={choose('archived')}>
          {optionsOf({ '': 'Current', true: 'Archived' })}
        </SelectField>
      </BankFilters>
      <QueryState query={query}>
        {({ items }) => (
          <Table
            label="Questions"
            columns={COLUMNS}
            rows={items}
            rowKey={({ id }) => id}
            paging={paging}
            empty={{
              title: 'No question matches',
              hint: 'Change the filters, or write or import questions.',
            }}
          />
        )}
      </QueryState>
    </Page>
  );
}
