import type { ServerConnection, Services } from '~/services';

import { FakeAudioCache } from './fake-audio-cache';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeAuthBrowser } from './fake-auth-browser';
import { FakeFileExchange } from './fake-file-exchange';
import { FakeHaptics } from './fake-haptics';
import { FakeLinkOpener } from './fake-link-opener';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakePortalView } from './fake-portal-view';
import { FakePushGateway } from './fake-push-gateway';
import { FakeTokenStore } from './fake-token-store';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services for Jest. */
export function createFakeServices(server: ServerConnection) {
  return {
    audioCache: new FakeAudioCache(),
    audioPlayer: new FakeAudioPlayer(),
    authBrowser: new FakeAuthBrowser(),
    files: new FakeFileExchange(),
    haptics: new FakeHaptics(),
    linkOpener: new FakeLinkOpener(),
    networkMonitor: new FakeNetworkMonitor(),
    PortalView: FakePortalView,
    pushGateway: new FakePushGateway(),
    server,
    tokenStore: new FakeTokenStore(),
  } satisfies Services;
}
