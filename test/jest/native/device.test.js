import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Vibration } from 'react-native';

import { appState, deviceInfo, haptics, keepAwake, locale } from '../../../src/native/device';

let mockConfig;

jest.mock('react-native-config', () => mockConfig ?? {});
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getBrand: () => 'Apple',
  getModel: () => 'iPhone 15',
  getVersion: () => '1.0.0',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-US' }],
}));

const loadBuildSettings = ({ config = {}, isDebug = true }) => {
  mockConfig = config;
  jest.replaceProperty(global, '__DEV__', isDebug);
  jest.resetModules();
  return jest.requireActual('../../../src/native/device').buildSettings;
};

test('names the device by its model', () => {
  expect(deviceInfo).toEqual({ appVersion: '1.0.0', deviceName: 'Apple iPhone 15' });
});

test('returns the most preferred language', () => {
  expect(locale.getLanguageTag()).toBe('fr-CA');
});

test('ignores the inactive state when it reports the foreground', () => {
  const listener = jest.fn();
  appState.watchForeground(listener);
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((status) => emitStatus(status));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('keeps the screen awake until deactivated', () => {
  keepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('vibrates briefly', () => {
  haptics.vibrate();

  expect(Vibration.vibrate).toHaveBeenCalledWith(60);
});

test('takes the default server address from .env', () => {
  const config = { SERVER_URL: 'https://lodeline.test' };

  expect(loadBuildSettings({ config }).defaultServerUrl).toBe('https://lodeline.test');
});

test('has an empty default server address without .env', () => {
  expect(loadBuildSettings({}).defaultServerUrl).toBe('');
});

test.each([true, false])('allows HTTP only in a debug build (isDebug: %s)', (isDebug) => {
  expect(loadBuildSettings({ isDebug }).allowsHttp).toBe(isDebug);
});
