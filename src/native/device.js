import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Vibration } from 'react-native';
import Config from 'react-native-config';
import { getBrand, getModel, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

// iOS ignores the duration.
const VIBRATION_MS = 60;

/** @type {import('../context/services').Services['buildSettings']} */
export const buildSettings = {
  defaultServerUrl: Config.SERVER_URL ?? '',
  // eslint-disable-next-line no-undef -- Metro defines __DEV__.
  allowsHttp: __DEV__,
};

/**
 * `deviceName` is the model, since the name that an owner gave a phone is personal data.
 * @type {import('../context/services').Services['deviceInfo']}
 */
export const deviceInfo = { appVersion: getVersion(), deviceName: `${getBrand()} ${getModel()}` };

/** @type {import('../context/services').Services['appState']} */
export const appState = {
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS is `inactive` behind a permission dialog or Control Center, with the app still shown.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};

/** @type {import('../context/services').Services['keepAwake']} */
export const keepAwake = { activate: activateKeepAwake, deactivate: deactivateKeepAwake };

/** @type {import('../context/services').Services['haptics']} */
export const haptics = {
  vibrate() {
    Vibration.vibrate(VIBRATION_MS);
  },
};

/** @type {import('../context/services').Services['locale']} */
export const locale = {
  getLanguageTag() {
    return getLocales()[0].languageTag;
  },
};
