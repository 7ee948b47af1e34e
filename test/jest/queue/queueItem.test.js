import { screen } from '@testing-library/react-native';
import { configuration, locations, txTypes } from '../../fakes/api';
import { openTab, pressButton, renderSignedInApp, typeText } from '../renderApp';
import { recordEachState, recordRejectedItem, REJECTION } from './records';

const ACTION_NAME = /^(Edit and send again|Try again|Delete)$/;

const openItem = async (unitId, options) => {
  const app = await renderSignedInApp(options);
  await openTab('Queue');
  await pressButton(unitId);
  return app;
};

const openRejectedItem = () =>
  openItem('TL-10002', { prepare: (phone) => recordRejectedItem(phone, 'TL-10002') });

const openLoadOut = (members) =>
  openItem('TL-10001', {
    isOnline: false,
    prepare: (phone) => phone.recordUnit(txTypes.loadOut, 'TL-10001', members),
  });

test('an item shows its values, net quantity, destination, position and photo', async () => {
  await openLoadOut({
    inputs: { gross: '34.62', tare: '13.1' },
    destinationLocationId: locations.landfill.id,
  });

  expect(await screen.findByText('34.62 t')).toBeOnTheScreen();
  expect(screen.getByText('21.52 t')).toBeOnTheScreen();
  expect(screen.getByText('East landfill')).toBeOnTheScreen();
  expect(screen.getByText('45.48000, -73.57000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('an item saved without a fix shows its warning', async () => {
  await openLoadOut({ fix: null });

  expect(await screen.findByText('No GPS position was found.')).toBeOnTheScreen();
});

test('a dispatch opens its ticket', async () => {
  await openLoadOut();

  await pressButton('Hand-over ticket');

  expect(await screen.findByLabelText('QR code of the ticket for TL-10001')).toBeOnTheScreen();
});

test.each([
  ['sent', 'TL-10001'],
  ['pending', 'TL-10003'],
])('a %s item is read-only', async (_syncState, unitId) => {
  await openItem(unitId, { isOnline: false, prepare: recordEachState });

  await screen.findByText('Net weight');
  expect(screen.queryAllByRole('button', { name: ACTION_NAME })).toEqual([]);
});

test('a failed item shows the server’s reason', async () => {
  await openRejectedItem();

  expect(screen.getByText(REJECTION.reason, { exact: false })).toBeOnTheScreen();
});

test('an item of a removed type fails with "Type no longer exists"', async () => {
  await openItem('TL-10001', {
    prepare: async (phone) => {
      await phone.recordUnit(txTypes.weigh, 'TL-10001');
      const remainingTypes = configuration.txTypes.filter(({ id }) => id !== txTypes.weigh.id);
      phone.server.publishConfiguration({ ...configuration, txTypes: remainingTypes });
      await phone.syncNow();
    },
  });

  expect(screen.getByText('Type no longer exists')).toBeOnTheScreen();
  expect(await screen.findByText('Net weight')).toBeOnTheScreen();
});

test('a failed item is sent after a retry', async () => {
  const { server } = await openRejectedItem();

  await pressButton('Try again');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(server.transactions.size).toBe(1);
});

test('an edited item replaces the failed one and returns to the list', async () => {
  await openRejectedItem();

  await pressButton('Edit and send again');
  await typeText('Net weight', '14');
  await pressButton('Save changes');

  expect(await screen.findByRole('checkbox', { name: 'Sent, 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'TL-10002' })).toHaveTextContent(/14\.00 t/);
});

test('an edit of a resubmitted item says that the load is already recorded', async () => {
  const { server } = await openRejectedItem();
  const [{ transaction }] = server.rejectedTransactions;
  server.transactions.set(transaction.id, transaction);

  await pressButton('Edit and send again');
  await typeText('Net weight', '14');
  await pressButton('Save changes');
  await screen.findByText('This load is already recorded');
  await pressButton('TL-10002');

  expect(await screen.findByText(/Do not record the load again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit and send again' })).toBeNull();
});

test('a failed item is deleted after the confirmation', async () => {
  await openRejectedItem();

  await pressButton('Delete');
  await pressButton('Delete record');

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the item', async () => {
  await openRejectedItem();

  await pressButton('Delete');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(await screen.findByRole('checkbox', { name: 'Failed, 1' })).toBeOnTheScreen();
});

test('a corrupt item shows as damaged, with its location, and cannot be edited', async () => {
  await openItem('TL-10001', {
    prepare: async (phone) => {
      const { id } = await phone.recordUnit(txTypes.weigh, 'TL-10001');
      const { rows } = phone.device.storage;
      rows.set(
        [...rows.keys()].find((key) => key.endsWith(id)),
        'AAAA',
      );
      await phone.syncNow();
    },
  });

  expect(screen.getByText('Damaged')).toBeOnTheScreen();
  expect(screen.getByText('North pit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit and send again' })).toBeNull();
});
