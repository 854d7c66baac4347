import { listAdminTests } from '@mba/domain/api/admin-tests';
import { TEST_KINDS, type TestKind } from '@mba/domain/exams';
import { Plus } from 'lucide-react';
import { create } from 'zustand';
import { usePaged } from '../../api/hooks';
import { ButtonLink } from '../../ui/Button';
import { optionsOf, SelectField } from '../../ui/Field';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { Table } from '../../ui/Table';
import { KIND_NAMES, TEST_COLUMNS } from './test-columns';

const useFilter = create<{ kind?: TestKind }>(() => ({}));

export function TestsPage() {
  const { kind } = useFilter();
  const { query, paging } = usePaged(listAdminTests, { query: { kind } });
  const build = (
    <ButtonLink to="/tests/new" variant="primary" icon={Plus}>
      Build a test
    </ButtonLink>
  );
  return (
    <Page title="Tests" actions={build}>
      <SelectField
        label="Kind"
        className="max-w-48"
        value={kind ?? ''}
        onChange={({ target }) =>
          useFilter.setState({ kind: TEST_KINDS.find((one) => one === target.value) })
        }
      >
        {optionsOf({ '': 'All kinds', ...KIND_NAMES })}
      </SelectField>
      <QueryState query={query}>
        {({ items }) => (
          <Table
            label="Tests"
            columns={TEST_COLUMNS}
            rows={items}
            rowKey={({ id }) => id}
            paging={paging}
            empty={{ title: 'No tests yet', hint: 'Build one from the questions in the bank.' }}
          />
        )}
      </QueryState>
    </Page>
  );
}
