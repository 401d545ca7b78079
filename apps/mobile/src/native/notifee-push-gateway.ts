import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type {
  NotificationPermission,
  PushGateway,
  PushNotification,
  ScheduledNotification,
  Unsubscribe,
} from '~/services';

const CHANNEL_ID = 'briefs';
const TOKEN_STORAGE_KEY = 'push-token';

/** Local notifications. Without a push vendor, the token only identifies the installation. */
export class NotifeePushGateway implements PushGateway {
  private openListener: ((notificationId: string) => void) | null = null;
  private pendingOpenId: string | null = null;
  private hasReadInitialNotification = false;
  private lastOperation: Promise<void> = Promise.resolve();

  /** Construct at startup: Android runs the background handler before any component mounts. */
  constructor() {
    notifee.onForegroundEvent((event) => this.handleEvent(event));
    notifee.onBackgroundEvent(async (event) => this.handleEvent(event));
  }

  async register(channelName: string): Promise<string> {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `local:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  }

  async getPermission(): Promise<NotificationPermission> {
    return toPermission(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<NotificationPermission> {
    return toPermission(await notifee.requestPermission({ badge: false, carPlay: false }));
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }

  schedule(notifications: readonly ScheduledNotification[]): Promise<void> {
    return this.enqueue(() => replaceTriggers(notifications));
  }

  async display(notification: PushNotification): Promise<void> {
    await notifee.displayNotification(toNotifeeNotification(notification));
  }

  cancelAll(): Promise<void> {
    this.pendingOpenId = null;
    return this.enqueue(() => notifee.cancelAllNotifications());
  }

  onReceive(listener: (notificationId: string) => void): Unsubscribe {
    return notifee.onForegroundEvent(({ type, detail }) => {
      if (type === EventType.DELIVERED && detail.notification?.id) {
        listener(detail.notification.id);
      }
    });
  }

  onOpen(listener: (notificationId: string) => void): Unsubscribe {
    this.openListener = listener;
    void this.reportLaunchTap();
    return () => {
      this.openListener = null;
    };
  }

  /** Runs operations in order, so that an earlier schedule cannot outlive a later cancellation. */
  private enqueue(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) this.reportTap(detail.notification?.id);
  }

  /** A launch tap arrives as an event, as the initial notification, or as both. */
  private async reportLaunchTap(): Promise<void> {
    const isFirstRead = !this.hasReadInitialNotification;
    this.hasReadInitialNotification = true;
    const initial = isFirstRead ? await notifee.getInitialNotification() : null;
    this.reportTap(this.pendingOpenId ?? initial?.notification.id);
  }

  private reportTap(notificationId: string | undefined): void {
    if (notificationId === undefined) return;
    this.pendingOpenId = this.openListener ? null : notificationId;
    this.openListener?.(notificationId);
  }
}

async function replaceTriggers(notifications: readonly ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const notification of notifications) {
    // notifee throws on a timestamp that has passed.
    if (notification.timestamp <= Date.now()) continue;
    await notifee.createTriggerNotification(toNotifeeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timestamp,
    });
  }
}

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

function toNotifeeNotification({ id, title, body }: PushNotification): Notification {
  return {
    id,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}
