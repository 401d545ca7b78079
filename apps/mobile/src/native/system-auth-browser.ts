import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import type { AuthBrowser } from '~/services';

export function createSystemAuthBrowser(redirectUri: string): AuthBrowser {
  return {
    async authorize(getAuthorizationUrl) {
      const state = randomUUID();
      const request = new AuthRequest({ clientId: 'portfolio-brief', redirectUri, state });
      const { codeChallenge } = await request.getAuthRequestConfigAsync();
      const { codeVerifier } = request;
      if (!codeChallenge || !codeVerifier) {
        throw new Error('AuthRequest generated no PKCE challenge');
      }

      const url = await getAuthorizationUrl({ codeChallenge, state, redirectUri });
      // An ephemeral session shares no cookies with Safari, so iOS shows no consent dialog.
      const result = await request.promptAsync(
        { authorizationEndpoint: url },
        { url, preferEphemeralSession: true },
      );

      if (result.type !== 'success' && result.type !== 'error') return null;
      const { code } = result.params;
      if (result.type === 'error' || !code) {
        throw new Error(`Authorization failed: ${result.error?.code ?? 'missing code'}`);
      }
      return { code, codeVerifier };
    },
  };
}
