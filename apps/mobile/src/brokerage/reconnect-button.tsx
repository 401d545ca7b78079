import type { Connection } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '~/api';
import { useAppNavigation } from '~/navigation';
import { Button } from '~/ui';

export function ReconnectButton({ connection }: { connection: Connection }) {
  const { t } = useTranslation('brokerage');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  return (
    <Button
      variant="text"
      label={t('reconnect')}
      accessibilityLabel={t('reconnectLabel', { institution: connection.institution })}
      disabled={isOffline}
      onPress={() => navigation.navigate('ConnectBrokerage', { connectionId: connection.id })}
    />
  );
}
