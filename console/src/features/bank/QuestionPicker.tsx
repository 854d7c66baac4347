import { type AdminQuestion, getSet, listQuestions } from '@mba/domain/api/admin-bank';
import type { Pool } from '@mba/domain/exams';
import { plainText } from '@mba/domain/render/plain-text';
import { useMutation } from '@tanstack/react-query';
import { ArrowDown, ArrowUp, Plus, X } from 'lucide-react';
import { useState } from 'react';
import { call } from '../../api/call';
import { usePaged } from '../../api/hooks';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Checkbox } from '../../ui/Field';
import { ErrorNotice, QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';
import { counted } from '../../ui/words';
import { BankFilters, type Filters } from './BankFilters';
import { POOL_NAMES } from './names';
import { moveUnit, withoutUnit } from './paper-order';
import { QUESTION_COLUMNS } from './question-columns';
import { useSettled } from './use-settled';

interface PickerProps {
  pool: Pool;
  /** Offers no question that is in a set. Otherwise a set is taken whole. */
  standalone?: boolean;
  /** The topic that the search starts in. */
  topicId?: string;
  /** The test being edited, whose own questions stay on offer. */
  forTestId?: string;
  most: number;
  value: AdminQuestion[];
  onChange(questions: AdminQuestion[]): void;
}

const { number, stem, topic, badges } = QUESTION_COLUMNS;

async function withItsSet(question: AdminQuestion): Promise<AdminQuestion[]> {
  if (!question.setId) return [question];
  const { questions } = await call(getSet, { params: { id: question.setId } });
  return questions.filter(({ archived, correctIndex }) => !archived && correctIndex !== null);
}

function Chooser({
  pool,
  standalone,
  topicId,
  forTestId,
  most,
  value,
  onChange,
  onClose,
}: PickerProps & { onClose(): void }) {
  const [filters, setFilters] = useState<Filters>({ topicId });
  const search = useSettled(filters.search);
  const { query, paging } = usePaged(listQuestions, {
    query: {
      ...filters,
      search,
      pool,
      forTestId,
      available: 'true',
      standalone: standalone ? 'true' : undefined,
    },
  });
  const fits = (count: number) => value.length + count <= most;
  const addSet = useMutation({
    mutationFn: withItsSet,
    onSuccess(questions) {
      if (!fits(questions.length))
        throw new Error(`That set would make more than ${counted(most, 'question')}.`);
      onChange([...value, ...questions]);
    },
  });

  const tick: Column<AdminQuestion> = {
    header: 'Add',
    cell(question) {
      const chosen = value.some(({ id }) => id === question.id);
      const add = () => (question.setId ? addSet.mutate(question) : onChange([...value, question]));
      return (
        <Checkbox
          label={null}
          aria-label={plainText(question.stem)}
          checked={chosen}
          disabled={addSet.isPending || (!chosen && !fits(1))}
          onChange={() => (chosen ? onChange(withoutUnit(value, question)) : add())}
        />
      );
    },
  };
  const footer = (
    <>
      <ErrorNotice error={addSet.error} />
      <span role="status">{counted(value.length, 'question')} chosen</span>
      <Button variant="primary" onClick={onClose}>
        Done
      </Button>
    </>
  );
  return (
    <Dialog wide title={`Choose questions: ${POOL_NAMES[pool]}`} onClose={onClose} footer={footer}>
      <BankFilters filters={filters} onChange={(name, text) => setFilters({ ...filters, [name]: text })} />
      <QueryState query={query}>
        {({ items }) => (
          <Table
            label="Available questions"
            columns={[tick, stem, topic, badges]}
            rows={items}
            rowKey={({ id }) => id}
            paging={paging}
            empty={{
              title: 'No unused question matches',
              hint: 'Change the filters, or add questions to this pool.',
            }}
          />
        )}
      </QueryState>
    </Dialog>
  );
}

/** An ordered choice of questions from one pool, which no test holds. */
export function QuestionPicker(props: PickerProps) {
  const { value, onChange } = props;
  const [choosing, setChoosing] = useState(false);
  const arrange: Column<AdminQuestion> = {
    header: 'Arrange',
    cell: (question, index) => (
      <div className="flex">
        <IconButton
          label={`Move question ${index + 1} up`}
          icon={ArrowUp}
          onClick={() => onChange(moveUnit(value, question, -1))}
        />
        <IconButton
          label={`Move question ${index + 1} down`}
          icon={ArrowDown}
          onClick={() => onChange(moveUnit(value, question, 1))}
        />
        <IconButton
          label={`Remove question ${index + 1}`}
          icon={X}
          onClick={() => onChange(withoutUnit(value, question))}
        />
      </div>
    ),
  };
  return (
    <div className="flex min-w-0 flex-col gap-3">
      {value.length > 0 && (
        <Table
          label="Chosen questions"
          columns={[number, stem, topic, badges, arrange]}
          rows={value}
          rowKey={({ id }) => id}
        />
      )}
      <Button icon={Plus} className="self-start" onClick={() => setChoosing(true)}>
        Choose questions
      </Button>
      {choosing && <Chooser {...props} onClose={() => setChoosing(false)} />}
    </div>
  );
}
