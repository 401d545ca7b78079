import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '~/services';

import { useConnectivityStore } from './connectivity-store';

const RETRY_INTERVAL_MS = 5_000;

/** Refetches on reconnection, on return to the foreground, and while the server does not answer. */
export function useConnectionRecovery(): void {
  const { networkMonitor } = useServices();
  const queryClient = useQueryClient();
  const isServerFailing = useConnectivityStore(
    (state) => state.isDeviceConnected && state.reachability !== 'reachable',
  );

  useEffect(
    () =>
      networkMonitor.onChange((isDeviceConnected) => {
        const wasConnected = useConnectivityStore.getState().isDeviceConnected;
        useConnectivityStore.setState({ isDeviceConnected });
        if (isDeviceConnected && !wasConnected) {
          void queryClient.invalidateQueries();
        }
      }),
    [networkMonitor, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isServerFailing) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (focusManager.isFocused()) {
        void queryClient.invalidateQueries({}, { cancelRefetch: false });
      }
    }, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServerFailing, queryClient]);
}
