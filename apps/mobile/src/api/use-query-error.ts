import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

type QueryStatus<QueryError> = Pick<
  UseQueryResult<unknown, QueryError>,
  'dataUpdatedAt' | 'error' | 'errorUpdateCount'
>;

/**
 * Returns the error of `query`, also while it is retried. The library resets `error` to null when
 * a query without data refetches, which would replace an error state with its skeleton.
 */
export function useQueryError<QueryError>(query: QueryStatus<QueryError>): QueryError | null {
  const { dataUpdatedAt, error, errorUpdateCount } = query;
  const [lastError, setLastError] = useState(error);
  if (error !== null && error !== lastError) {
    setLastError(error);
  }
  const hasOnlyFailed = errorUpdateCount > 0 && dataUpdatedAt === 0;
  return error ?? (hasOnlyFailed ? lastError : null);
}
