import { buildPortfolio, createFakeBackend, refuse, renderApp } from '@portfolio-brief/dev/testing';
import { screen } from '@testing-library/react-native';

function renderSignIn(backend = createFakeBackend()) {
  return renderApp({ backend, isSignedIn: false, initialRoutes: [{ name: 'SignIn' }] });
}

const getSignInButton = () => screen.getByRole('button', { name: 'Sign in' });

describe('Sign-in', () => {
  it('opens Home and stores the token', async () => {
    const { services, user } = await renderSignIn();

    await user.press(getSignInButton());

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await services.tokenStore.getToken()).toBe('new-token');
  });

  it('sends the time zone, language and currency of the device', async () => {
    const { backend, user } = await renderSignIn();

    await user.press(getSignInButton());

    await screen.findByRole('tab', { name: 'Home' });
    expect(backend.getRequests('POST /auth/callback')[0]?.body).toMatchObject({
      time_zone: 'America/New_York',
      language: 'en',
      display_currency: 'USD',
    });
  });

  it('opens Add Holding for an account without holdings', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /portfolio', buildPortfolio({ holdings: [] }));
    const { user } = await renderSignIn(backend);

    await user.press(getSignInButton());

    expect(await screen.findByRole('heading', { name: 'Add holding' })).toBeOnTheScreen();
  });

  it('shows a toast and stays when the server refuses the code', async () => {
    const { backend, user } = await renderSignIn();
    backend.respond('POST /auth/callback', refuse(400, 'invalid'));

    await user.press(getSignInButton());

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'We couldn’t sign you in. Please try again.',
    );
    expect(getSignInButton()).toBeEnabled();
  });

  it('names the connection when the server is unreachable', async () => {
    const { backend, user } = await renderSignIn();
    backend.setReachable(false);

    await user.press(getSignInButton());

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  });

  it('shows no error when the user closes the browser', async () => {
    const { backend, services, user } = await renderSignIn();
    services.authBrowser.outcome = 'closed';

    await user.press(getSignInButton());

    expect(backend.getRequests('POST /auth/start')).toHaveLength(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getSignInButton()).toBeEnabled();
  });
});
