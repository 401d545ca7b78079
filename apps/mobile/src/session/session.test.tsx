import {
  advanceTime,
  buildHolding,
  buildPortfolio,
  buildProfile,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

const CACHE_WRITE_INTERVAL_MS = 1_000;

async function renderAccountWithTesla() {
  const backend = createFakeBackend();
  backend.respond(
    'GET /portfolio',
    buildPortfolio({ holdings: [buildHolding({ symbol: 'TSLA' })] }),
  );
  const app = await renderApp({ backend });
  await screen.findByText('TSLA');
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  return app;
}

async function expireSession({ backend }: Awaited<ReturnType<typeof renderApp>>) {
  backend.respond('GET /portfolio', refuse(401, 'authentication_failed'));
  act(() => backend.emit({ type: 'quotes.updated' }));
  await screen.findByText('Sample portfolio');
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('the session', () => {
  it('sends its token as a bearer header', async () => {
    const { backend } = await renderApp();

    const [request] = backend.getRequests('GET /portfolio');

    expect(request?.headers.get('Authorization')).toBe('Bearer test-token');
  });

  it('clears the token on a 401', async () => {
    const app = await renderAccountWithTesla();

    await expireSession(app);

    expect(await app.services.tokenStore.getToken()).toBeNull();
  });

  it('removes the account from storage on a 401', async () => {
    const app = await renderAccountWithTesla();
    expect(await readStorage()).toContain('TSLA');

    await expireSession(app);
    await advanceTime(CACHE_WRITE_INTERVAL_MS);

    expect(await readStorage()).not.toMatch(/TSLA|investor@example\.com/);
  });

  it('does not store a profile whose save completes after it has ended', async () => {
    const app = await renderAccountWithTesla();
    let sendReply = (_reply: object) => {};
    app.backend.respond('PATCH /profile', () => new Promise((resolve) => (sendReply = resolve)));
    await app.user.press(screen.getByRole('radio', { name: 'KRW' }));
    await expireSession(app);

    sendReply(buildProfile());
    await advanceTime(CACHE_WRITE_INTERVAL_MS);

    expect(await readStorage()).not.toContain('investor@example.com');
  });

  it('ends when the socket reports a revoked token', async () => {
    const { backend } = await renderAccountWithTesla();

    act(() => backend.closeSockets(4401));

    expect(await screen.findByText('Sample portfolio')).toBeOnTheScreen();
  });

  it('never shows the next account a cache that outlived its token', async () => {
    (await renderAccountWithTesla()).unmount();
    const backend = createFakeBackend();
    backend.respond('GET /portfolio', neverRespond);
    const { user } = await renderApp({
      backend,
      isSignedIn: false,
      initialRoutes: [{ name: 'SignIn' }],
    });

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByText('TSLA')).not.toBeOnTheScreen();
  });
});
