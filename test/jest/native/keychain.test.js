import { NativeModules } from 'react-native';

// The library's JavaScript runs; it reads its native module when it is imported.
const nativeKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = nativeKeychain;
const { keychain } = require('../../../src/native/keychain');

test('returns the secret of a service', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockImplementation(async ({ service }) => ({
    username: 'lodeline',
    password: `secret of ${service}`,
  }));

  await expect(keychain.getSecret('tokens')).resolves.toBe('secret of tokens');
});

test('returns null for an absent secret', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.getSecret('tokens')).resolves.toBeNull();
});

test('rejects an unreadable secret instead of reporting it absent', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(new Error('Device is locked'));

  await expect(keychain.getSecret('tokens')).rejects.toThrow('Device is locked');
});

test('stores a secret for this device only, without user authentication', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'tokens' });

  await keychain.setSecret('tokens', 'secret');

  expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      service: 'tokens',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'lodeline',
    'secret',
  );
});

test('rejects a write that the library reports as false', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.setSecret('tokens', 'secret')).rejects.toThrow('did not store');
});

test('deletes the secret of one service', async () => {
  await keychain.deleteSecret('tokens');

  expect(nativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'tokens' });
});
