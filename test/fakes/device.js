import { createFakeCamera } from './camera';
import FakeDatePicker from './datePicker';
import { createFakeFiles } from './files';
import { createFakeImages } from './images';
import { createFakeKeychain } from './keychain';
import { createFakeLocation } from './location';
import { createObservable } from './observable';
import { createFakePermissions } from './permissions';
import { createFakeStorage } from './storage';

/**
 * Creates a device. `device.services` has every service but `createApi` and `createWebSocket`; the
 * other properties drive and observe them. Reuse a device to simulate a restart of the app.
 * @param {object} [options]
 * @param {(name: string) => import('../../src/context/services').KeyValueStorage} [options.createStorage]
 * @param {(picture: import('./images').Picture) => Promise<string>} [options.encodePicture]
 */
export const createFakeDevice = ({ createStorage = createFakeStorage, encodePicture } = {}) => {
  const device = {
    storage: createStorage('storage'),
    keychainStorage: createStorage('keychain'),
    fileStorage: createStorage('files'),
    temporaryFiles: new Map(),
    permissions: createFakePermissions(),
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    position: createObservable(null),
    savedPicture: null,
    clockOffsetMs: 0,
    languageTag: 'en-CA',
    isKeptAwake: false,
    vibrationCount: 0,
    printedDocuments: [],
  };
  const clock = { now: () => Date.now() + device.clockOffsetMs };
  const { savePicture, ...images } = createFakeImages({
    temporaryFiles: device.temporaryFiles,
    getSavedPicture: () => device.savedPicture,
    encodePicture,
  });
  const { camera, CameraView } = createFakeCamera(savePicture);

  const services = {
    buildSettings: { defaultServerUrl: 'https://lodeline.test', allowsHttp: false },
    deviceInfo: { appVersion: '1.0.0', deviceName: 'Test phone' },
    storage: device.storage,
    keychain: createFakeKeychain(device.keychainStorage),
    files: createFakeFiles(device.fileStorage, device.temporaryFiles),
    images,
    CameraView,
    DatePicker: FakeDatePicker,
    location: createFakeLocation(device.position, clock),
    permissions: device.permissions,
    connectivity: {
      watchConnection: (serverUrl, listener) => {
        listener(device.isOnline.get());
        return device.isOnline.subscribe(listener);
      },
    },
    appState: { watchForeground: device.isForeground.subscribe },
    keepAwake: {
      activate: () => {
        device.isKeptAwake = true;
      },
      deactivate: () => {
        device.isKeptAwake = false;
      },
    },
    haptics: {
      vibrate: () => {
        device.vibrationCount += 1;
      },
    },
    printer: {
      printHtml: async (html) => {
        device.printedDocuments.push(html);
      },
    },
    locale: { getLanguageTag: () => device.languageTag },
    clock,
  };

  return Object.assign(device, { services, camera, savePicture });
};
