import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '~/services';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The reachability probe requests a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not disable the app.
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
