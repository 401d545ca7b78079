import type { Unsubscribe } from './subscription';

export type NotificationPermission = 'granted' | 'denied';

export interface PushNotification {
  /** A notification replaces a displayed one that has the same id. */
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends PushNotification {
  /** Delivery time, in milliseconds since the epoch. */
  timestamp: number;
}

/** Delivers notifications on this device. */
export interface PushGateway {
  /** Prepares delivery under the user-visible `channelName`, and returns the device's token. */
  register(channelName: string): Promise<string>;
  /** Returns `denied` until the user grants permission, also before the first request. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Replaces every pending notification with `notifications`. */
  schedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  display(notification: PushNotification): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAll(): Promise<void>;
  /** Reports a notification that is delivered while the app is in the foreground. */
  onReceive(listener: (notificationId: string) => void): Unsubscribe;
  /** Reports a tap on a notification, including the tap that launched the app. */
  onOpen(listener: (notificationId: string) => void): Unsubscribe;
}
