import { act, screen } from '@testing-library/react-native';
import { selectSettings } from '../../../src/redux';
import { configuration } from '../../fakes/api';
import { openTab, pressButton, pressControl, renderSignedInApp, restartApp } from '../renderApp';

const openSettings = async (options) => {
  const app = await renderSignedInApp(options);
  await openTab('Settings');
  return app;
};

test('Settings shows the user, the role and the app version', async () => {
  await openSettings();

  expect(screen.getByText('Ana Silva')).toBeOnTheScreen();
  expect(screen.getByText(/^Field operator/)).toBeOnTheScreen();
  expect(screen.getByText(/^Version 1\.0\.0/)).toBeOnTheScreen();
});

test('Refresh configuration fetches a new version', async () => {
  const { server } = await openSettings();
  server.publishConfiguration(configuration);

  await pressButton('Refresh configuration');

  expect(await screen.findByText('Version 2 in use')).toBeOnTheScreen();
});

test('Refresh configuration reports a missing connection', async () => {
  await openSettings({ isOnline: false });

  await pressButton('Refresh configuration');

  expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
});

test('the photo quality survives a restart', async () => {
  const app = await openSettings();
  await pressButton('Photo quality');
  await pressControl('radio', 'Low');

  const { store } = await restartApp(app);

  expect(selectSettings(store.getState()).photoQuality).toBe('low');
});

test('a setting that cannot be stored is reported and keeps its value', async () => {
  const { device } = await openSettings({ isOnline: false });
  device.storage.isFull = true;

  await pressButton('Photo quality');
  await pressControl('radio', 'Low');

  expect(await screen.findByText(/^The phone could not save this/)).toBeOnTheScreen();
  expect(screen.getByText('Standard')).toBeOnTheScreen();
});

test('choosing French translates the screens at once', async () => {
  await openSettings();

  await pressButton('Language');
  await pressControl('radio', 'Français');

  expect(await screen.findByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
});

test('a change of the system language applies when the app returns to the foreground', async () => {
  const { device } = await openSettings();

  device.languageTag = 'fr-CA';
  await act(async () => device.isForeground.set(true));

  expect(await screen.findByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
});
