import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '~/services';
import { endSession, useSession } from '~/session';

import { useConnectivityStore } from './connectivity-store';
import { refreshQueriesForEvent } from './event-invalidation';
import { openEventSocket } from './event-socket';
import { dispatchServerEvent } from './server-events';

/** Holds the session's socket open, and refetches what its events name. */
export function useLiveEvents(): void {
  const { server, tokenStore } = useServices();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const isDeviceConnected = useConnectivityStore((state) => state.isDeviceConnected);

  useEffect(() => {
    if (!isDeviceConnected) {
      return undefined;
    }
    const openSocket = () =>
      openEventSocket({
        server,
        token,
        onEvent: (event) => {
          void refreshQueriesForEvent(queryClient, event.type);
          dispatchServerEvent(event);
        },
        onUnauthorized: () => void endSession(tokenStore),
      });

    let closeSocket = openSocket();
    // The system may have dropped a suspended app's connection without a close event.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        closeSocket();
        closeSocket = openSocket();
      }
    });
    return () => {
      unsubscribeFromFocus();
      closeSocket();
    };
  }, [server, token, tokenStore, isDeviceConnected, queryClient]);
}
