import { ApiError, completeSignIn, NetworkError, startSignIn } from '@portfolio-brief/api-client';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '~/api';
import { useLanguage, usePreferences } from '~/preferences';
import { getDeviceTimeZone } from '~/profile';
import { useServices } from '~/services';
import { startSession } from '~/session';
import { showToast } from '~/ui';

function hasSpecificMessage(error: Error): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status === 429);
}

export function useSignIn(): { signIn: () => void; isSigningIn: boolean } {
  const { t } = useTranslation('auth');
  const { authBrowser, tokenStore } = useServices();
  const getErrorMessage = useErrorMessage();
  const language = useLanguage();
  const visitorCurrency = usePreferences((preferences) => preferences.visitorCurrency);

  async function runSignInFlow(): Promise<void> {
    const grant = await authBrowser.authorize(async ({ codeChallenge, state, redirectUri }) => {
      const request = { code_challenge: codeChallenge, state, redirect_uri: redirectUri, language };
      return (await startSignIn(request)).authorization_url;
    });
    if (grant === null) {
      return;
    }
    const { token } = await completeSignIn({
      code: grant.code,
      code_verifier: grant.codeVerifier,
      time_zone: getDeviceTimeZone(),
      language,
      display_currency: visitorCurrency,
    });
    await startSession(tokenStore, token);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: runSignInFlow,
    onError: (error) =>
      showToast(hasSpecificMessage(error) ? getErrorMessage(error) : t('failure')),
  });
  return { signIn: () => mutate(), isSigningIn: isPending };
}
