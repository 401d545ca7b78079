import type { ServerConnection, ServerSocket } from '~/services';

import type { ServerEvent } from './server-events';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface EventSocketOptions {
  server: ServerConnection;
  token: string | null;
  onEvent: (event: ServerEvent) => void;
  onUnauthorized: () => void;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps a socket to `/ws` open until the returned function is called. */
export function openEventSocket(options: EventSocketOptions): () => void {
  let socket: ServerSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function handleMessage(data: string) {
    failureCount = 0;
    if (!isStopped) {
      options.onEvent(JSON.parse(data));
    }
  }

  function handleClose(code: number) {
    if (isStopped) {
      return;
    }
    if (code === CLOSE_CODE_UNAUTHORIZED) {
      options.onUnauthorized();
      return;
    }
    reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  function connect() {
    socket = options.server.openSocket('/ws', {
      onOpen: () => socket.send(JSON.stringify({ token: options.token })),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
