import type { UseQueryResult } from '@tanstack/react-query';

import { useConnectivity } from '~/api';

/** Socket events keep prices live. The interval covers the time when the socket is down. */
export const LIVE_QUERY_OPTIONS = { refetchInterval: 60_000 };

/** A quote moves only the chart's last point, which does not justify a request per event. */
export const HISTORY_QUERY_OPTIONS = { refetchInterval: 5 * 60_000 };

/** When the query's data was fetched, or null while the data is live. */
export function useCachedAt({ dataUpdatedAt, isRefetchError }: UseQueryResult): number | null {
  return useConnectivity() !== 'online' || isRefetchError ? dataUpdatedAt : null;
}
