import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { classes } from './classes';
import { EmptyState } from './States';

export interface Column<Row> {
  header: string;
  cell(row: Row, index: number): ReactNode;
  className?: string;
}

export interface Paging {
  page: number;
  previous?(): void;
  next?(): void;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  rowKey(row: Row, index: number): string;
  empty?: { title: string; hint: string };
  paging?: Paging;
}

export function Pager({ page, previous, next }: Paging) {
  if (!previous && !next) return null;
  return (
    <div className="flex items-center justify-end gap-3">
      <Button icon={ChevronLeft} disabled={!previous} onClick={previous}>
        Previous
      </Button>
      <span className="text-secondary">Page {page}</span>
      <Button disabled={!next} onClick={next}>
        Next <ChevronRight size={18} />
      </Button>
    </div>
  );
}

export function Table<Row>({ label, columns, rows, rowKey, empty, paging }: TableProps<Row>) {
  return (
    <div className="flex min-w-0 flex-col gap-3">
      {rows.length === 0 && empty ? (
        <EmptyState {...empty} />
      ) : (
        <div
          role="group"
          aria-label={label}
          tabIndex={0}
          className="relative overflow-x-auto rounded-panel border"
        >
          <table aria-label={label} className="w-full text-left tabular-nums">
            <thead className="bg-card">
              <tr>
                {columns.map(({ header, className }) => (
                  <th
                    key={header}
                    scope="col"
                    className={classes('caps whitespace-nowrap px-4 py-3', className)}
                  >
                    {header}
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>
              {rows.map((row, index) => (
                <tr key={rowKey(row, index)} className="border-t hover:bg-card">
                  {columns.map(({ header, cell, className }) => (
                    <td key={header} className={classes('h-12 px-4 py-1', className)}>
                      {cell(row, index)}
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </div>
      )}
      {paging && <Pager {...paging} />}
    </div>
  );
}
