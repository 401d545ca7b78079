export interface ServerSocket {
  send(data: string): void;
  close(): void;
}

export interface ServerSocketHandlers {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also called after a failed connection attempt. */
  onClose: (code: number) => void;
}

/** The transport to the app's own server. */
export interface ServerConnection {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Opens a WebSocket to `path` on the server, such as `/ws`. */
  openSocket(path: string, handlers: ServerSocketHandlers): ServerSocket;
}
