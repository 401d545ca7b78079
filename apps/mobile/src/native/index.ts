import type { Services } from '~/services';

import { ExpoAudioPlayer } from './expo-audio-player';
import { fileAudioCache } from './file-audio-cache';
import { createHttpServerConnection } from './http-server-connection';
import { createNetInfoNetworkMonitor } from './netinfo-network-monitor';
import { NotifeePushGateway } from './notifee-push-gateway';
import { secureTokenStore } from './secure-token-store';
import { createSystemAuthBrowser } from './system-auth-browser';
import { systemFileExchange } from './system-file-exchange';
import { systemHaptics } from './system-haptics';
import { systemLinkOpener } from './system-link-opener';
import { WebPortalView } from './web-portal-view';

export function createNativeServices(): Services {
  return {
    audioCache: fileAudioCache,
    audioPlayer: new ExpoAudioPlayer(),
    authBrowser: createSystemAuthBrowser('portfoliobrief://auth'),
    files: systemFileExchange,
    haptics: systemHaptics,
    linkOpener: systemLinkOpener,
    networkMonitor: createNetInfoNetworkMonitor(),
    PortalView: WebPortalView,
    pushGateway: new NotifeePushGateway(),
    server: createHttpServerConnection(process.env.EXPO_PUBLIC_API_URL),
    tokenStore: secureTokenStore,
  };
}
