import type { Input } from '@mba/domain/api/endpoint';
import { importQuestions, type ImportReport } from '@mba/domain/api/import';
import { groupDigits } from '@mba/domain/characters';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Button, ButtonLink } from '../../ui/Button';
import { Figures } from '../../ui/Figures';
import { Card } from '../../ui/Page';
import { ErrorNotice, Notice, QueryState } from '../../ui/States';
import { counted } from '../../ui/words';
import { Problems, Sample } from './report-tables';

export type ImportChoices = Omit<Input<typeof importQuestions>['query'], 'dryRun'>;

function Counts({ rows, imported, problems, repeated, saved }: ImportReport & { saved?: boolean }) {
  return (
    <Figures
      values={{
        Rows: groupDigits(rows),
        [saved ? 'Imported' : 'Ready']: groupDigits(imported),
        Repeats: groupDigits(repeated),
        'To correct': groupDigits(problems.length - repeated),
      }}
    />
  );
}

/** The dry run of one file with one set of choices, and then its import. Give it a new key when either changes. */
export function ImportReview({ file, choices }: { file: File; choices: ImportChoices }) {
  const preview = useQuery({
    queryKey: ['import preview', useId()],
    queryFn: () => call(importQuestions, { file, query: { ...choices, dryRun: 'true' } }),
    // The file is not sent again on every return to the tab.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const save = useAction(() => call(importQuestions, { file, query: choices }));

  if (save.data) {
    return (
      <>
        <Card title={file.name}>
          <Notice tone="brand">Imported {counted(save.data.imported, 'question')}.</Notice>
          <Counts {...save.data} saved />
          <ButtonLink to="/questions" className="self-start">
            See the questions
          </ButtonLink>
        </Card>
        <Problems problems={save.data.problems} />
      </>
    );
  }
  return (
    <QueryState query={preview}>
      {(report) => (
        <>
          <Card title={`Preview of ${file.name}`}>
            <Counts {...report} />
            <ul className="list-disc pl-5 text-secondary [overflow-wrap:anywhere]">
              {report.notes.map((note) => (
                <li key={note}>{note}</li>
              ))}
              <li>Nothing has been saved yet.</li>
            </ul>
            <ErrorNotice error={save.error} />
            {report.imported > 0 ? (
              <Button
                variant="primary"
                className="self-start"
                busy={save.isPending}
                onClick={() => save.mutate()}
              >
                Import {counted(report.imported, 'question')}
              </Button>
            ) : (
              <Notice tone="warning">This file adds nothing. The cause of each row is below.</Notice>
            )}
          </Card>
          <Problems problems={report.problems} />
          <Sample sample={report.sample} />
        </>
      )}
    </QueryState>
  );
}
