import type { Connection } from '@portfolio-brief/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/format';
import { ListRow, Tag } from '~/ui';

import { isStale } from './connection-hooks';

interface ConnectionRowProps {
  connection: Connection;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ConnectionRow({ connection, ...rowProps }: ConnectionRowProps) {
  const { t } = useTranslation('brokerage');
  const { formatTimestamp } = useFormat();
  return (
    <ListRow
      subtitle={t('lastSynced', { time: formatTimestamp(connection.last_synced_at, 'dateTime') })}
      tags={isStale(connection) && <Tag label={t('stale')} tone="warning" />}
      {...rowProps}
    />
  );
}
