import type { Endpoint, Reply } from '@mba/domain/api/endpoint';
import { keepPreviousData, QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Paging } from '../ui/Table';
import { toast } from '../ui/Toast';
import { ApiError, call, type CallArguments, type CallInput } from './call';

const RETRIES = 2;
const isRefusal = (error: Error) => error instanceof ApiError && (error.status ?? 500) < 500;

// Offline, a request fails and says so; left to pause, a Save button would spin with no word why.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: (tries, error) => tries < RETRIES && !isRefusal(error) },
    mutations: { networkMode: 'always' },
  },
});

/** Query options for what changes by itself, such as a test's status. */
export const WATCHED = { refetchInterval: 15_000 };

export const apiQuery = <E extends Endpoint>(endpoint: E, ...input: CallArguments<E>) => ({
  queryKey: [endpoint.path, ...input],
  queryFn: (): Promise<Reply<E>> => call(endpoint, ...input),
});

export const useApi = <E extends Endpoint>(endpoint: E, ...input: CallArguments<E>) =>
  useQuery(apiQuery(endpoint, ...input));

/** One page of a list at a time; a change of `input` goes back to the first. Give `paging` to the table. */
export function usePaged<E extends Endpoint & { query: object }>(
  endpoint: E,
  input: CallInput<E>,
  options?: typeof WATCHED,
) {
  const list = JSON.stringify(input);
  const [trail, setTrail] = useState({ list, cursors: [] as string[] });
  const cursors = trail.list === list ? trail.cursors : [];
  const page = { ...input, query: { ...(input as { query?: object }).query, cursor: cursors.at(-1) } };
  const query = useQuery({
    ...apiQuery(endpoint, ...([page] as unknown as CallArguments<E>)),
    ...options,
    placeholderData: keepPreviousData,
  });
  const next = query.isPlaceholderData ? undefined : (query.data as { next?: string } | undefined)?.next;
  const paging: Paging = {
    page: cursors.length + 1,
    previous: cursors.length > 0 ? () => setTrail({ list, cursors: cursors.slice(0, -1) }) : undefined,
    next: next ? () => setTrail({ list, cursors: [...cursors, next] }) : undefined,
  };
  return { query, paging };
}

interface ActionOptions<Result> {
  /** Shown as a toast on success. */
  done?: string;
  onDone?(result: Result): void;
}

/** A write. Success reloads whatever is on screen; show a failure with `<ErrorNotice error={action.error} />`. */
export function useAction<Result, Argument = void>(
  work: (argument: Argument) => Promise<Result>,
  { done, onDone }: ActionOptions<Result> = {},
) {
  return useMutation({
    mutationFn: (argument: Argument) => work(argument),
    onSuccess(result) {
      // What is off screen is dropped, so that no form ever starts from an outdated copy.
      queryClient.removeQueries({ type: 'inactive' });
      void queryClient.invalidateQueries();
      if (done) toast(done);
      onDone?.(result);
    },
  });
}
