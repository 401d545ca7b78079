import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secure-token-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('secureTokenStore', () => {
  it('stores the token for this device only, readable while it is locked', async () => {
    await secureTokenStore.setToken('token-1');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token-1', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('deletes the token', async () => {
    await secureTokenStore.clearToken();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session-token', expect.anything());
  });
});
