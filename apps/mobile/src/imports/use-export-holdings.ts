import { exportHoldings } from '@portfolio-brief/api-client';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/services';
import { showToast } from '~/ui';

const FILE_NAME = 'portfolio-brief-holdings.csv';
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets need the mark to recognize UTF-8, and decoding a response can remove it. */
function ensureByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

/** Opens the share sheet with the holdings as a CSV file. */
export function useExportHoldings() {
  const { t } = useTranslation('imports');
  const { files } = useServices();
  const mutation = useMutation({
    mutationFn: async () => files.shareCsv(FILE_NAME, ensureByteOrderMark(await exportHoldings())),
    onError: () => showToast(t('errors.exportFailed'), 'error'),
  });
  return { exportHoldings: () => mutation.mutate(), isExporting: mutation.isPending };
}
