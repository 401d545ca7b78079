import { createHttpServerConnection } from './http-server-connection';

const HANDLERS = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

describe('createHttpServerConnection', () => {
  it('names the missing setting', () => {
    expect(() => createHttpServerConnection(undefined)).toThrow('EXPO_PUBLIC_API_URL');
  });

  it.each([
    ['https://api.example.com/', 'wss://api.example.com/ws'],
    ['http://api.example.com:8000', 'ws://api.example.com:8000/ws'],
  ])('opens the socket of %s at %s', (apiUrl, expectedUrl) => {
    const createSocket = jest.fn();
    Object.assign(globalThis, { WebSocket: createSocket });

    createHttpServerConnection(apiUrl).openSocket('/ws', HANDLERS);

    expect(createSocket).toHaveBeenCalledWith(expectedUrl);
  });
});
