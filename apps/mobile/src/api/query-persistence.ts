import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSessionToken, useSession } from '~/session';

import { matchPath } from './query-client';

const RETENTION_MS = 14 * 24 * 60 * 60 * 1000;

const isSampleQuery = matchPath(/^\/sample$/);
/** Search results, and the price with which a new holding's cost is filled in. */
const isTransientQuery = matchPath(/^\/instruments(\/[^/]+\/[^/]+)?$/);

/** The library's default drops a query whose refetch failed, which is every query while offline. */
function shouldDehydrateQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  return (
    data !== undefined && Date.now() - dataUpdatedAt < RETENTION_MS && !isTransientQuery(query)
  );
}

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Bounds the stored cache, which Android cannot read once it exceeds 2 MB. */
function keepFirstPage(data: unknown): unknown {
  return isPaginated(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function removeAccountQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => !isSampleQuery(query) });
  queryClient.getMutationCache().clear();
}

/**
 * Restores the stored cache and keeps it saved. Call it after the session is restored.
 * An account's queries are removed whenever the token changes, so the next user never sees them.
 */
export async function startQueryPersistence(queryClient: QueryClient): Promise<() => void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, retry: removeOldestQuery }),
    buster: Constants.expoConfig?.version,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
  };
  // The library discards an unreadable cache and then rethrows. The app starts without it.
  await persistQueryClientRestore(options).catch(() => undefined);
  // Even a recent value is refetched, because the request also detects an unreachable server.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const unsubscribeFromCache = persistQueryClientSubscribe(options);
  const unsubscribeFromSession = useSession.subscribe((session, previousSession) => {
    if (session.token !== previousSession.token) {
      removeAccountQueries(queryClient);
    }
  });
  if (getSessionToken() === null) {
    removeAccountQueries(queryClient);
  }
  return () => {
    unsubscribeFromCache();
    unsubscribeFromSession();
  };
}
