import { createApi } from '../../src/api';
import { MAX_BATCH_SIZE } from '../../src/domain';
import { createFakeDevice } from '../fakes/device';
import { launchPhone, stopPhones } from '../jest/data/testPhone';
import { signIn, chooseLocation } from '../../src/redux';

/**
 * Builds the storage rows of a signed-in phone with one pending transaction for each of `unitIds`.
 * It runs the app's store in Node, which is much faster than entering them on the screens.
 * @param {{ serverUrl: string, credentials: { username: string, password: string },
 *   projectId: string, location: { id: string, lat: number, lng: number }, txType: { id: string },
 *   inputs: Record<string, string>, unitIds: string[] }} parameters
 * @returns {Promise<Record<'storage' | 'keychainStorage', Record<string, string>>>}
 */
export const buildQueuedStorage = async ({
  serverUrl,
  credentials,
  projectId,
  location,
  txType,
  inputs,
  unitIds,
}) => {
  const device = createFakeDevice();
  const { buildSettings, clock } = device.services;
  buildSettings.defaultServerUrl = serverUrl;
  device.isOnline.set(false);
  const phone = await launchPhone({
    device,
    server: { createApi: (options) => createApi({ ...options, clock }) },
  });
  await phone.dispatch(signIn(credentials));
  await phone.dispatch(chooseLocation({ projectId, locationId: location.id }));

  const fix = { lat: location.lat, lng: location.lng, accuracyM: 6, isMocked: false };
  for (let index = 0; index < unitIds.length; index += MAX_BATCH_SIZE) {
    const rows = unitIds.slice(index, index + MAX_BATCH_SIZE).map((unitId) => ({ unitId }));
    await phone.saveForm(phone.createForm(txType, { mode: 'batch', inputs, fix, rows }));
  }
  await stopPhones();

  return {
    storage: Object.fromEntries(device.storage.rows),
    keychainStorage: Object.fromEntries(device.keychainStorage.rows),
  };
};
