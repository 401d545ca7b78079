import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { NotifeePushGateway } from './notifee-push-gateway';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

const NOTIFICATION = { id: 'us_close:2027-01-08', title: 'US close', body: 'Your brief is ready.' };
const NOW = Date.parse('2027-01-08T12:00:00Z');
const mockedNotifee = jest.mocked(notifee);

function emitForegroundEvent(type: EventType) {
  for (const [observer] of mockedNotifee.onForegroundEvent.mock.calls) {
    observer({ type, detail: { notification: NOTIFICATION } });
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
});

describe('NotifeePushGateway', () => {
  it('returns the same token on every registration', async () => {
    const firstToken = await new NotifeePushGateway().register('Briefs');

    expect(await new NotifeePushGateway().register('Briefs')).toBe(firstToken);
  });

  it('creates the Android channel on registration', async () => {
    await new NotifeePushGateway().register('브리핑');

    expect(notifee.createChannel).toHaveBeenCalledWith({ id: 'briefs', name: '브리핑' });
  });

  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'denied'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps the authorization status %d to %s', async (authorizationStatus, expected) => {
    const settings = await notifee.getNotificationSettings();
    mockedNotifee.getNotificationSettings.mockResolvedValueOnce({
      ...settings,
      authorizationStatus,
    });

    expect(await new NotifeePushGateway().getPermission()).toBe(expected);
  });

  it('replaces pending notifications with triggers that need no exact alarm', async () => {
    await new NotifeePushGateway().schedule([{ ...NOTIFICATION, timestamp: NOW + 60_000 }]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining(NOTIFICATION),
      { type: TriggerType.TIMESTAMP, timestamp: NOW + 60_000 },
    );
  });

  it('skips a notification whose timestamp has passed', async () => {
    await new NotifeePushGateway().schedule([{ ...NOTIFICATION, timestamp: NOW }]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('reports a delivery in the foreground', () => {
    const listener = jest.fn();
    new NotifeePushGateway().onReceive(listener);

    emitForegroundEvent(EventType.DELIVERED);

    expect(listener.mock.calls).toEqual([['us_close:2027-01-08']]);
  });

  it('reports a tap in the foreground', () => {
    const listener = jest.fn();
    new NotifeePushGateway().onOpen(listener);

    emitForegroundEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([['us_close:2027-01-08']]);
  });

  it('reports the tap that launched the app', async () => {
    mockedNotifee.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
      pressAction: { id: 'default' },
    });
    const listener = jest.fn();

    new NotifeePushGateway().onOpen(listener);

    await waitFor(() => expect(listener.mock.calls).toEqual([['us_close:2027-01-08']]));
  });

  it('reports a background tap to a listener that subscribes later', async () => {
    const gateway = new NotifeePushGateway();
    const handleBackgroundEvent = mockedNotifee.onBackgroundEvent.mock.calls[0]?.[0];
    await handleBackgroundEvent?.({
      type: EventType.PRESS,
      detail: { notification: NOTIFICATION },
    });
    const listener = jest.fn();

    gateway.onOpen(listener);

    await waitFor(() => expect(listener.mock.calls).toEqual([['us_close:2027-01-08']]));
  });
});
