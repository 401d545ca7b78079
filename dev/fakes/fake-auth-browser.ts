import type { AuthBrowser, AuthorizationGrant, AuthorizationRequest } from '~/services';

export class FakeAuthBrowser implements AuthBrowser {
  outcome: 'granted' | 'closed' | 'failed' = 'granted';

  async authorize(
    getAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>,
  ): Promise<AuthorizationGrant | null> {
    await getAuthorizationUrl({
      codeChallenge: 'fake-challenge',
      state: 'fake-state',
      redirectUri: 'portfoliobrief://auth',
    });
    if (this.outcome === 'failed') throw new Error('Authorization failed: state_mismatch');
    return this.outcome === 'granted' ? { code: 'fake-code', codeVerifier: 'fake-verifier' } : null;
  }
}
