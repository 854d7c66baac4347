import type { AdminQuestion } from '@mba/domain/api/admin-bank';
import { DAILY_FOUR, publishDailyFour } from '@mba/domain/api/daily-four';
import { useState } from 'react';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/Field';
import { Card } from '../../ui/Page';
import { ErrorNotice } from '../../ui/States';
import { UnsavedGuard } from '../../ui/UnsavedGuard';
import { QuestionPicker } from '../bank/QuestionPicker';

export function PublishForm({ today, takenDays }: { today: string; takenDays: string[] }) {
  const [day, setDay] = useState(today);
  const [questions, setQuestions] = useState<AdminQuestion[]>([]);
  const publish = useAction(
    () => call(publishDailyFour, { params: { day }, body: { questionIds: questions.map(({ id }) => id) } }),
    { done: 'Daily four published', onDone: () => setQuestions([]) },
  );
  const notice =
    day === today ? 'Everybody is notified at once.' : 'Everybody is notified at 08:00 that day.';
  return (
    <Card title="Publish four questions">
      <TextField
        label="Day (Indian time)"
        type="date"
        className="max-w-md"
        min={today}
        value={day}
        onChange={({ target }) => setDay(target.value)}
        error={day ? undefined : 'Choose a day.'}
        hint={takenDays.includes(day) ? `Replaces that day’s four. ${notice}` : notice}
      />
      <QuestionPicker
        pool="PRACTICE"
        standalone
        most={DAILY_FOUR.size}
        value={questions}
        onChange={setQuestions}
      />
      <ErrorNotice error={publish.error} />
      <div className="flex items-center gap-3">
        <Button
          variant="primary"
          disabled={!day || questions.length !== DAILY_FOUR.size}
          busy={publish.isPending}
          onClick={() => publish.mutate()}
        >
          {day === today ? 'Publish and notify' : 'Publish'}
        </Button>
        <span className="text-secondary">
          {questions.length} of {DAILY_FOUR.size} chosen
        </span>
      </div>
      <UnsavedGuard dirty={questions.length > 0} />
    </Card>
  );
}
