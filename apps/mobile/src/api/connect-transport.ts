import { configureTransport } from '@portfolio-brief/api-client';

import type { Services } from '~/services';
import { endSession, getSessionToken } from '~/session';

import { reportReachability, useConnectivityStore } from './connectivity-store';

/** Routes the generated client through `server`, with the session's token. */
export function connectTransport({ server, tokenStore }: Services): void {
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  configureTransport({
    apiUrl: server.apiUrl,
    fetch: (url, init) => server.fetch(url, init),
    getToken: getSessionToken,
    onReachability: reportReachability,
    onUnauthorized: () => void endSession(tokenStore),
  });
}
