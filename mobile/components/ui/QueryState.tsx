import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError, errorMessage } from '@/src/lib/api-error';
import { EmptyState } from './EmptyState';
import { ErrorCard } from './ErrorCard';
import { SkeletonRows } from './Skeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  /** Shaped like the content; rows by default. */
  skeleton?: ReactNode;
  /** Wraps the loading, offline and error states, but not the content. */
  className?: string;
  children: (data: Data) => ReactNode;
}

function Waiting({ query, skeleton }: Pick<QueryStateProps<unknown>, 'query' | 'skeleton'>) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="You are offline"
        hint="Turn on mobile data or Wi-Fi, and this will load by itself."
      />
    );
  }
  if (query.error instanceof ApiError && query.error.status === 404) {
    const hint = 'It has been withdrawn, or the link is wrong.';
    return <EmptyState icon={SearchX} tone="neutral" title="This is not here" hint={hint} />;
  }
  if (query.error) return <ErrorCard message={errorMessage(query.error)} onRetry={() => query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton ?? <SkeletonRows />}
    </View>
  );
}

/** Shows a query's data whenever it has any, however old; until then, why it has none. */
export function QueryState<Data>({ query, skeleton, className, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <View className={className}>
      <Waiting query={query} skeleton={skeleton} />
    </View>
  );
}
