import { ApiError, NetworkError } from '@portfolio-brief/api-client';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function getErrorKey(error: unknown) {
  if (error instanceof NetworkError) {
    return error.reason;
  }
  if (!(error instanceof ApiError) || error.status >= 500) {
    return 'unexpected';
  }
  if (error.status === 404) {
    return 'notFound';
  }
  return error.status === 429 ? 'throttled' : 'refused';
}

/** Maps a failed request to a generic message. A feature maps its own error codes first. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${getErrorKey(error)}`), [t]);
}
