import { getGetPortfolioQueryKey } from '@portfolio-brief/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { matchPath } from './query-client';
import type { ServerEvent } from './server-events';

/** The request paths whose responses each event makes outdated. */
const OUTDATED_PATHS: Record<ServerEvent['type'], RegExp> = {
  // Any event may have been missed while the socket was closed.
  connected: /^\//,
  'quotes.updated': /^\/(portfolio|sample|instruments\/[^/]+\/[^/]+)$/,
  'holdings.changed': /^\/(portfolio|holdings\/[^/]+\/note|briefs|review|connections$)/,
  'brief.ready': /^\/(briefs|sample|holdings\/[^/]+\/note)/,
  'audio.ready': /^\/(briefs|sample)/,
  'review.ready': /^\/review/,
  'connection.changed': /^\/(connections|portfolio)$/,
};

export async function refreshQueriesForEvent(
  queryClient: QueryClient,
  eventType: ServerEvent['type'],
): Promise<void> {
  // Ignores an event type that a newer server has added.
  if (!(eventType in OUTDATED_PATHS)) {
    return;
  }
  const filters = { predicate: matchPath(OUTDATED_PATHS[eventType]) };
  // A request in flight may predate the change, so it restarts. Frequent events are exempt,
  // because on a slow connection no request would ever complete.
  if (eventType !== 'quotes.updated' && eventType !== 'connected') {
    await queryClient.cancelQueries(filters);
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/**
 * Call after a write to holdings, so that screens update without waiting for the socket.
 * Resolves with the portfolio, and does not wait for the history, notes or briefs.
 */
export async function refreshHoldingQueries(queryClient: QueryClient): Promise<void> {
  const filters = { predicate: matchPath(OUTDATED_PATHS['holdings.changed']) };
  await queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
  await queryClient.refetchQueries(
    { queryKey: getGetPortfolioQueryKey() },
    { cancelRefetch: false },
  );
}
