import {
  advanceTime,
  buildPortfolio,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

const OFFLINE_MESSAGE = 'You’re offline. Showing saved values.';
const AS_OF_LABEL = /^Total value · As of Jan 8, 4:30\sPM$/;
const UPDATED_PORTFOLIO = buildPortfolio({ total_value: { usd: '2100.00', krw: '2940000' } });

async function renderLoadedHome() {
  const app = await renderApp();
  await screen.findByText('Total value');
  return app;
}

async function restartOffline(app: { unmount: () => void }) {
  await advanceTime(1_000);
  app.unmount();
  const backend = createFakeBackend();
  backend.setReachable(false);
  return renderApp({ backend });
}

describe('offline', () => {
  it('marks the cached values with their time and disables Add', async () => {
    const { services } = await renderLoadedHome();

    act(() => services.networkMonitor.setConnected(false));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(AS_OF_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add holding' })).toBeDisabled();
  });

  it('keeps the cache over two restarts whose requests all fail', async () => {
    const firstRestart = await restartOffline(await renderLoadedHome());

    await restartOffline(firstRestart);

    expect(await screen.findByText(AS_OF_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('AAPL')).toBeOnTheScreen();
  });

  it('recovers without user action when the server returns', async () => {
    const { backend } = await restartOffline(await renderLoadedHome());
    await screen.findByText(OFFLINE_MESSAGE);
    backend.respond('GET /portfolio', UPDATED_PORTFOLIO);

    backend.setReachable(true);
    await advanceTime(5_000);

    expect(screen.getByText('$2,100.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add holding' })).toBeEnabled();
  });
});

describe('a slow or failing server', () => {
  it('does not delay the cached Home', async () => {
    const app = await renderLoadedHome();
    await advanceTime(1_000);
    app.unmount();
    const backend = createFakeBackend();
    backend.respond('GET /.*', neverRespond);

    await renderApp({ backend });

    expect(screen.getByText('AAPL')).toBeOnTheScreen();
  });

  it('marks the cached values after 8 seconds', async () => {
    const { backend } = await renderLoadedHome();
    backend.respond('GET /portfolio', neverRespond);

    act(() => backend.emit({ type: 'quotes.updated' }));
    await advanceTime(8_100);

    expect(screen.getByText('The connection is slow. Showing saved values.')).toBeOnTheScreen();
    expect(screen.getByText(AS_OF_LABEL)).toBeOnTheScreen();
  });

  it('marks the cached values when a refetch returns 500', async () => {
    const { backend } = await renderLoadedHome();
    backend.respond('GET /portfolio', refuse(500, 'server_error'));

    act(() => backend.emit({ type: 'quotes.updated' }));

    expect(await screen.findByText(AS_OF_LABEL)).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  it('reconnects after a drop, and refetches what it missed', async () => {
    const { backend } = await renderLoadedHome();
    backend.respond('GET /portfolio', UPDATED_PORTFOLIO);

    act(() => backend.closeSockets());
    await advanceTime(1_000);

    expect(await screen.findByText('$2,100.00')).toBeOnTheScreen();
  });

  it('reconnects on return to the foreground', async () => {
    const { backend } = await renderLoadedHome();
    const openSocket = jest.spyOn(backend.server, 'openSocket');

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(0);

    expect(openSocket).toHaveBeenCalledTimes(1);
  });
});
