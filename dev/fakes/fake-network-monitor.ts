import type { NetworkMonitor, Unsubscribe } from '~/services';

import { ListenerSet } from './listener-set';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  onChange(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.listeners.add(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.emit(isConnected);
  }
}
