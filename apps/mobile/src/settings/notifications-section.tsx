import type { BriefType } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '~/api';
import { useNotificationPermission } from '~/notifications';
import { Banner, ListCard, SectionHeader, SkeletonList, SwitchRow } from '~/ui';

import { Footnote } from './footnote';
import { useNotifyTypes } from './use-notify-types';

const SCHEDULED_TYPES: BriefType[] = [
  'us_pre',
  'us_mid',
  'us_close',
  'kr_open',
  'kr_close',
  'weekend',
];

export function NotificationsSection() {
  const { t } = useTranslation(['settings', 'common']);
  const isOffline = useIsOffline();
  const { isGranted, enableNotifications } = useNotificationPermission();
  const { notifyTypes, setTypeEnabled, isError, refetch } = useNotifyTypes();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      {isGranted === false && (
        <Banner
          tone="warning"
          message={t('notifications.permissionOff')}
          action={{ label: t('notifications.turnOn'), onPress: enableNotifications }}
        />
      )}
      {!notifyTypes && !isError && <SkeletonList />}
      {!notifyTypes && isError && (
        <Banner
          tone="danger"
          message={t('notifications.loadFailed')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      {notifyTypes && (
        <ListCard>
          {SCHEDULED_TYPES.map((type) => (
            <SwitchRow
              key={type}
              label={t(`common:briefTypes.${type}`)}
              value={notifyTypes.includes(type)}
              disabled={isOffline}
              onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
            />
          ))}
        </ListCard>
      )}
      <Footnote>{t(isOffline ? 'common:offlineAction' : 'notifications.note')}</Footnote>
    </>
  );
}
