import { ApiError } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '~/api';

const REFUSAL_CODES = [
  'holding_limit_reached',
  'fx_rate_unavailable',
  'synced_holding_read_only',
] as const;

/** Maps a failed write to a holding to its message. */
export function useHoldingErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('holdings');
  const getErrorMessage = useErrorMessage();

  return (error) => {
    if (!(error instanceof ApiError)) {
      return getErrorMessage(error);
    }
    // Only the server can tell that a merged quantity passes the limit.
    if (error.fieldErrors.quantity?.some(({ code }) => code === 'max_value')) {
      return t('fieldErrors.tooLarge');
    }
    const refusalCode = REFUSAL_CODES.find((code) => code === error.code);
    return refusalCode ? t(`refusals.${refusalCode}`) : getErrorMessage(error);
  };
}
