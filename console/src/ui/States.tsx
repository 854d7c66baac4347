import type { UseQueryResult } from '@tanstack/react-query';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Tone, TONES } from './Badge';
import { Button } from './Button';
import { classes } from './classes';

export function Notice({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  return (
    <div
      role={tone === 'wrong' ? 'alert' : 'status'}
      className={classes('rounded-option px-4 py-3 [overflow-wrap:anywhere]', TONES[tone])}
    >
      {children}
    </div>
  );
}

export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice tone="wrong">{error.message}</Notice>;
}

export function EmptyState({ title, hint }: { title: string; hint: ReactNode }) {
  return (
    <div className="flex flex-col items-center gap-1 rounded-panel border px-5 py-10 text-center">
      <span className="mb-2 rounded-full bg-brand-tint p-3 text-brand">
        <Inbox />
      </span>
      <p className="text-base font-semibold">{title}</p>
      <p className="text-secondary">{hint}</p>
    </div>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A skeleton, an error with Retry, or the data. A failed reload keeps what is shown, and so any form in it. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  return (
    <>
      {query.error && (
        <Notice tone="wrong">
          <div className="flex items-center justify-between gap-3">
            {query.error.message}
            <Button busy={query.isFetching} onClick={() => void query.refetch()}>
              Retry
            </Button>
          </div>
        </Notice>
      )}
      {query.isPending && (
        <div role="status" aria-label="Loading" className="flex flex-col gap-2 motion-safe:animate-pulse">
          {[0, 1, 2].map((row) => (
            <div key={row} className="h-12 rounded-option bg-muted" />
          ))}
        </div>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
