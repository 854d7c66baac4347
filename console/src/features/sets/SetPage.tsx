import { archiveSet, getSet, restoreSet, type SetDetail } from '@mba/domain/api/admin-bank';
import { Plus } from 'lucide-react';
import { useParams } from 'react-router';
import { call } from '../../api/call';
import { useApi } from '../../api/hooks';
import { ButtonLink } from '../../ui/Button';
import { Heading, Page } from '../../ui/Page';
import { Notice, QueryState } from '../../ui/States';
import { Table } from '../../ui/Table';
import { ArchiveButton } from '../bank/ArchiveButton';
import { QUESTION_COLUMNS } from '../bank/question-columns';
import { SetForm } from './SetForm';

const BACK = { to: '/sets', label: 'Sets' };
const { number, link, badges } = QUESTION_COLUMNS;

export function NewSetPage() {
  return (
    <Page title="New set" back={BACK} description="Save the passage, then add its questions.">
      <SetForm />
    </Page>
  );
}

function SetQuestions({ id, questions, used }: SetDetail) {
  const inATest = used && questions.some(({ testId }) => testId !== null);
  return (
    <section className="flex flex-col gap-3">
      <Heading>Its questions</Heading>
      <Table
        label="Questions of this set"
        columns={[number, link, badges]}
        rows={questions}
        rowKey={(question) => question.id}
        empty={{ title: 'No questions yet', hint: 'Add them in the order in which they should be asked.' }}
      />
      {inATest ? (
        <Notice>This set is in a test, so it cannot gain a question.</Notice>
      ) : (
        <ButtonLink to={`/questions/new?set=${id}`} icon={Plus} className="self-start">
          Add a question
        </ButtonLink>
      )}
    </section>
  );
}

export function SetPage() {
  const { id = '' } = useParams();
  const query = useApi(getSet, { params: { id } });
  const questions = query.data?.questions ?? [];
  const archived = questions.every((question) => question.archived);
  const archive = questions.length > 0 && (
    <ArchiveButton
      thing="set"
      archived={archived}
      toggle={() => call(archived ? restoreSet : archiveSet, { params: { id } })}
    />
  );
  return (
    <Page title="Edit set" back={BACK} actions={archive}>
      <QueryState query={query}>
        {(set) => (
          <SetForm key={id} set={set}>
            <SetQuestions {...set} />
          </SetForm>
        )}
      </QueryState>
    </Page>
  );
}
