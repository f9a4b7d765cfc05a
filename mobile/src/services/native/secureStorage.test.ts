import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
  it("keeps a value out of another phone's restored backup", async () => {
    await secureStorage.setItem('deviceId', 'device-1');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('deviceId', 'device-1', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('does not report a Keychain error as a missing value', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('deviceId')).rejects.toThrow('not allowed');
  });
});
