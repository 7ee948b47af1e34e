import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs; it reads its native module when it is imported.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { connectivity } = require('../../../src/native/connectivity');

const watchServer = async (status) => {
  jest.spyOn(global, 'fetch').mockResolvedValue({ status });
  const listener = jest.fn();
  const stop = connectivity.watchConnection('https://lodeline.test', listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, stop };
};

const emitNativeState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
const emitDisconnection = () => emitNativeState({ type: 'none', isConnected: false });

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test("probes only the server's health endpoint", async () => {
  await watchServer(204);

  const requests = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(new Set(requests)).toEqual(new Set(['HEAD https://lodeline.test/health']));
});

test('is unknown until the server answers, then online', async () => {
  const { listener } = await watchServer(204);

  expect(listener.mock.calls).toEqual([[null], [true]]);
});

test('is offline behind a captive portal that answers 200', async () => {
  const { listener } = await watchServer(200);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('is offline when the network disconnects', async () => {
  const { listener } = await watchServer(204);

  emitDisconnection();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('is online when the server answers on a network that Android finds unreachable', async () => {
  const { listener } = await watchServer(204);

  emitNativeState({ type: 'wifi', isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports nothing once stopped', async () => {
  const { listener, stop } = await watchServer(204);

  stop();
  emitDisconnection();

  expect(listener).toHaveBeenLastCalledWith(true);
});
