import { listTestQuestions } from '@mba/domain/api/admin-bank';
import { getAdminTest } from '@mba/domain/api/admin-tests';
import { useParams } from 'react-router';
import { useApi } from '../../api/hooks';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { TestForm } from './TestForm';

export function NewTestPage() {
  return (
    <Page
      title="New test"
      back={{ to: '/tests', label: 'Tests' }}
      description="Aspirants see it once you schedule it."
    >
      <TestForm />
    </Page>
  );
}

export function EditTestPage() {
  const { id = '' } = useParams();
  const test = useApi(getAdminTest, { params: { id } });
  const paper = useApi(listTestQuestions, { params: { id } });
  return (
    <Page
      title="Edit test"
      back={{ to: `/tests/${id}`, label: 'The test' }}
      description="Saving makes it a draft, which you then schedule."
    >
      <QueryState query={test}>
        {(loaded) => (
          <QueryState query={paper}>
            {({ items }) => <TestForm key={id} test={loaded} paper={items} />}
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}
