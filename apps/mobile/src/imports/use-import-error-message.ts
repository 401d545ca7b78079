import { ApiError } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '~/api';
import { formatQuantity } from '~/format';

import { importsCopy } from './imports-copy';

export class FileTooLargeError extends Error {}

function isTranslatedCode(code: string): code is keyof typeof importsCopy.en.problems {
  return code in importsCopy.en.problems;
}

export function useImportErrorMessage(): (error: Error) => string {
  const { t } = useTranslation('imports');
  const getGenericMessage = useErrorMessage();
  return (error) => {
    if (error instanceof FileTooLargeError) {
      return t('problems.body_too_large');
    }
    if (error instanceof ApiError && isTranslatedCode(error.code)) {
      const { limit, row_number: row } = error.problem;
      return t(`problems.${error.code}`, {
        limit: typeof limit === 'number' ? formatQuantity(limit) : limit,
        row,
      });
    }
    return getGenericMessage(error);
  };
}
