import NetInfo from '@react-native-community/netinfo';

import { createNetInfoNetworkMonitor } from './netinfo-network-monitor';

let mockIsConnected: boolean | null = null;

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: object) => void) =>
    listener({ isConnected: mockIsConnected }),
}));

describe('createNetInfoNetworkMonitor', () => {
  it('disables the reachability probe', () => {
    createNetInfoNetworkMonitor();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    mockIsConnected = isConnected;
    const listener = jest.fn();

    createNetInfoNetworkMonitor().onChange(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
