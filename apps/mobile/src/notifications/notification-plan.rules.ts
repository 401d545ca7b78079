import { BriefType, type Slot } from '@portfolio-brief/api-client';

const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

interface SlotReference {
  type: BriefType;
  slotDate: string;
}

interface PlannedNotification {
  id: string;
  type: BriefType;
  timestamp: number;
}

export function createNotificationId({ type, slotDate }: SlotReference): string {
  return `${type}:${slotDate}`;
}

export function parseNotificationId(notificationId: string): SlotReference | null {
  const [typeName, slotDate] = notificationId.split(':');
  const type = Object.values(BriefType).find((candidate) => candidate === typeName);
  return type && slotDate ? { type, slotDate } : null;
}

/** Whether `timestamp` is between 22:00 and 07:00 in the device's time zone. */
export function isQuietTime(timestamp: number): boolean {
  const hour = new Date(timestamp).getHours();
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

/**
 * Returns the notifications due after `now`. Of the slots in one night, only the latest is kept,
 * and it moves to 07:00. A slot in `seenIds` gets none.
 */
export function planNotifications(
  slots: readonly Slot[],
  options: { notifyTypes: readonly BriefType[]; seenIds: readonly string[]; now: number },
): PlannedNotification[] {
  const enabledSlots = slots
    .filter((slot) => options.notifyTypes.includes(slot.type))
    .sort((left, right) => Date.parse(left.notify_at) - Date.parse(right.notify_at));

  const daytimeNotifications: PlannedNotification[] = [];
  const deferredByTimestamp = new Map<number, PlannedNotification>();
  for (const { type, slot_date: slotDate, notify_at: notifyAt } of enabledSlots) {
    const id = createNotificationId({ type, slotDate });
    const timestamp = Date.parse(notifyAt);
    if (isQuietTime(timestamp)) {
      const quietEnd = getQuietEnd(timestamp);
      deferredByTimestamp.set(quietEnd, { id, type, timestamp: quietEnd });
    } else {
      daytimeNotifications.push({ id, type, timestamp });
    }
  }

  return [...daytimeNotifications, ...deferredByTimestamp.values()]
    .filter(({ id, timestamp }) => timestamp > options.now && !options.seenIds.includes(id))
    .sort((left, right) => left.timestamp - right.timestamp);
}

function getQuietEnd(timestamp: number): number {
  const date = new Date(timestamp);
  if (date.getHours() >= QUIET_START_HOUR) date.setDate(date.getDate() + 1);
  return date.setHours(QUIET_END_HOUR, 0, 0, 0);
}
