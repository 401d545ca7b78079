import type { ServerConnection } from '~/services';

export function createHttpServerConnection(configuredUrl: string | undefined): ServerConnection {
  if (!configuredUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set to the base URL of the server');
  }
  const apiUrl = configuredUrl.replace(/\/+$/, '');

  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    openSocket(path, handlers) {
      const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code);
      return socket;
    },
  };
}
