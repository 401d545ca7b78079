import { useGetBriefSchedule, useGetProfile, type BriefType } from '@portfolio-brief/api-client';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerEvent } from '~/api';
import { useAppNavigation } from '~/navigation';
import { setPreferences, usePreferences } from '~/preferences';
import { useServices, type PushNotification } from '~/services';
import { useOnSessionEnd } from '~/session';

import {
  createNotificationId,
  isQuietTime,
  parseNotificationId,
  planNotifications,
} from './notification-plan.rules';
import { markAsSeen } from './seen-briefs';
import { usePushRegistration } from './use-push-registration';

/** Schedules, displays and opens brief notifications. Call it once, for the whole session. */
export function useBriefNotifications(): void {
  const { t } = useTranslation(['notifications', 'common']);
  const { pushGateway } = useServices();
  const navigation = useAppNavigation();
  const isRegistered = usePushRegistration();
  const notifyTypes = useGetProfile().data?.notify_types;
  const schedule = useGetBriefSchedule();
  const slots = schedule.data?.results;
  const seenIds = usePreferences((preferences) => preferences.seenNotificationIds);

  function getPlan() {
    if (!isRegistered || slots === undefined || notifyTypes === undefined) return null;
    const { seenNotificationIds } = usePreferences.getState();
    return planNotifications(slots, { notifyTypes, seenIds: seenNotificationIds, now: Date.now() });
  }

  function createNotification(id: string, type: BriefType): PushNotification {
    return { id, title: t(`common:briefTypes.${type}`), body: t('body') };
  }

  const schedulePlan = useEffectEvent(() => {
    const notifications = getPlan()?.map(({ id, type, timestamp }) => ({
      ...createNotification(id, type),
      timestamp,
    }));
    if (notifications) void pushGateway.schedule(notifications);
  });
  useEffect(() => schedulePlan(), [isRegistered, notifyTypes, slots, seenIds, t]);

  // A live notification takes the place of a pending one. Without one, the user has been told.
  useServerEvent('brief.ready', ({ brief_type: type, slot_date: slotDate }) => {
    const id = createNotificationId({ type, slotDate });
    const isPending = getPlan()?.some((notification) => notification.id === id);
    if (!isPending || isQuietTime(Date.now())) return;
    markAsSeen(id);
    void pushGateway.display(createNotification(id, type));
  });

  useEffect(() => pushGateway.onReceive(markAsSeen), [pushGateway]);

  const openBrief = useEffectEvent((notificationId: string) => {
    const slot = parseNotificationId(notificationId);
    if (slot) navigation.navigate('BriefReader', slot);
  });
  useEffect(() => pushGateway.onOpen((id) => openBrief(id)), [pushGateway]);

  useOnSessionEnd(() => {
    setPreferences({ seenNotificationIds: [] });
    return pushGateway.cancelAll();
  });
}
