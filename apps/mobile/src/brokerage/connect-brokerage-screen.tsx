import type { Connection } from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { refreshHoldingQueries } from '~/api';
import type { ScreenProps } from '~/navigation';
import { useServices } from '~/services';
import { Header, Screen, showToast } from '~/ui';

import { ConfirmStep } from './confirm-step';
import { PortalStep, ProgressStep } from './portal-step';
import { FailedStep, StoppedStep } from './stopped-step';
import { useConnectFlow } from './use-connect-flow';

export function ConnectBrokerageScreen({ navigation, route }: ScreenProps<'ConnectBrokerage'>) {
  const { t } = useTranslation('brokerage');
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const existingConnectionId = route.params?.connectionId;

  async function announceConnection({ institution }: Connection): Promise<void> {
    await refreshHoldingQueries(queryClient);
    haptics.notifySuccess();
    showToast(t('connected', { institution }), 'success');
  }

  const { step, stopFlow, restartFlow, handlePortalReturn, keepConnection } = useConnectFlow({
    existingConnectionId,
    onReconnected: (connection) => {
      navigation.goBack();
      void announceConnection(connection);
    },
  });
  const flowTitle = t(existingConnectionId ? 'reconnectTitle' : 'connectTitle');

  return (
    <Screen>
      <Header
        title={step.name === 'confirm' ? t('confirmTitle') : flowTitle}
        leading="close"
        onLeadingPress={step.name === 'portal' ? () => stopFlow('cancelled') : undefined}
      />
      {step.name === 'opening' && <ProgressStep message={t('opening')} />}
      {step.name === 'portal' && (
        <PortalStep
          portal={step.portal}
          onReturn={(url) => handlePortalReturn(step.portal.connection_id, url)}
          onError={() => stopFlow('portalFailed')}
        />
      )}
      {step.name === 'reading' && <ProgressStep message={t('reading')} />}
      {step.name === 'confirm' && (
        <ConfirmStep
          connectionId={step.connectionId}
          onSubmit={() => keepConnection(step.connectionId)}
          onConfirmed={announceConnection}
          onRestart={restartFlow}
        />
      )}
      {step.name === 'stopped' && <StoppedStep reason={step.reason} onRetry={restartFlow} />}
      {step.name === 'failed' && <FailedStep error={step.error} onRetry={restartFlow} />}
    </Screen>
  );
}
