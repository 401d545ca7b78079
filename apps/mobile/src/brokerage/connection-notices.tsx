import type { Connection } from '@portfolio-brief/api-client';
import Info from 'lucide-react-native/icons/info';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '~/api';
import { useFormat } from '~/format';
import { SkippedPositionRow } from '~/imports';
import { useAppNavigation } from '~/navigation';
import { Banner, Sheet, Text } from '~/ui';

import { isStale, useConnections } from './connection-hooks';

function StaleNotice({ connection }: { connection: Connection }) {
  const { t } = useTranslation('brokerage');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const date = useFormat().formatTimestamp(connection.last_synced_at, 'date');
  const reconnectAction = {
    label: t('reconnect'),
    onPress: () => navigation.navigate('ConnectBrokerage', { connectionId: connection.id }),
  };
  return (
    <Banner
      tone="warning"
      icon={Unlink}
      message={t('staleNotice', { institution: connection.institution, date })}
      action={isOffline ? undefined : reconnectAction}
    />
  );
}

function NotIncludedNotice({ connections }: { connections: Connection[] }) {
  const { t } = useTranslation('brokerage');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const rows = connections.flatMap((connection) => connection.skipped_rows);
  if (rows.length === 0) {
    return null;
  }
  const title = t('notIncluded', { count: rows.length });
  return (
    <>
      <Banner
        icon={Info}
        message={title}
        action={{ label: t('notIncludedAction'), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <Text tone="secondary">{t('notIncludedMessage')}</Text>
        <View>
          {rows.map((row, index) => (
            <SkippedPositionRow key={index} row={row} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

/** Says what the total lacks: connections that stopped syncing, and positions left out. */
export function ConnectionNotices() {
  const connections = useConnections();
  return (
    <>
      {connections.filter(isStale).map((connection) => (
        <StaleNotice key={connection.id} connection={connection} />
      ))}
      <NotIncludedNotice connections={connections} />
    </>
  );
}
