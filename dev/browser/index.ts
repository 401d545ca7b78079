import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createHttpServerConnection } from '~/native/http-server-connection';
import { createSystemAuthBrowser } from '~/native/system-auth-browser';
import type { Services } from '~/services';

import { FakeHaptics } from '../fakes/fake-haptics';
import { FakePushGateway } from '../fakes/fake-push-gateway';
import { browserAudioCache } from './browser-audio-cache';
import { BrowserAudioPlayer } from './browser-audio-player';
import { browserFileExchange } from './browser-file-exchange';
import { browserNetworkMonitor } from './browser-network-monitor';
import { BrowserPortalView } from './browser-portal-view';
import { browserTokenStore } from './browser-token-store';

/** Services for the browser preview. */
export function createBrowserServices(): Services {
  // In the sign-in popup, this passes the redirect URL to the window that opened it.
  maybeCompleteAuthSession();

  return {
    audioCache: browserAudioCache,
    audioPlayer: new BrowserAudioPlayer(),
    authBrowser: createSystemAuthBrowser(`${location.origin}/auth`),
    files: browserFileExchange,
    haptics: new FakeHaptics(),
    linkOpener: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
    networkMonitor: browserNetworkMonitor,
    PortalView: BrowserPortalView,
    pushGateway: new FakePushGateway(),
    server: createHttpServerConnection(process.env.EXPO_PUBLIC_API_URL),
    tokenStore: browserTokenStore,
  };
}
