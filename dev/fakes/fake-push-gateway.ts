import type {
  NotificationPermission,
  PushGateway,
  PushNotification,
  ScheduledNotification,
  Unsubscribe,
} from '~/services';

import { ListenerSet } from './listener-set';

export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'denied';
  /** The user's answer to the permission dialog. */
  permissionAnswer: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  hasOpenedSystemSettings = false;
  scheduled: readonly ScheduledNotification[] = [];
  displayed: PushNotification[] = [];
  private launchNotificationId: string | null = null;
  private readonly receiveListeners = new ListenerSet<string>();
  private readonly openListeners = new ListenerSet<string>();

  async register(): Promise<string> {
    return 'local:fake-device';
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.hasOpenedSystemSettings = true;
  }

  async schedule(notifications: readonly ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async display(notification: PushNotification): Promise<void> {
    this.displayed.push(notification);
    this.receiveListeners.emit(notification.id);
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.displayed = [];
  }

  onReceive(listener: (notificationId: string) => void): Unsubscribe {
    return this.receiveListeners.add(listener);
  }

  onOpen(listener: (notificationId: string) => void): Unsubscribe {
    const launchId = this.launchNotificationId;
    this.launchNotificationId = null;
    if (launchId !== null) void Promise.resolve(launchId).then(listener);
    return this.openListeners.add(listener);
  }

  /** Simulates a tap. Before the app has started, it is the tap that launches the app. */
  tapNotification(notificationId: string): void {
    if (this.openListeners.isEmpty) this.launchNotificationId = notificationId;
    this.openListeners.emit(notificationId);
  }
}
