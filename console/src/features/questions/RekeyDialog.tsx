import type { AdminQuestion } from '@mba/domain/api/admin-bank';
import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import type { Reply } from '@mba/domain/api/endpoint';
import { OPTION_LETTERS } from '@mba/domain/exams';
import { plainText } from '@mba/domain/render/plain-text';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Checkbox } from '../../ui/Field';
import { ErrorNotice, Notice, QueryState } from '../../ui/States';
import { counted } from '../../ui/words';

function Effect({ tests, practiceAnswers }: Reply<typeof rekeyQuestion>) {
  return (
    <Notice tone="warning">
      <p className="font-semibold">Nothing has changed yet. If you go ahead:</p>
      <ul className="list-disc pl-5">
        {tests.map(({ id, title, attempts, gained, lost }) => (
          <li key={id}>
            {title}: of {counted(attempts, 'attempt')}, {gained} will gain marks and {lost} will lose marks.
          </li>
        ))}
        {tests.length === 0 && <li>No test score will change.</li>}
        {practiceAnswers > 0 && <li>{counted(practiceAnswers, 'practice answer')} will be marked again.</li>}
      </ul>
    </Notice>
  );
}

export function RekeyDialog({ question, onClose }: { question: AdminQuestion; onClose(): void }) {
  const [key, setKey] = useState(question.correctIndex);
  const changed = key !== question.correctIndex;
  const rekey = (dryRun: boolean) =>
    call(rekeyQuestion, { params: { id: question.id }, body: { correctIndex: key, dryRun } });
  const effect = useQuery({
    queryKey: ['re-key', question.id, key],
    queryFn: changed ? () => rekey(true) : skipToken,
    gcTime: 0,
  });
  const apply = useAction(() => rekey(false), {
    done: key === null ? 'Question voided' : 'Key changed',
    onDone: onClose,
  });

  const choice = (index: number | null, label: string) => (
    <Checkbox
      key={label}
      type="radio"
      name="new-key"
      className="[overflow-wrap:anywhere]"
      label={index === question.correctIndex ? `${label} (now)` : label}
      checked={key === index}
      onChange={() => setKey(index)}
    />
  );
  const footer = (
    <>
      <Button onClick={onClose}>Cancel</Button>
      <Button
        variant="danger"
        disabled={!changed || !effect.isSuccess}
        busy={apply.isPending}
        onClick={() => apply.mutate()}
      >
        {key === null ? 'Void and rescore' : 'Re-key and rescore'}
      </Button>
    </>
  );
  return (
    <Dialog title="Re-key or void" onClose={onClose} footer={footer}>
      <fieldset className="min-w-0">
        <legend className="text-secondary">Choose the correct option to see the effect on scores.</legend>
        {question.options.map((option, index) =>
          choice(index, `${OPTION_LETTERS[index]}. ${plainText(option, { option: true })}`),
        )}
        {choice(null, 'Void: leave it out of every count')}
      </fieldset>
      {changed && <QueryState query={effect}>{(reply) => <Effect {...reply} />}</QueryState>}
      <ErrorNotice error={apply.error} />
    </Dialog>
  );
}
