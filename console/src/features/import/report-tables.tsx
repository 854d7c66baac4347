import type { ImportedRow, ImportReport, RowProblem } from '@mba/domain/api/import';
import { OPTION_LETTERS } from '@mba/domain/exams';
import { plainText } from '@mba/domain/render/plain-text';
import { useState } from 'react';
import { Heading } from '../../ui/Page';
import { type Column, Table } from '../../ui/Table';
import { POOL_NAMES } from '../bank/names';
import { Excerpt } from '../bank/question-columns';

const PROBLEMS_A_PAGE = 100;

const rowNumber = { header: 'Row', cell: ({ row }: { row: number }) => row };

const PROBLEM_COLUMNS: Column<RowProblem>[] = [
  rowNumber,
  { header: 'Cause', className: 'w-full [overflow-wrap:anywhere]', cell: ({ message }) => message },
];

const SAMPLE_COLUMNS: Column<ImportedRow>[] = [
  rowNumber,
  { header: 'Question', className: 'w-1/2', cell: ({ stem }) => <Excerpt text={stem} /> },
  {
    header: 'Answer',
    className: 'min-w-32 [overflow-wrap:anywhere]',
    cell: ({ options, correctIndex }) =>
      `${OPTION_LETTERS[correctIndex]}. ${plainText(options[correctIndex] ?? '', { option: true })}`,
  },
  { header: 'Topic', cell: ({ topicName }) => topicName },
  { header: 'Pool', className: 'whitespace-nowrap', cell: ({ pool }) => POOL_NAMES[pool] },
];

export function Problems({ problems }: Pick<ImportReport, 'problems'>) {
  const [page, setPage] = useState(1);
  if (problems.length === 0) return null;
  const end = page * PROBLEMS_A_PAGE;
  return (
    <>
      <Heading>Rows left out</Heading>
      <Table
        label="Rows left out"
        columns={PROBLEM_COLUMNS}
        rows={problems.slice(end - PROBLEMS_A_PAGE, end)}
        rowKey={({ row }) => String(row)}
        paging={{
          page,
          previous: page > 1 ? () => setPage(page - 1) : undefined,
          next: end < problems.length ? () => setPage(page + 1) : undefined,
        }}
      />
    </>
  );
}

export function Sample({ sample }: Pick<ImportReport, 'sample'>) {
  if (sample.length === 0) return null;
  return (
    <>
      <Heading>The first questions, as they were read</Heading>
      <Table
        label="First questions"
        columns={SAMPLE_COLUMNS}
        rows={sample}
        rowKey={({ row }) => String(row)}
      />
    </>
  );
}
