import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Reports the device's current connectivity, then every change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
