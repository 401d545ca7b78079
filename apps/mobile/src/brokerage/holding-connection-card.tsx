import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard } from '~/ui';

import { isStale, useConnections } from './connection-hooks';
import { ConnectionRow } from './connection-row';
import { ReconnectButton } from './reconnect-button';

/** Names the institution and the last sync of a synced holding. */
export function HoldingConnectionCard({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation('brokerage');
  const connection = useConnections().find(({ id }) => id === connectionId);
  if (connection === undefined) {
    return null;
  }
  return (
    <ListCard>
      <ConnectionRow
        connection={connection}
        title={t('syncedFrom', { institution: connection.institution })}
        leading={<IconTile icon={Landmark} />}
      />
      {isStale(connection) && <ReconnectButton connection={connection} />}
    </ListCard>
  );
}
