import type { Reachability } from '@portfolio-brief/api-client';
import { create } from 'zustand';

export type Connectivity = 'online' | 'slow' | 'offline';

interface ConnectivityState {
  isDeviceConnected: boolean;
  /** The outcome of the latest request. */
  reachability: Reachability;
}

export const useConnectivityStore = create<ConnectivityState>()(() => ({
  isDeviceConnected: true,
  reachability: 'reachable',
}));

export function reportReachability(reachability: Reachability): void {
  useConnectivityStore.setState({ reachability });
}

function selectConnectivity({ isDeviceConnected, reachability }: ConnectivityState): Connectivity {
  if (!isDeviceConnected || reachability === 'unreachable') {
    return 'offline';
  }
  return reachability === 'timeout' ? 'slow' : 'online';
}

export function useConnectivity(): Connectivity {
  return useConnectivityStore(selectConnectivity);
}

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => selectConnectivity(state) === 'offline');
}
