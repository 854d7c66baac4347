import { getImportTemplate, IMPORT_LIMITS } from '@mba/domain/api/import';
import { groupDigits } from '@mba/domain/characters';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ChangeEvent, useState } from 'react';
import { call, megabytes } from '../../api/call';
import { Button } from '../../ui/Button';
import { optionsOf, SelectField } from '../../ui/Field';
import { FileButton } from '../../ui/FileButton';
import { FieldRow } from '../../ui/Form';
import { Card, Page } from '../../ui/Page';
import { ErrorNotice } from '../../ui/States';
import { POOL_NAMES } from '../bank/names';
import { TopicSelect } from '../bank/topics';
import { type ImportChoices, ImportReview } from './ImportReview';

async function downloadTemplate(): Promise<void> {
  const { fileName, text } = await call(getImportTemplate);
  const href = `data:text/csv;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function ImportPage() {
  const [choices, setChoices] = useState<ImportChoices>({ topicId: '', pool: 'PRACTICE', answersFrom: '' });
  const [chosen, setChosen] = useState<{ file: File; turn: number } | null>(null);
  const template = useMutation({ mutationFn: downloadTemplate });
  const field = (name: keyof ImportChoices) => ({
    value: choices[name] ?? '',
    onChange: ({ target }: ChangeEvent<HTMLSelectElement>) =>
      setChoices({ ...choices, [name]: target.value }),
  });
  const download = (
    <Button icon={Download} busy={template.isPending} onClick={() => template.mutate()}>
      Download the template
    </Button>
  );
  return (
    <Page
      title="Import questions"
      description="You see a preview before anything is saved."
      actions={download}
    >
      <ErrorNotice error={template.error} />
      <Card>
        <FieldRow>
          <TopicSelect blank="Named in the file" hint="For rows that name no topic." {...field('topicId')} />
          <SelectField label="Pool" hint="For rows that name no pool." {...field('pool')}>
            {optionsOf(POOL_NAMES)}
          </SelectField>
          <SelectField
            label="Numbered answers"
            hint="Only if the file does not show it."
            {...field('answersFrom')}
          >
            <option value="">As the file shows</option>
            <option value="1">1 means option A</option>
            <option value="0">0 means option A</option>
          </SelectField>
        </FieldRow>
        <div className="flex flex-wrap items-center gap-3">
          <FileButton
            label="Choose a file"
            accept=".csv,.tsv,.txt,.xlsx"
            onChoose={(file) => setChosen({ file, turn: (chosen?.turn ?? 0) + 1 })}
          />
          <span className="text-secondary">
            CSV or XLSX, up to {groupDigits(IMPORT_LIMITS.rows)} rows and {megabytes(IMPORT_LIMITS.fileBytes)}
            .
          </span>
        </div>
      </Card>
      {chosen && (
        <ImportReview key={JSON.stringify([chosen.turn, choices])} file={chosen.file} choices={choices} />
      )}
    </Page>
  );
}
