import { screen } from '@testing-library/react-native';
import { txTypes } from '../../fakes/api';
import { pressSyncNow } from '../queue/pressSyncNow';
import { openTab, pressButton, renderSignedInApp, typeText } from '../renderApp';

const recordTwoItems = async (phone) => {
  await phone.recordUnit(txTypes.weigh, 'TL-10001');
  await phone.recordUnit(txTypes.weigh, 'TL-10002');
};

const openSignOut = async (options) => {
  const app = await renderSignedInApp(options);
  await openTab('Settings');
  await pressButton('Sign out');
  return app;
};

const getDiscardButton = () => screen.getByRole('button', { name: 'Delete and sign out' });

test('acceptance check 11: with 2 pending items, sign-out warns and needs a typed confirmation', async () => {
  await openSignOut({ isOnline: false, prepare: recordTwoItems });
  expect(screen.getByText('2 records have not been sent')).toBeOnTheScreen();
  expect(getDiscardButton()).toBeDisabled();

  await typeText('Type DELETE 2 to confirm', 'delete 2');
  await pressButton('Delete and sign out');

  expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
});

test('a confirmation with another count does not enable sign-out', async () => {
  await openSignOut({ isOnline: false, prepare: recordTwoItems });

  await typeText('Type DELETE 2 to confirm', 'DELETE 1');

  expect(getDiscardButton()).toBeDisabled();
});

test('"Sync now" in the warning sends the items and removes the typed confirmation', async () => {
  const { server } = await openSignOut({
    prepare: async (phone) => {
      await recordTwoItems(phone);
      Object.assign(phone.server, { isOffline: true });
    },
  });

  await pressSyncNow(server);

  expect(await screen.findByRole('button', { name: 'Sign out and erase' })).toBeEnabled();
  expect(server.transactions.size).toBe(2);
});

test('with an empty queue, sign-out needs no typing and removes the keys', async () => {
  const { device } = await openSignOut();

  await pressButton('Sign out and erase');

  await screen.findByLabelText('Username');
  expect(device.keychainStorage.rows.size).toBe(0);
});
