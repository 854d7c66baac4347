import {
  archiveQuestion,
  getQuestion,
  getSet,
  type QuestionDetail,
  restoreQuestion,
} from '@mba/domain/api/admin-bank';
import { useQuery } from '@tanstack/react-query';
import { KeyRound } from 'lucide-react';
import { useState } from 'react';
import { Link, useParams, useSearchParams } from 'react-router';
import { call } from '../../api/call';
import { apiQuery, useApi } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Notice, QueryState } from '../../ui/States';
import { ArchiveButton } from '../bank/ArchiveButton';
import { QuestionBadges } from '../bank/question-columns';
import { QuestionForm } from './QuestionForm';
import { RekeyDialog } from './RekeyDialog';

const backTo = (setId?: string | null) =>
  setId ? { to: `/sets/${setId}`, label: 'Its set' } : { to: '/questions', label: 'Questions' };

function FormWithSet({ question, setId }: { question?: QuestionDetail; setId: string | null }) {
  const set = useQuery({ ...apiQuery(getSet, { params: { id: setId ?? '' } }), enabled: setId !== null });
  if (setId === null) return <QuestionForm question={question} />;
  return <QueryState query={set}>{(loaded) => <QuestionForm question={question} set={loaded} />}</QueryState>;
}

export function NewQuestionPage() {
  const setId = useSearchParams()[0].get('set');
  return (
    <Page title="New question" back={backTo(setId)}>
      <FormWithSet key={setId} setId={setId} />
    </Page>
  );
}

function Actions({ question }: { question: QuestionDetail }) {
  const [rekeying, setRekeying] = useState(false);
  const { id, archived } = question;
  return (
    <>
      <Button icon={KeyRound} onClick={() => setRekeying(true)}>
        Re-key
      </Button>
      <ArchiveButton
        thing="question"
        archived={archived}
        toggle={() => call(archived ? restoreQuestion : archiveQuestion, { params: { id } })}
      />
      {rekeying && <RekeyDialog question={question} onClose={() => setRekeying(false)} />}
    </>
  );
}

export function QuestionPage() {
  const { id = '' } = useParams();
  const query = useApi(getQuestion, { params: { id } });
  return (
    <Page
      title="Edit question"
      back={backTo(query.data?.setId)}
      description={query.data && <QuestionBadges question={query.data} />}
      actions={query.data && <Actions question={query.data} />}
    >
      <QueryState query={query}>
        {(question) => (
          <>
            {question.used && (
              <Notice>
                This question has been used. You can correct its wording, but it keeps its topic and pool, and
                its options keep their letters.{' '}
                {question.testId && (
                  <Link className="link underline" to={`/tests/${question.testId}`}>
                    Open its test
                  </Link>
                )}
              </Notice>
            )}
            <FormWithSet key={id} question={question} setId={question.setId} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
