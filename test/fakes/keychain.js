/**
 * Creates a keychain that keeps its secrets in `storage`.
 * @param {import('../../src/context/services').KeyValueStorage} storage
 * @returns {import('../../src/context/services').Keychain}
 */
export const createFakeKeychain = (storage) => ({
  getSecret: (service) => storage.getItem(service),
  setSecret: (service, secret) => storage.setMany({ [service]: secret }),
  deleteSecret: (service) => storage.removeMany([service]),
});
