import { createContext, useContext, type ComponentType } from 'react';

import type { AudioCache } from './audio-cache';
import type { AudioPlayer } from './audio-player';
import type { AuthBrowser } from './auth-browser';
import type { FileExchange } from './file-exchange';
import type { Haptics } from './haptics';
import type { LinkOpener } from './link-opener';
import type { NetworkMonitor } from './network-monitor';
import type { PortalViewProps } from './portal-view';
import type { PushGateway } from './push-gateway';
import type { ServerConnection } from './server-connection';
import type { TokenStore } from './token-store';

/** Everything that the app needs from the device. An entry point passes it to `createApp`. */
export interface Services {
  audioCache: AudioCache;
  audioPlayer: AudioPlayer;
  authBrowser: AuthBrowser;
  files: FileExchange;
  haptics: Haptics;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  PortalView: ComponentType<PortalViewProps>;
  pushGateway: PushGateway;
  server: ServerConnection;
  tokenStore: TokenStore;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesProvider');
  }
  return services;
}
