import { Platform } from 'react-native';
import { PERMISSIONS, check, openSettings, requestMultiple } from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

// The first permission of a list decides the status. Android 12 ignores a request for precise
// location that omits approximate location, and approximate location alone yields no GPS fix.
const PERMISSIONS_BY_PLATFORM = {
  android: {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
  ios: { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] },
};

const getSystemPermissions = (name) => PERMISSIONS_BY_PLATFORM[Platform.OS][name];

/**
 * On Android only `requestPermission` can report `blocked`; `checkPermission` reports `denied`.
 * @type {import('../context/services').Permissions}
 */
export const permissions = {
  checkPermission(name) {
    return check(getSystemPermissions(name)[0]);
  },

  async requestPermission(name) {
    const systemPermissions = getSystemPermissions(name);
    const statuses = await requestMultiple(systemPermissions);
    return statuses[systemPermissions[0]];
  },

  openSettings() {
    return openSettings('application');
  },
};
