import { useSignOut as useRevokeToken } from '@portfolio-brief/api-client';

import { useEndSession } from '~/session';

/** The device is cleared even when the request fails. The server then expires the idle token. */
export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const endSession = useEndSession();
  const { mutate, isPending } = useRevokeToken({ mutation: { onSettled: endSession } });
  return { signOut: () => mutate(), isSigningOut: isPending };
}
