import {
  getGetPortfolioHistoryQueryKey,
  getGetPortfolioQueryKey,
  getGetReviewQueryKey,
  useDeleteConnection,
  useGetConnections,
  useSyncConnections as useRequestSync,
  type Connection,
} from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';

import { refreshHoldingQueries } from '~/api';
import { useIsSignedIn } from '~/session';

export function useConnections(): Connection[] {
  const isSignedIn = useIsSignedIn();
  return useGetConnections({ query: { enabled: isSignedIn } }).data?.results ?? [];
}

export function isStale(connection: Connection): boolean {
  return connection.status === 'broken';
}

export function useStaleConnectionIds(): string[] {
  return useConnections()
    .filter(isStale)
    .map((connection) => connection.id);
}

/** Queues a sync on the server, whose result arrives as a `connection.changed` event. */
export function useSyncConnections(): () => void {
  const hasConnections = useConnections().length > 0;
  const { mutate } = useRequestSync();
  return () => {
    if (hasConnections) mutate();
  };
}

export function useDisconnect() {
  const queryClient = useQueryClient();
  return useDeleteConnection({
    mutation: {
      onSuccess: async () => {
        // Reset, not invalidated: if the refetch fails, the cache must not keep the old total.
        const queryKeys = [
          getGetPortfolioQueryKey(),
          getGetPortfolioHistoryQueryKey(),
          getGetReviewQueryKey(),
        ];
        queryKeys.forEach((queryKey) => void queryClient.resetQueries({ queryKey }));
        await refreshHoldingQueries(queryClient);
      },
    },
  });
}
