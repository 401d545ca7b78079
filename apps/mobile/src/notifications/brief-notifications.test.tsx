import {
  advanceTime,
  buildBrief,
  buildProfile,
  buildSlot,
  createFakeBackend,
  createFakeServices,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

const CLOSE_ID = 'us_close:2027-01-08';
const WEEKEND_ID = 'weekend:2027-01-09';
const CLOSE_READY_EVENT = {
  type: 'brief.ready',
  brief_id: 'brief-1',
  brief_type: 'us_close',
  slot_date: '2027-01-08',
} as const;
const READER_ROUTES = [{ name: 'BriefReader' as const, params: { briefId: 'brief-1' } }];

function createDevice(permission: 'granted' | 'denied' = 'granted') {
  const backend = createFakeBackend();
  backend.respond('GET /briefs/brief-1', buildBrief());
  backend.respond('GET /briefs/schedule', {
    results: [
      buildSlot('us_close', '2027-01-08', '2027-01-08T21:32:00Z'),
      buildSlot('weekend', '2027-01-09', '2027-01-09T15:00:00Z'),
    ],
  });
  const services = createFakeServices(backend.server);
  services.pushGateway.permission = permission;
  return { backend, services, gateway: services.pushGateway };
}

type Device = ReturnType<typeof createDevice>;

function waitForScheduledIds({ gateway }: Device, expectedIds: string[]) {
  return waitFor(() => expect(gateway.scheduled.map(({ id }) => id)).toEqual(expectedIds));
}

async function renderScheduledApp() {
  const device = createDevice();
  await renderApp(device);
  await waitForScheduledIds(device, [CLOSE_ID, WEEKEND_ID]);
  return device;
}

describe('notification permission', () => {
  it('is not requested at launch', async () => {
    const device = createDevice('denied');

    await renderApp(device);
    await screen.findByText('Writing your first brief');

    expect(device.gateway.permissionRequestCount).toBe(0);
  });

  it('is not requested for a sample brief', async () => {
    const device = createDevice('denied');
    device.backend.respond('GET /briefs/brief-1', buildBrief({ user_id: null }));

    await renderApp({ ...device, isSignedIn: false, initialRoutes: READER_ROUTES });
    await screen.findByText('Data as of Fri, Jan 8, 2027');

    expect(device.gateway.permissionRequestCount).toBe(0);
  });

  it('is requested once per installation, when the user opens their own brief', async () => {
    const device = createDevice('denied');
    device.gateway.permissionAnswer = 'denied';

    for (let launchCount = 0; launchCount < 2; launchCount += 1) {
      const { unmount } = await renderApp({ ...device, initialRoutes: READER_ROUTES });
      await screen.findByText('Data as of Fri, Jan 8, 2027');
      unmount();
    }

    expect(device.gateway.permissionRequestCount).toBe(1);
  });

  it('saves the push token to the profile once granted', async () => {
    const device = createDevice('denied');

    await renderApp({ ...device, initialRoutes: READER_ROUTES });

    await waitFor(() =>
      expect(device.backend.getRequests('PATCH /profile').map(({ body }) => body)).toEqual([
        { push_token: 'local:fake-device' },
      ]),
    );
  });
});

describe('scheduled notifications', () => {
  it('name the brief type and no amount', async () => {
    const { gateway } = await renderScheduledApp();

    expect(gateway.scheduled[1]).toEqual({
      id: WEEKEND_ID,
      title: 'Weekend Read',
      body: 'Your brief is ready to read or play.',
      timestamp: Date.parse('2027-01-09T15:00:00Z'),
    });
  });

  it('omit a type that the user turned off', async () => {
    const device = createDevice();
    device.backend.respond('GET /profile', buildProfile({ notify_types: ['weekend'] }));

    await renderApp(device);

    await waitForScheduledIds(device, [WEEKEND_ID]);
  });

  it('omit a brief that the user has opened', async () => {
    const device = createDevice();

    await renderApp({ ...device, initialRoutes: READER_ROUTES });

    await waitForScheduledIds(device, [WEEKEND_ID]);
  });

  it('are cancelled when the session ends', async () => {
    const { backend, gateway } = await renderScheduledApp();

    act(() => backend.closeSockets(4401));
    await advanceTime(0);

    expect(gateway.scheduled).toEqual([]);
  });
});

describe('a live notification', () => {
  it('replaces the scheduled one', async () => {
    const device = await renderScheduledApp();

    act(() => device.backend.emit(CLOSE_READY_EVENT));

    await waitForScheduledIds(device, [WEEKEND_ID]);
    expect(device.gateway.displayed.map(({ id }) => id)).toEqual([CLOSE_ID]);
  });

  it('is displayed once for a repeated event', async () => {
    const { backend, gateway } = await renderScheduledApp();

    act(() => [CLOSE_READY_EVENT, CLOSE_READY_EVENT].forEach(backend.emit));
    await advanceTime(0);

    expect(gateway.displayed).toHaveLength(1);
  });

  it('is not displayed after the scheduled one was due', async () => {
    const { backend, gateway } = await renderScheduledApp();
    jest.setSystemTime(new Date('2027-01-08T21:33:00Z'));

    act(() => backend.emit(CLOSE_READY_EVENT));
    await advanceTime(0);

    expect(gateway.displayed).toEqual([]);
  });

  it('is not displayed at night', async () => {
    const device = createDevice();
    jest.setSystemTime(new Date('2027-01-08T23:00:00-05:00'));
    device.backend.respond('GET /briefs/schedule', {
      results: [buildSlot('us_close', '2027-01-08', '2027-01-08T23:02:00-05:00')],
    });
    await renderApp(device);
    await waitForScheduledIds(device, [CLOSE_ID]);

    act(() => device.backend.emit(CLOSE_READY_EVENT));
    await advanceTime(0);

    expect(device.gateway.displayed).toEqual([]);
  });
});

describe('a tap on a notification', () => {
  it('opens the brief of its slot from a cold start', async () => {
    const device = createDevice();
    device.backend.respond('GET /briefs', ({ query }) => ({
      results: query.type === 'us_close' && query.slot_date === '2027-01-08' ? [buildBrief()] : [],
      next_cursor: null,
    }));
    device.gateway.tapNotification(CLOSE_ID);

    await renderApp(device);

    expect(await screen.findByText('Data as of Fri, Jan 8, 2027')).toBeOnTheScreen();
  });

  it('shows progress until the brief is ready', async () => {
    const { backend, gateway } = await renderScheduledApp();
    act(() => gateway.tapNotification(CLOSE_ID));
    await screen.findByText('Writing this brief');
    backend.respond('GET /briefs', { results: [buildBrief()], next_cursor: null });

    act(() => backend.emit(CLOSE_READY_EVENT));

    expect(await screen.findByText('Data as of Fri, Jan 8, 2027')).toBeOnTheScreen();
  });

  it('says that an expired slot was skipped, and offers the list', async () => {
    const device = createDevice();
    device.gateway.tapNotification('us_pre:2027-01-08');
    const { user } = await renderApp(device);
    await screen.findByText('This brief was skipped');

    await user.press(screen.getByRole('button', { name: 'See all briefs' }));

    expect(await screen.findByRole('heading', { name: 'Briefs' })).toBeOnTheScreen();
  });

  it('stops showing progress when the slot expires', async () => {
    const { gateway } = await renderScheduledApp();
    act(() => gateway.tapNotification('us_mid:2027-01-08'));
    await screen.findByText('Writing this brief');
    jest.setSystemTime(new Date('2027-01-08T17:00:00-05:00'));

    await advanceTime(5_000);

    expect(await screen.findByText('This brief was skipped')).toBeOnTheScreen();
  });
});
