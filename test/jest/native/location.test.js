import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs; it reads its native module when it is imported.
const nativeGeolocation = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeGeolocation;
const { location } = require('../../../src/native/location');

const watches = [];

const startWatch = () => {
  const onFix = jest.fn();
  const onError = jest.fn();
  const watch = { onFix, onError, stop: location.watchPosition(onFix, onError) };
  watches.push(watch);
  return watch;
};

const emitPosition = (accuracy = 8) =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 45.5, longitude: -73.6, accuracy },
    timestamp: 1_800_000_000_000.4,
    mocked: true,
  });

afterEach(() => {
  watches.splice(0).forEach((watch) => watch.stop());
  nativeGeolocation.stopObserving.mockClear();
});

test('never prompts for permission or runs in the background', () => {
  expect(nativeGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('requests precise fixes from a stationary phone', () => {
  startWatch();

  expect(nativeGeolocation.startObserving).toHaveBeenLastCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test('converts a position to a fix', () => {
  const { onFix } = startWatch();

  emitPosition();

  expect(onFix.mock.calls).toEqual([
    [{ lat: 45.5, lng: -73.6, accuracyM: 8, timestamp: 1_800_000_000_000, isMocked: true }],
  ]);
});

test('drops a position with a negative accuracy', () => {
  const { onFix } = startWatch();

  emitPosition(-1);

  expect(onFix).not.toHaveBeenCalled();
});

test('reports an error', () => {
  const { onError } = startWatch();

  DeviceEventEmitter.emit('geolocationError', { code: 2 });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('stops only the intended one of overlapping watches', () => {
  const first = startWatch();
  const second = startWatch();
  first.stop();
  const third = startWatch();
  second.stop();

  emitPosition();

  expect([first, second, third].map(({ onFix }) => onFix.mock.calls.length)).toEqual([0, 0, 1]);
});

test('turns the receiver off when the last watch stops', () => {
  startWatch().stop();

  expect(nativeGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});
