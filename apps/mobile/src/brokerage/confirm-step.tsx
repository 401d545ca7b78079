import {
  ApiError,
  useConfirmConnection,
  useGetConnectionPositions,
  type Connection,
} from '@portfolio-brief/api-client';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useQueryError } from '~/api';
import { ConfirmPositions } from '~/imports';
import { useAppNavigation } from '~/navigation';
import { ScreenScrollView, SkeletonList } from '~/ui';

import { getExceededLimit } from './connect-flow.rules';
import { FailedStep, StoppedStep } from './stopped-step';

interface ConfirmStepProps {
  connectionId: string;
  /** Called before the request: one that times out may still have imported the positions. */
  onSubmit: () => void;
  onConfirmed: (connection: Connection) => Promise<void>;
  onRestart: () => void;
}

function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function ConfirmStep({ connectionId, onSubmit, onConfirmed, onRestart }: ConfirmStepProps) {
  const { t } = useTranslation('brokerage');
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const preview = useGetConnectionPositions(connectionId, { query: { gcTime: 0 } });
  const previewError = useQueryError(preview);
  const confirmation = useConfirmConnection({
    mutation: { onMutate: onSubmit, onSuccess: onConfirmed },
  });

  function describeError(error: unknown): string {
    const limit = getExceededLimit(error);
    return limit === undefined ? getErrorMessage(error) : t('holdingLimit', { limit });
  }

  // The server deletes a connection that stays unconfirmed.
  if (isNotFound(previewError) || isNotFound(confirmation.error)) {
    return <StoppedStep reason="expired" onRetry={onRestart} />;
  }
  if (preview.data === undefined) {
    return previewError ? (
      <FailedStep error={previewError} onRetry={preview.refetch} />
    ) : (
      <ScreenScrollView>
        <SkeletonList />
      </ScreenScrollView>
    );
  }
  return (
    <ConfirmPositions
      source={{ icon: Landmark, title: preview.data.institution, caption: t('readOnly') }}
      positions={preview.data.positions}
      skippedRows={preview.data.skipped_rows}
      overlapChoices={['replace', 'keep']}
      isSubmitting={confirmation.isPending}
      errorMessage={confirmation.error ? describeError(confirmation.error) : undefined}
      onConfirm={({ replacedHoldingIds }) =>
        confirmation.mutate(
          { connectionId, data: { replaced_holding_ids: replacedHoldingIds } },
          { onSuccess: () => navigation.popTo('Tabs', { screen: 'Home' }) },
        )
      }
    />
  );
}
