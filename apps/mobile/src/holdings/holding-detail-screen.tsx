import { useGetPortfolio } from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner, useIsOffline } from '~/api';
import { HoldingConnectionCard } from '~/brokerage';
import { useFormat } from '~/format';
import type { ScreenProps } from '~/navigation';
import { HoldingNoteCard } from '~/notes';
import {
  ConfirmSheet,
  Header,
  IconButton,
  ListCard,
  Screen,
  ScreenScrollView,
  SettingsRow,
} from '~/ui';

import { HoldingPlaceholder } from './holding-placeholder';
import { HoldingSummary } from './holding-summary';
import { CashValueCard, PositionCard } from './position-card';
import { SplitNoticeBanner } from './split-notice-banner';
import { useDeleteHolding } from './use-delete-holding';
import { useHoldingErrorMessage } from './use-holding-error-message';

export function HoldingDetailScreen({ navigation, route }: ScreenProps<'HoldingDetail'>) {
  const { holdingId } = route.params;
  const { t } = useTranslation(['holdings', 'common']);
  const { getInstrumentTitle } = useFormat();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const getErrorMessage = useHoldingErrorMessage();
  const portfolioQuery = useGetPortfolio();
  const deletion = useDeleteHolding();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);

  // A deleted holding stays on screen during the exit transition.
  const holding =
    portfolioQuery.data?.holdings.find(({ id }) => id === holdingId) ?? deletion.variables;
  if (holding === undefined) {
    return (
      <Screen>
        <Header />
        <HoldingPlaceholder query={portfolioQuery} />
      </Screen>
    );
  }

  function closeDeleteSheet() {
    setIsDeleteSheetVisible(false);
    if (deletion.isError) {
      deletion.reset();
    }
  }

  function leaveAfterDeletion() {
    setIsDeleteSheetVisible(false);
    navigation.goBack();
  }

  const title = getInstrumentTitle(holding);
  const isManual = holding.source === 'manual';
  const isCash = holding.market === 'CASH';
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common:edit')}
      disabled={isOffline}
      accessibilityHint={isOffline ? t('common:offlineAction') : undefined}
      onPress={() => navigation.navigate('HoldingForm', { holdingId })}
    />
  );

  return (
    <Screen>
      <Header title={title} trailing={isManual ? editButton : undefined} />
      <ScreenScrollView onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <ConnectivityBanner />
        <HoldingSummary holding={holding} sessions={portfolioQuery.data?.sessions ?? []} />
        {holding.split_notice && (
          <SplitNoticeBanner holding={holding} notice={holding.split_notice} />
        )}
        {isCash ? <CashValueCard holding={holding} /> : <PositionCard holding={holding} />}
        {!isCash && <HoldingNoteCard holdingId={holdingId} />}
        {holding.connection_id && <HoldingConnectionCard connectionId={holding.connection_id} />}
        {isManual && (
          <ListCard>
            <SettingsRow
              icon={Trash}
              tone="danger"
              label={t('detail.delete')}
              disabled={isOffline}
              onPress={() => setIsDeleteSheetVisible(true)}
            />
          </ListCard>
        )}
      </ScreenScrollView>
      <ConfirmSheet
        isVisible={isDeleteSheetVisible}
        title={t('detail.deleteTitle', { title })}
        message={t('detail.deleteMessage')}
        confirmLabel={t('common:delete')}
        isLoading={deletion.isPending}
        errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(holding, { onSuccess: leaveAfterDeletion })}
        onClose={closeDeleteSheet}
      />
    </Screen>
  );
}
