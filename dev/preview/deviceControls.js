import { locations } from '../demo/soilProject.mjs';

const STORAGE_KEY = 'deviceControls';
const FIX_INTERVAL_MS = 2000;
const SETTINGS_VISIT_MS = 100;

/**
 * @typedef {object} DeviceControls
 * @property {boolean} isOnline
 * @property {{ lat: number, lng: number, accuracyM?: number } | null} position
 * @property {import('../../src/context/services').PermissionStatus} cameraPermission
 * @property {import('../../src/context/services').PermissionStatus} locationPermission
 * @property {string} labelInPhotos The barcode that new and saved photos contain.
 */

const DEFAULT_CONTROLS = {
  isOnline: true,
  position: { lat: locations.northPit.lat, lng: locations.northPit.lng },
  cameraPermission: 'granted',
  locationPermission: 'granted',
  labelInPhotos: '',
};

/**
 * Returns the controls of this browser tab, which survive a reload.
 * @returns {DeviceControls}
 */
export const readControls = () => ({
  ...DEFAULT_CONTROLS,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
});

const applyControls = (device, controls) => {
  const picture = { ...device.camera.picture, codes: [controls.labelInPhotos].filter(Boolean) };
  Object.assign(device.camera, { picture });
  Object.assign(device, { savedPicture: picture });
  device.position.set(controls.position);
  if (device.isOnline.get() !== controls.isOnline) device.isOnline.set(controls.isOnline);

  const { statuses } = device.permissions;
  const { cameraPermission: camera, locationPermission: location } = controls;
  if (statuses.camera !== camera || statuses.location !== location) {
    Object.assign(statuses, { camera, location });
    // On a phone, permissions change in the system settings, and the user then returns to the app.
    device.isForeground.set(false);
    setTimeout(() => device.isForeground.set(true), SETTINGS_VISIT_MS);
  }
};

/**
 * Keeps the device in the state of the controls.
 * @param {object} device
 * @returns {(changes: Partial<DeviceControls>) => void} Changes the controls.
 */
export const connectControls = (device) => {
  applyControls(device, readControls());
  setInterval(() => device.position.set(device.position.get()), FIX_INTERVAL_MS);

  return (changes) => {
    const controls = { ...readControls(), ...changes };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(controls));
    applyControls(device, controls);
  };
};
