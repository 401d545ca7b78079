import { NetworkError } from '@portfolio-brief/api-client';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '~/ui';

import { useErrorMessage } from './use-error-message';

/** The fallback for content that failed to load and has no cached value. */
export function QueryErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retry = useMutation({ mutationFn: async () => onRetry() });
  return (
    <EmptyState
      icon={error instanceof NetworkError ? WifiOff : CircleAlert}
      title={t('errors.loadTitle')}
      message={getErrorMessage(error)}
    >
      <Button
        variant="secondary"
        label={t('retry')}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </EmptyState>
  );
}
