import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// The library requires a username; `service` alone identifies a secret.
const USERNAME = 'lodeline';

/** @type {import('../context/services').Keychain} */
export const keychain = {
  async getSecret(service) {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setSecret(service, secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret of service "${service}".`);
  },

  async deleteSecret(service) {
    await resetGenericPassword({ service });
  },
};
