import { type AdminTest, deleteTest, publishTest, scheduleTest } from '@mba/domain/api/admin-tests';
import { Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { call, serverNow } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Button, ButtonLink } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { indianTime } from '../../ui/words';

const STEPS = {
  Schedule: {
    endpoint: scheduleTest,
    done: 'Test scheduled',
    effect({ opensAt, kind }: AdminTest) {
      const when = Date.parse(opensAt) <= serverNow() ? 'at once' : `on ${indianTime(opensAt)}, Indian time`;
      const replaces =
        kind === 'LIVE' ? " It replaces that day's automatic live test, unless that has opened." : '';
      return `It opens ${when}. From then on its questions and times are fixed.${replaces}`;
    },
  },
  Publish: {
    endpoint: publishTest,
    done: 'Test published',
    effect: () =>
      'Its percentiles and ranks become final. This is refused while an attempt is still running.',
  },
  Delete: {
    endpoint: deleteTest,
    done: 'Test deleted',
    effect: () => 'Its questions go back to their pool.',
  },
};
type Step = keyof typeof STEPS;

function StepDialog({ step, test, onClose }: { step: Step; test: AdminTest; onClose(): void }) {
  const navigate = useNavigate();
  const { endpoint, done, effect } = STEPS[step];
  const action = useAction(() => call(endpoint, { params: { id: test.id } }), {
    done,
    onDone: step === 'Delete' ? () => void navigate('/tests', { replace: true }) : onClose,
  });
  return (
    <ConfirmDialog
      title={`${step} this test?`}
      confirmLabel={step}
      danger={step === 'Delete'}
      action={action}
      onConfirm={() => action.mutate()}
      onClose={onClose}
    >
      {effect(test)}
    </ConfirmDialog>
  );
}

export function TestActions({ test }: { test: AdminTest }) {
  const [step, setStep] = useState<Step | null>(null);
  const { id, status, automatic } = test;
  const next = ({ DRAFT: 'Schedule', CLOSED: 'Publish' } as Partial<Record<typeof status, Step>>)[status];
  return (
    <>
      {!automatic && (status === 'DRAFT' || status === 'SCHEDULED') && (
        <>
          <Button icon={Trash2} onClick={() => setStep('Delete')}>
            Delete
          </Button>
          <ButtonLink to={`/tests/${id}/edit`} icon={Pencil}>
            Edit
          </ButtonLink>
        </>
      )}
      {next && (
        <Button variant="primary" onClick={() => setStep(next)}>
          {next}
        </Button>
      )}
      {step && <StepDialog step={step} test={test} onClose={() => setStep(null)} />}
    </>
  );
}
