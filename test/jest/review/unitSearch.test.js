import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeTicket } from '../../../src/domain';
import { createServerError, otherConfiguration, txTypes, users } from '../../fakes/api';
import { showCodes } from '../capture/captureActions';
import { openTab, pressButton, typeText } from '../renderApp';
import { addTransaction, listTexts, renderSeededApp, searchUnits } from './serverRecords';

const INPUT_LABEL = 'Type or scan an ID';

const seedUnits = (server) =>
  ['TL-10001', 'TL-10002', 'TL-20001'].map((unitId) =>
    addTransaction(server, { unitId, txType: txTypes.loadOut }),
  );

const seedOtherTenant = (server) =>
  addTransaction(server, {
    unitId: 'TL-90001',
    projectId: otherConfiguration.project.id,
    userId: users.otherTenant.id,
  });

const expectUnits = (unitIds) => waitFor(() => expect(listTexts(/^TL-\d{5}$/)).toEqual(unitIds));

const openScanner = async () => {
  await openTab('Queue');
  await pressButton(/^Scan/);
};

test('acceptance check 12: a search for a unit of another tenant finds nothing', async () => {
  await renderSeededApp(seedOtherTenant, { user: users.operator });

  await searchUnits('TL-90001');

  expect(
    await screen.findByText('No ID in this project starts with “TL-90001”.'),
  ).toBeOnTheScreen();
});

test('a scan of a unit of another tenant finds nothing', async () => {
  const { device } = await renderSeededApp(seedOtherTenant);
  await openScanner();

  await showCodes(device, 'TL-90001');

  expect(await screen.findByText(/^This project has no record of this ID/)).toBeOnTheScreen();
});

test('typing lists the units with that prefix, whatever its case', async () => {
  await renderSeededApp(seedUnits);
  await searchUnits('');

  await typeText(INPUT_LABEL, ' tl-1');

  await expectUnits(['TL-10001', 'TL-10002']);
});

test('a scanned label opens its chain', async () => {
  const { device } = await renderSeededApp(seedUnits);
  await openScanner();

  await showCodes(device, ']C1tl-10002');

  expect(await screen.findByRole('heading', { name: 'TL-10002' })).toBeOnTheScreen();
});

test('a scanned ticket opens the chain of its unit', async () => {
  const { device, server } = await renderSeededApp(seedUnits);
  const [dispatch] = server.transactions.values();
  await openScanner();

  await showCodes(device, encodeTicket(dispatch));

  expect(await screen.findByRole('heading', { name: 'TL-10001' })).toBeOnTheScreen();
});

test('Enter after a whole ID opens its chain, as a keyboard-wedge scanner needs', async () => {
  await renderSeededApp(seedUnits);
  await searchUnits('');

  await typeText(INPUT_LABEL, 'TL-20001');
  await act(async () => fireEvent(screen.getByLabelText(INPUT_LABEL), 'submitEditing'));

  expect(await screen.findByRole('heading', { name: 'TL-20001' })).toBeOnTheScreen();
});

test('Enter after a prefix keeps the results', async () => {
  await renderSeededApp(seedUnits);
  await searchUnits('');

  await typeText(INPUT_LABEL, 'TL-1');
  await act(async () => fireEvent(screen.getByLabelText(INPUT_LABEL), 'submitEditing'));

  await expectUnits(['TL-10001', 'TL-10002']);
});

test('a unit that this phone has not sent yet is listed with the server’s', async () => {
  await renderSeededApp(
    (server) => {
      seedUnits(server);
      Object.assign(server.refusals, { postTransaction: createServerError(500, 'internalError') });
    },
    { prepare: (phone) => phone.recordUnit(txTypes.weigh, 'TL-10009') },
  );

  await searchUnits('TL-1');

  await expectUnits(['TL-10009', 'TL-10001', 'TL-10002']);
});

test('offline, only this phone’s units are listed, with a note', async () => {
  await renderSeededApp(seedUnits, {
    isOnline: false,
    prepare: (phone) => phone.recordUnit(txTypes.weigh, 'TL-10009'),
  });

  await searchUnits('TL-1');

  await expectUnits(['TL-10009']);
  expect(
    screen.getByText('Offline. Only units recorded on this phone are listed.'),
  ).toBeOnTheScreen();
});
