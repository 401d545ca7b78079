import { setPreferences, usePreferences } from '~/preferences';

/** More than the slots of one day, the longest that a notification stays pending after its brief. */
const MAX_SEEN_COUNT = 20;

/** Records that the user has opened a brief or been told of it, so it needs no notification. */
export function markAsSeen(notificationId: string): void {
  const { seenNotificationIds } = usePreferences.getState();
  if (seenNotificationIds.includes(notificationId)) return;
  setPreferences({
    seenNotificationIds: [...seenNotificationIds, notificationId].slice(-MAX_SEEN_COUNT),
  });
}
