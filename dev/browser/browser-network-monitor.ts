import type { NetworkMonitor } from '~/services';

export const browserNetworkMonitor: NetworkMonitor = {
  onChange(listener) {
    const controller = new AbortController();
    const reportConnectivity = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnectivity, { signal: controller.signal });
    window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
    reportConnectivity();
    return () => controller.abort();
  },
};
