import { screen } from '@testing-library/react-native';
import { txTypes } from '../../fakes/api';
import { openTab, pressButton, renderSignedInApp, restartApp } from '../renderApp';

const prepare = (phone) => phone.recordUnit(txTypes.weigh, 'TL-10001');

test('an unreadable keychain shows a retry screen, and the retry finds the queue', async () => {
  const app = await renderSignedInApp({ isOnline: false, prepare });
  app.device.keychainStorage.isUnreadable = true;
  await restartApp(app);
  expect(screen.getByText('Your records cannot be opened right now')).toBeOnTheScreen();
  app.device.keychainStorage.isUnreadable = false;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Queue, 1' })).toBeOnTheScreen();
});

test('a screen that throws is replaced, and reopening finds the queue', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderSignedInApp({ isOnline: false, prepare });
  const { deviceInfo } = device.services;
  Object.defineProperty(deviceInfo, 'appVersion', {
    get: () => {
      throw new Error('appVersion is unavailable');
    },
  });

  await openTab('Settings');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await pressButton('Reopen Lodeline');

  expect(await screen.findByRole('tab', { name: 'Queue, 1' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
