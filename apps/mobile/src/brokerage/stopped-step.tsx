import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { QueryErrorState } from '~/api';
import { useAppNavigation } from '~/navigation';
import { Button, EmptyState, ScreenScrollView } from '~/ui';

import { getExceededLimit, getStopReason, type StopReason } from './connect-flow.rules';

const PRESENTATIONS: Record<StopReason, { icon: LucideIcon; canRetry: boolean }> = {
  alreadyConnected: { icon: Link, canRetry: false },
  cancelled: { icon: Unlink, canRetry: true },
  denied: { icon: ShieldOff, canRetry: true },
  expired: { icon: Clock, canRetry: true },
  limitReached: { icon: Link, canRetry: false },
  notConfigured: { icon: Landmark, canRetry: false },
  portalFailed: { icon: CircleAlert, canRetry: true },
  providerFailed: { icon: CircleAlert, canRetry: true },
};

interface StoppedStepProps {
  reason: StopReason;
  limit?: unknown;
  onRetry: () => void;
}

export function StoppedStep({ reason, limit, onRetry }: StoppedStepProps) {
  const { t } = useTranslation(['brokerage', 'common']);
  const navigation = useAppNavigation();
  const { icon, canRetry } = PRESENTATIONS[reason];
  return (
    <ScreenScrollView>
      <EmptyState
        icon={icon}
        title={t(`stopped.${reason}.title`, { limit })}
        message={t(`stopped.${reason}.message`)}
      >
        {canRetry && <Button label={t('tryAgain')} onPress={onRetry} />}
        {reason === 'notConfigured' && (
          <Button label={t('importFile')} onPress={() => navigation.replace('ImportHoldings')} />
        )}
        <Button variant="secondary" label={t('common:done')} onPress={navigation.goBack} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function FailedStep({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const reason = getStopReason(error);
  if (reason !== undefined) {
    return <StoppedStep reason={reason} limit={getExceededLimit(error)} onRetry={onRetry} />;
  }
  return (
    <ScreenScrollView>
      <QueryErrorState error={error} onRetry={onRetry} />
    </ScreenScrollView>
  );
}
