import {
  importHoldings,
  previewHoldingsImport,
  type ImportPreview,
  type RequestOptions,
} from '@portfolio-brief/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createIdempotencyKey, refreshHoldingQueries } from '~/api';
import { useAppNavigation } from '~/navigation';
import { useServices, type PickedFile } from '~/services';
import { showToast } from '~/ui';

import type { ImportSelection } from './confirm-positions.rules';
import { FileTooLargeError, useImportErrorMessage } from './use-import-error-message';

const MAX_FILE_BYTES = 1024 * 1024;
/** A longer timeout than the default, because the server looks up the file's symbols and prices. */
const REQUEST_OPTIONS: RequestOptions = { timeoutMs: 60_000 };

interface FilePreview extends ImportPreview {
  fileName: string;
  /** One per preview, so that a retry after a lost response cannot import the file twice. */
  idempotencyKey: string;
}

interface Confirmation {
  preview: FilePreview;
  selection: ImportSelection;
}

async function previewFile({ name, content }: PickedFile): Promise<FilePreview> {
  if (content.size > MAX_FILE_BYTES) {
    throw new FileTooLargeError(`The file has ${content.size} bytes, over ${MAX_FILE_BYTES}`);
  }
  const preview = await previewHoldingsImport({ file: content }, REQUEST_OPTIONS);
  return { ...preview, fileName: name, idempotencyKey: createIdempotencyKey() };
}

function sendConfirmation({ preview, selection }: Confirmation): Promise<void> {
  const positions = preview.positions.map(
    ({ symbol, market, quantity, cost_per_unit, cost_currency }) => ({
      symbol,
      market,
      quantity,
      cost_per_unit,
      cost_currency,
    }),
  );
  return importHoldings(
    {
      positions,
      replaced_holding_ids: selection.replacedHoldingIds,
      removed_holding_ids: selection.removedHoldingIds,
    },
    { ...REQUEST_OPTIONS, headers: { 'Idempotency-Key': preview.idempotencyKey } },
  );
}

export function useCsvImport() {
  const { t } = useTranslation('imports');
  const { files, haptics } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const getErrorMessage = useImportErrorMessage();

  const previewMutation = useMutation({ mutationFn: previewFile });
  const pickMutation = useMutation({
    mutationFn: () => files.pickCsv(),
    onSuccess: (file) => file && previewMutation.mutate(file),
    onError: () => showToast(t('errors.pickFailed'), 'error'),
  });
  const importMutation = useMutation({
    mutationFn: sendConfirmation,
    onSuccess: async (_result, { preview }) => {
      await refreshHoldingQueries(queryClient);
      haptics.notifySuccess();
      showToast(t('imported', { count: preview.positions.length }), 'success');
    },
  });

  function confirmImport(confirmation: Confirmation) {
    importMutation.mutate(confirmation, { onSuccess: () => navigation.popTo('Tabs') });
  }

  // From a preview, the header's and Android's back buttons both return to the file prompt.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (previewMutation.isSuccess && event.data.action.type === 'GO_BACK') {
        event.preventDefault();
        previewMutation.reset();
        importMutation.reset();
      }
    }),
  );

  const error = previewMutation.error ?? importMutation.error;
  return {
    preview: previewMutation.data,
    errorMessage: error === null ? undefined : getErrorMessage(error),
    isReading: previewMutation.isPending,
    isImporting: importMutation.isPending,
    pickFile: () => pickMutation.mutate(),
    confirmImport,
  };
}
