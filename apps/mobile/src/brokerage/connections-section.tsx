import { useGetConnections, type Connection } from '@portfolio-brief/api-client';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, useIsOffline, useQueryError } from '~/api';
import { useAppNavigation } from '~/navigation';
import {
  Banner,
  Button,
  ConfirmSheet,
  ListCard,
  SectionHeader,
  SettingsRow,
  showToast,
  SkeletonList,
} from '~/ui';

import { isStale, useDisconnect } from './connection-hooks';
import { ConnectionRow } from './connection-row';
import { ReconnectButton } from './reconnect-button';

function ManagedConnection(props: { connection: Connection; onDisconnect: () => void }) {
  const { connection, onDisconnect } = props;
  const { t } = useTranslation('brokerage');
  const isOffline = useIsOffline();
  const disconnectButton = (
    <Button
      variant="text"
      label={t('disconnect')}
      accessibilityLabel={t('disconnectLabel', { institution: connection.institution })}
      disabled={isOffline}
      onPress={onDisconnect}
    />
  );
  if (!isStale(connection)) {
    return (
      <ConnectionRow
        connection={connection}
        title={connection.institution}
        trailing={disconnectButton}
      />
    );
  }
  return (
    <View>
      <ConnectionRow connection={connection} title={connection.institution} />
      <View className="-ml-2 -mt-2 flex-row flex-wrap gap-x-2 pb-1">
        <ReconnectButton connection={connection} />
        {disconnectButton}
      </View>
    </View>
  );
}

function DisconnectSheet({ connection, onClose }: { connection: Connection; onClose: () => void }) {
  const { t } = useTranslation('brokerage');
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useDisconnect();
  const { id: connectionId, institution } = connection;

  function handleDisconnected(): void {
    onClose();
    showToast(t('disconnected', { institution }), 'success');
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('disconnectTitle', { institution })}
      message={t('disconnectMessage')}
      confirmLabel={t('disconnect')}
      isLoading={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate({ connectionId }, { onSuccess: handleDisconnected })}
      onClose={onClose}
    />
  );
}

export function ConnectionsSection() {
  const { t } = useTranslation(['brokerage', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const query = useGetConnections();
  const { data, refetch } = query;
  const isError = useQueryError(query) !== null;
  const [connectionToRemove, setConnectionToRemove] = useState<Connection | null>(null);

  return (
    <>
      <SectionHeader title={t('sectionTitle')} />
      {!data && !isError && <SkeletonList rowCount={1} />}
      {!data && isError && (
        <Banner
          tone="danger"
          message={t('loadFailed')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      {data && (
        <ListCard>
          {data.results.map((connection) => (
            <ManagedConnection
              key={connection.id}
              connection={connection}
              onDisconnect={() => setConnectionToRemove(connection)}
            />
          ))}
          {data.is_available ? (
            <SettingsRow
              label={t('connectTitle')}
              tone="accent"
              disabled={isOffline}
              onPress={() => navigation.navigate('ConnectBrokerage')}
            />
          ) : (
            <SettingsRow icon={Unlink} label={t('stopped.notConfigured.title')} />
          )}
        </ListCard>
      )}
      {connectionToRemove && (
        <DisconnectSheet
          connection={connectionToRemove}
          onClose={() => setConnectionToRemove(null)}
        />
      )}
    </>
  );
}
