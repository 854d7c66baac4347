import { listAdminTests } from '@mba/domain/api/admin-tests';
import { targetOf } from '@mba/domain/api/messages';
import type { TestKind } from '@mba/domain/exams';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ComponentProps, useState } from 'react';
import { call } from '../../api/call';
import { Button } from '../../ui/Button';
import { optionsOf, SelectField } from '../../ui/Field';
import { TopicSelect } from '../bank/topics';

const OPENS = {
  '': 'Nothing',
  topic: 'A topic’s question set',
  LIVE: 'A live test',
  TOPIC: 'A topic test',
  GRAND: 'A grand test',
  store: 'The Store',
};
type Opens = keyof typeof OPENS;

function TestSelect({
  kind,
  error,
  ...select
}: { kind: TestKind } & Omit<ComponentProps<typeof SelectField>, 'label'>) {
  const tests = useInfiniteQuery({
    queryKey: ['tests to link', kind],
    queryFn: ({ pageParam }) => call(listAdminTests, { query: { kind, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
  });
  const offered = tests.data?.pages.flatMap(({ items }) => items).filter(({ status }) => status !== 'DRAFT');
  return (
    <div>
      <SelectField label="Test" error={error ?? tests.error?.message} {...select}>
        <option value="">Choose a test</option>
        {offered?.map(({ id, title }) => (
          <option key={id} value={id}>
            {title}
          </option>
        ))}
      </SelectField>
      {tests.hasNextPage && (
        <Button variant="quiet" busy={tests.isFetching} onClick={() => void tests.fetchNextPage()}>
          List older tests too
        </Button>
      )}
    </div>
  );
}

interface TargetProps {
  value: string | null | undefined;
  invalid: boolean;
  onChange(targetRef: string | null): void;
}

/** What a tap on the message opens. Until a topic or test is picked, the value is one that the schema refuses. */
export function TargetFields({ value, invalid, onChange }: TargetProps) {
  const [chosen, setChosen] = useState<Opens>('');
  const opens = value ? chosen : '';
  const { kind, id } = targetOf(value);

  function choose(next: Opens) {
    setChosen(next);
    const blanks: Partial<Record<Opens, string>> = { store: 'store', topic: 'topic:' };
    onChange(next ? (blanks[next] ?? 'test:') : null);
  }

  const item = {
    value: id,
    error: invalid ? `Choose a ${kind}.` : undefined,
    onChange: ({ target }: { target: { value: string } }) => onChange(`${kind}:${target.value}`),
  };
  return (
    <>
      <SelectField label="A tap opens" value={opens} onChange={({ target }) => choose(target.value as Opens)}>
        {optionsOf(OPENS)}
      </SelectField>
      {opens === 'topic' && <TopicSelect blank="Choose a topic" {...item} />}
      {kind === 'test' && <TestSelect kind={opens as TestKind} {...item} />}
    </>
  );
}
