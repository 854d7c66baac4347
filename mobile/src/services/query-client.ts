import { QueryClient, type Query } from '@tanstack/react-query';
import { z } from 'zod';
import { ApiError } from '@/src/lib/api-error';
import { backoffMs } from '@/src/lib/backoff';
import { defineRecord } from '@/src/stores/records';
import { currentUserId, onUserChange } from '@/src/stores/session';

const isFinal = (error: unknown) => error instanceof ApiError && (error.isRefusal || error.status === 401);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) => failures < 2 && !isFinal(error),
      retryDelay: (failures) => backoffMs(failures + 1),
    },
    // A save made offline does not wait for the network, but says that it failed. What must be sent later goes to the outbox.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a mutation that is harmless to repeat: it is sent once more if no answer came, or the server failed. */
export const TRY_TWICE = {
  retry: (failures: number, error: Error) =>
    failures < 1 && error instanceof ApiError && (error.status ?? 500) >= 500,
  retryDelay: () => backoffMs(1),
};

onUserChange(() => queryClient.clear());

/** Spread into a query's options to keep its data across restarts. `schema` checks what is read back. */
export const persisted = (schema: z.ZodType) => ({ meta: { persistedAs: schema } });

const savedQueries = defineRecord({ name: 'query', storage: 'cache', version: 1, schema: z.unknown() });
/** Marks restored data as stale, and as not worth writing back. */
const RESTORED_AT = 0;

async function restore(query: Query, schema: z.ZodType, userId: string) {
  const saved = schema.safeParse(await savedQueries.read(userId, query.queryHash));
  const stillWanted = userId === currentUserId() && query.state.data === undefined;
  if (saved.success && saved.data !== null && stillWanted) {
    queryClient.setQueryData(query.queryKey, saved.data, { updatedAt: RESTORED_AT });
  }
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { query, action } = event;
  const schema = query.meta?.persistedAs;
  const userId = currentUserId();
  const isCurrent = queryClient.getQueryCache().get(query.queryHash) === query;
  if (!(schema instanceof z.ZodType) || !userId || !isCurrent) return;

  if (action.type === 'fetch' && query.state.data === undefined) void restore(query, schema, userId);
  if (action.type === 'success' && query.state.dataUpdatedAt !== RESTORED_AT) {
    void savedQueries.write(userId, query.state.data, query.queryHash);
  }
});
