import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createSystemAuthBrowser } from './system-auth-browser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'state-1',
  getRandomValues: (bytes: Uint8Array) => bytes.fill(0),
  digestStringAsync: async () => 'challenge',
}));

const authBrowser = createSystemAuthBrowser('portfoliobrief://auth');
const getAuthorizationUrl = jest.fn(async () => 'https://api.example.com/auth/email');

function redirectTo(url: string) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
}

describe('createSystemAuthBrowser', () => {
  it('requests the authorization URL with the challenge, state and redirect URI', async () => {
    redirectTo('portfoliobrief://auth?code=code-1&state=state-1');

    await authBrowser.authorize(getAuthorizationUrl);

    expect(getAuthorizationUrl).toHaveBeenCalledWith({
      codeChallenge: 'challenge',
      state: 'state-1',
      redirectUri: 'portfoliobrief://auth',
    });
  });

  it('returns the code with its verifier', async () => {
    redirectTo('portfoliobrief://auth?code=code-1&state=state-1');

    expect(await authBrowser.authorize(getAuthorizationUrl)).toEqual({
      code: 'code-1',
      codeVerifier: 'A'.repeat(128),
    });
  });

  it('rejects a redirect with a different state', async () => {
    redirectTo('portfoliobrief://auth?code=code-1&state=state-2');

    await expect(authBrowser.authorize(getAuthorizationUrl)).rejects.toThrow('state_mismatch');
  });

  it('returns null when the user closes the browser', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    expect(await authBrowser.authorize(getAuthorizationUrl)).toBeNull();
  });
});
