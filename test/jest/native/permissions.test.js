import { Platform } from 'react-native';
import { check, requestMultiple } from 'react-native-permissions';

import { permissions } from '../../../src/native/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'location', FINE_LOCATION],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
])('on %s, checks %s as %s', async (platform, name, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);
  check.mockImplementation(async (permission) =>
    permission === expectedPermission ? 'granted' : 'unavailable',
  );

  await expect(permissions.checkPermission(name)).resolves.toBe('granted');
});

test('requests precise and approximate location together on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.requestPermission('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([FINE_LOCATION, COARSE_LOCATION]);
});

test('treats approximate location alone as denied on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({ [FINE_LOCATION]: 'denied', [COARSE_LOCATION]: 'granted' });

  await expect(permissions.requestPermission('location')).resolves.toBe('denied');
});
