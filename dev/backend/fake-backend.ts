import type { ServerEvent } from '~/api';
import type { ServerConnection, ServerSocketHandlers } from '~/services';

import { DEFAULT_ROUTES } from './default-routes';
import { createResponse, matchRoute, refuse, type FakeRequest, type RouteReply } from './routing';

const API_URL = 'https://api.example.com';
const CLOSE_CODE_ABNORMAL = 1006;

export type FakeBackend = ReturnType<typeof createFakeBackend>;

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** An in-memory API for Jest. A route is written as `'GET /holdings/:id/note'`. */
export function createFakeBackend() {
  const routes = Object.entries<RouteReply>(DEFAULT_ROUTES);
  const requests: FakeRequest[] = [];
  const sockets = new Set<ServerSocketHandlers>();
  let isReachable = true;

  async function getReply(request: FakeRequest): Promise<unknown> {
    for (const [route, reply] of routes) {
      const params = matchRoute(route, request);
      if (params !== null) {
        return typeof reply === 'function' ? reply({ ...request, params }) : reply;
      }
    }
    return refuse(404, 'not_found');
  }

  function closeSockets(code = CLOSE_CODE_ABNORMAL): void {
    const closedSockets = [...sockets];
    sockets.clear();
    closedSockets.forEach((socket) => socket.onClose(code));
  }

  const server: ServerConnection = {
    apiUrl: API_URL,
    async fetch(url, init) {
      if (!isReachable) {
        throw new TypeError('Network request failed');
      }
      const { pathname, searchParams } = new URL(url);
      const request: FakeRequest = {
        method: init.method ?? 'GET',
        path: pathname,
        params: {},
        query: Object.fromEntries(searchParams),
        headers: new Headers(init.headers),
        body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
      };
      requests.push(request);
      return createResponse(await Promise.race([getReply(request), waitForAbort(init.signal)]));
    },
    openSocket(_path, handlers) {
      void Promise.resolve().then(() =>
        isReachable ? handlers.onOpen() : handlers.onClose(CLOSE_CODE_ABNORMAL),
      );
      return {
        send() {
          sockets.add(handlers);
          handlers.onMessage(JSON.stringify({ type: 'connected' }));
        },
        close: () => sockets.delete(handlers),
      };
    },
  };

  return {
    server,
    closeSockets,
    /** Sets a route's reply, ahead of every earlier one. */
    respond(route: string, reply: RouteReply): void {
      routes.unshift([route, reply]);
    },
    getRequests: (route: string) => requests.filter((request) => matchRoute(route, request)),
    emit(event: ServerEvent): void {
      sockets.forEach((socket) => socket.onMessage(JSON.stringify(event)));
    },
    setReachable(value: boolean): void {
      isReachable = value;
      if (!isReachable) {
        closeSockets();
      }
    },
  };
}
