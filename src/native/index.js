import { createApi } from '../api';
import { readBarcodes } from './barcodes';
import CameraView from './CameraView';
import { connectivity } from './connectivity';
import DatePicker from './DatePicker';
import { appState, buildSettings, deviceInfo, haptics, keepAwake, locale } from './device';
import { files } from './files';
import { getImageSize, pickImage, resizeImage } from './images';
import { keychain } from './keychain';
import { location } from './location';
import { permissions } from './permissions';
import { printer } from './printer';
import { storage } from './storage';
import { uploadFile } from './uploadFile';

const clock = {
  now: Date.now,
};

/** @type {import('../context/services').Services} */
export const services = {
  createApi(options) {
    return createApi({ ...options, uploadFile, clock });
  },
  createWebSocket(url, protocols) {
    return new WebSocket(url, protocols);
  },
  buildSettings,
  deviceInfo,
  storage,
  keychain,
  files,
  images: { pickImage, getImageSize, resizeImage, readBarcodes },
  CameraView,
  DatePicker,
  location,
  permissions,
  connectivity,
  appState,
  keepAwake,
  haptics,
  printer,
  locale,
  clock,
};
