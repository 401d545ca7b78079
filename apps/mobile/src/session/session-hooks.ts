import { useCallback, useEffect } from 'react';

import { useServices } from '~/services';

import { addSessionCleanUp, endSession, useSession, type SessionCleanUp } from './session-store';

export function useIsSignedIn(): boolean {
  return useSession((session) => session.token !== null);
}

export function useEndSession(): () => Promise<void> {
  const { tokenStore } = useServices();
  return useCallback(() => endSession(tokenStore), [tokenStore]);
}

/** Runs `cleanUp` on sign-out, on a 401 and on account deletion, while the caller is mounted. */
export function useOnSessionEnd(cleanUp: SessionCleanUp): void {
  useEffect(() => addSessionCleanUp(cleanUp), [cleanUp]);
}
