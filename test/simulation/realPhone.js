import { createApi } from '../../src/api';
import { createFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { uploadFile } from '../fakes/uploadFile';

/**
 * Returns the arguments of `launchPhone` for a phone that uses the real server. It reports no
 * connection, so it opens no WebSocket and syncs only when a test asks.
 * @param {string} url
 */
export const createPhoneParts = (url) => {
  const device = createFakeDevice();
  device.isOnline.set(false);
  device.services.buildSettings.defaultServerUrl = url;
  const { clock } = device.services;
  const server = {
    createApi: (options) => createApi({ ...options, uploadFile, clock }),
    createWebSocket: createFakeApi().createWebSocket,
  };
  return { device, server };
};
