import '@shopify/flash-list/jestSetup';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import App from '../../App';
import { selectLaunchStatus, stopApp } from '../../src/redux';
import { createFakeApi, locations } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { launchSignedInPhone } from './data/testPhone';

// The default of one second is too short for a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

// The app runs on real timers, so drafts, syncs and transitions also complete between a test's end
// and its cleanup. Testing Library still sets this flag for the duration of each `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Returns the Redux store of the rendered app. */
export const getStore = () => screen.UNSAFE_getByType(Provider).props.store;

/**
 * Renders the app and waits for its launch. Pass the `device` and `server` of an earlier render to
 * restart it.
 * @param {{ device?: object, server?: object }} [parts]
 */
export const renderApp = async ({ device = createFakeDevice(), server = createFakeApi() } = {}) => {
  const { createApi, createWebSocket } = server;
  render(<App services={{ ...device.services, createApi, createWebSocket }} />);
  const store = getStore();
  await waitFor(() => expect(selectLaunchStatus(store.getState())).not.toBe('loading'));
  return { device, server, store };
};

/**
 * Renders the app on its first tab, signed in and with a GPS fix at `location`.
 * @param {{ server?: object, user?: object, location?: object, isOnline?: boolean,
 *   prepare?: (phone: Awaited<ReturnType<typeof launchSignedInPhone>>) => unknown }} [options]
 *   `prepare` runs before the render, with no automatic sync. Without `isOnline`, the device has no
 *   connection and the server is unreachable.
 */
export const renderSignedInApp = async ({
  location = locations.pit,
  isOnline = true,
  prepare,
  ...options
} = {}) => {
  const phone = await launchSignedInPhone({ ...options, location });
  const { device, server } = phone;
  device.position.set({ lat: location.lat, lng: location.lng });
  await prepare?.(phone);
  await phone.dispatch(stopApp());

  device.isOnline.set(isOnline);
  if (!isOnline) server.isOffline = true;
  const app = await renderApp({ device, server });
  await screen.findAllByRole('tab');
  return app;
};

/**
 * Unmounts the app and renders it again on the same device.
 * @param {Awaited<ReturnType<typeof renderApp>>} app
 */
export const restartApp = async (app) => {
  screen.unmount();
  await app.store.dispatch(stopApp());
  return renderApp(app);
};

/**
 * Switches the device's connection and the server's reachability together.
 * @param {Awaited<ReturnType<typeof renderApp>>} app
 * @param {boolean} isOnline
 */
export const setConnection = ({ device, server }, isOnline) =>
  act(async () => {
    Object.assign(server, { isOffline: !isOnline });
    device.isOnline.set(isOnline);
  });

/**
 * Waits for an enabled control and presses it.
 * @param {string} role
 * @param {string | RegExp} name
 */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  // fireEvent returns the handler's promise, which must not be awaited: a test may be blocking it.
  await act(async () => {
    fireEvent.press(control);
  });
};

/**
 * Waits for an enabled button and presses it.
 * @param {string | RegExp} name
 */
export const pressButton = (name) => pressControl('button', name);

/**
 * Opens a tab, whatever the count on its badge.
 * @param {string} label
 */
export const openTab = (label) => pressControl('tab', new RegExp(`^${label}`));

/**
 * Waits for the text input with `label` and replaces its text.
 * @param {string} label
 * @param {string} text
 */
export const typeText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
