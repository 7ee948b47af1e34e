import { fireEvent, screen } from '@testing-library/react-native';
import { createId, encodeTicket } from '../../../src/domain';
import {
  configuration,
  locations,
  otherConfiguration,
  rules,
  txTypes,
  unitTypes,
} from '../../fakes/api';
import { pressButton, typeText } from '../renderApp';
import {
  chooseOption,
  fillLoadOut,
  fillNetWeight,
  openCapture,
  readTransactions,
  saveForm,
  scanUnit,
  scanUnits,
  showCodes,
  submitUnitId,
  waitForBlankForm,
} from './captureActions';

const openAtLandfill = (changes) => openCapture({ location: locations.landfill, changes });

const openWithUnit = (unit) =>
  openCapture({
    location: locations.landfill,
    prepare: async (phone) => {
      phone.server.setUnit(unit);
      await phone.syncNow();
    },
  });

const createDispatch = (members) => ({
  id: createId(),
  projectId: configuration.project.id,
  locationId: locations.pit.id,
  txTypeId: txTypes.loadOut.id,
  unitTypeId: unitTypes.truckload.id,
  destinationLocationId: locations.landfill.id,
  capturedAt: new Date(Date.now() - 3_600_000).toISOString(),
  quantity: 21.5,
  unitId: 'TL-10001',
  ...members,
});

describe('destination', () => {
  test('a required destination must be chosen', async () => {
    await openCapture({
      changes: { txTypes: [{ ...txTypes.loadOut, destinationMode: 'required' }] },
    });
    await fillLoadOut('TL-10001');
    await pressButton('Save load out');

    expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
  });

  test('a tap on a load on its way fills in its ID', async () => {
    await openWithUnit({
      id: 'TL-10001',
      status: 'in_transit',
      statusSince: new Date().toISOString(),
      destinationLocationId: locations.landfill.id,
    });
    await pressButton(/^TL-10001/);

    expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
  });

  test('a load on its way names its origin, not where it was last weighed', async () => {
    await openWithUnit({
      id: 'TL-10001',
      status: 'in_transit',
      statusSince: new Date().toISOString(),
      originLocationId: locations.pit.id,
      lastLocationId: locations.landfill.id,
      destinationLocationId: locations.landfill.id,
    });

    const card = await screen.findByRole('button', { name: /^TL-10001/ });

    expect(card).toHaveTextContent(/North pit/);
  });
});

describe('ticket', () => {
  test('a saved dispatch prints a ticket with its QR code and escaped names', async () => {
    const project = { ...configuration.project, name: 'Canal <b>works</b>' };
    const { device } = await openCapture({ changes: { project } });
    await fillLoadOut('TL-10001');
    await saveForm();
    await pressButton('Show ticket for TL-10001');
    await pressButton('Print ticket');

    expect(device.printedDocuments).toEqual([expect.stringContaining('<svg')]);
    expect(device.printedDocuments[0]).toContain('Canal &#60;b&#62;works');
  });

  test('a scanned ticket lets Receive pass offline and links it to the dispatch', async () => {
    const { device, store } = await openAtLandfill();
    const dispatch = createDispatch();
    await scanUnit(device, encodeTicket(dispatch));
    await screen.findByDisplayValue('TL-10001');
    await typeText('Net weight', '21.4');
    await saveForm();

    expect(await readTransactions(store)).toMatchObject([
      { previousTransactionId: dispatch.id, ruleWarnings: [] },
    ]);
  });

  test('a ticket lifts the block of an ID that is already typed', async () => {
    const { device } = await openAtLandfill();
    await fillNetWeight('Receive', 'TL-10001');
    await screen.findByText(rules.receiveNeedsLoadOut.message);
    await scanUnit(device, encodeTicket(createDispatch()));

    expect(await screen.findByText('Truckload · In transit')).toBeOnTheScreen();
    expect(screen.queryByText(rules.receiveNeedsLoadOut.message)).toBeNull();
  });

  test('a short load is warned about before Save', async () => {
    await openAtLandfill();
    await submitUnitId(encodeTicket(createDispatch()));
    await typeText('Net weight', '15');

    expect(await screen.findByText(rules.quantityDifference.message)).toBeOnTheScreen();
  });

  test.each([
    [
      'of another project',
      encodeTicket(createDispatch({ projectId: otherConfiguration.project.id })),
      /belongs to another project/,
    ],
    ['that is cut short', encodeTicket(createDispatch()).slice(0, -6), /ticket is damaged/],
  ])('a ticket %s is refused', async (description, code, expectedMessage) => {
    const { device } = await openAtLandfill();
    await scanUnit(device, code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('exception', () => {
  const openException = async () => {
    const app = await openAtLandfill();
    await fillNetWeight('Receive', 'TL-10001');
    await pressButton('Record as exception');
    return app;
  };

  test('a common reason saves in one tap', async () => {
    const { store } = await openException();
    await pressButton('Paper ticket shown');
    await waitForBlankForm();

    expect(await readTransactions(store)).toMatchObject([{ overrideReason: 'Paper ticket shown' }]);
  });

  test('a typed reason is saved', async () => {
    const { store } = await openException();
    await typeText('Another reason', 'Pit phone is broken');
    await pressButton('Save as exception');
    await waitForBlankForm();

    expect(await readTransactions(store)).toMatchObject([
      { overrideReason: 'Pit phone is broken' },
    ]);
  });

  test('a blank reason is refused', async () => {
    await openException();
    await typeText('Another reason', '  ');
    await pressButton('Save as exception');

    expect(screen.getByText('Say why you are recording this.')).toBeOnTheScreen();
  });

  test('is not offered for a rule without allowOverride', async () => {
    await openAtLandfill({ rules: [{ ...rules.receiveNeedsLoadOut, allowOverride: false }] });
    await fillNetWeight('Receive', 'TL-10001');
    await screen.findByText(rules.receiveNeedsLoadOut.message);

    expect(screen.queryByText('Record as exception')).toBeNull();
  });
});

test('a refusal is saved with its reason', async () => {
  const { store } = await openAtLandfill();
  await chooseOption('Refuse');
  await typeText('Unit ID', 'TL-10001');
  await typeText('Reason', 'Too wet');
  await saveForm();

  expect(await readTransactions(store)).toMatchObject([
    { txTypeId: txTypes.refuse.id, values: { reason: 'Too wet' } },
  ]);
});

describe('signature', () => {
  const drawStroke = async () => {
    await pressButton(/^Driver signature/);
    const pad = screen.getByLabelText('Sign here with a finger');
    fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 250 } } });
    fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 20 } });
    fireEvent(pad, 'responderMove', { nativeEvent: { locationX: 300, locationY: -5 } });
  };

  test('is saved with the signer’s name, scaled and clamped to the box', async () => {
    const { store } = await openAtLandfill({ rules: [] });
    await fillNetWeight('Receive', 'TL-10001');
    await drawStroke();
    await typeText('Name of the signer', 'Luc Bergeron');
    await pressButton('Done');
    await saveForm();

    const [{ values }] = await readTransactions(store);
    expect(values.driver).toEqual({ signerName: 'Luc Bergeron', strokes: [[40, 80, 1000, 0]] });
  });

  test('needs the signer’s name', async () => {
    await openAtLandfill();
    await drawStroke();
    await pressButton('Done');

    expect(screen.getByText('Enter the signer’s name.')).toBeOnTheScreen();
  });
});

describe('stockpile', () => {
  test('a known stockpile is chosen in one tap and shows its balance', async () => {
    await openWithUnit({
      id: 'SP-01',
      unitTypeId: unitTypes.stockpile.id,
      status: 'new',
      balance: 120,
    });
    await chooseOption('Add to stockpile');
    await pressButton('SP-01');

    expect(screen.getByText('Last known balance: 120.00 t')).toBeOnTheScreen();
  });

  test('a merge is saved with its scanned stockpile', async () => {
    const { device, store } = await openAtLandfill();
    await fillNetWeight('Add to stockpile', 'TL-10001');
    await pressButton('Scan the stockpile');
    await showCodes(device, 'SP-01');
    await saveForm();

    expect(await readTransactions(store)).toMatchObject([
      { unitId: 'TL-10001', stockpileUnitId: 'SP-01' },
    ]);
  });

  test('a load’s ID is refused as the stockpile', async () => {
    await openAtLandfill();
    await fillNetWeight('Add to stockpile', 'TL-10001');
    await typeText('Into stockpile', 'TL-10002');
    await pressButton('Save add to stockpile');

    expect(screen.getByRole('alert')).toHaveTextContent('This is not a stockpile ID.');
  });

  test('a batch draws every unit from one stockpile', async () => {
    const split = { ...txTypes.merge, name: 'Draw', kind: 'split' };
    const { device, store } = await openAtLandfill({ txTypes: [split] });
    await pressButton('Batch');
    await screen.findByLabelText('Net weight per unit');
    await typeText('From stockpile', 'sp-01');
    await typeText('Net weight per unit', '18');
    await pressButton('Start scanning');
    await scanUnits(device, 2);
    await pressButton(/^Save all/);
    await screen.findByText('2 units saved');

    expect(await readTransactions(store)).toMatchObject([
      { stockpileUnitId: 'SP-01' },
      { stockpileUnitId: 'SP-01' },
    ]);
  });
});

test('a project without custody features shows none of them', async () => {
  await openCapture({
    changes: {
      txTypes: [{ ...txTypes.loadOut, destinationMode: undefined, offersTicket: undefined }],
      unitTypes: [{ ...unitTypes.truckload, idPrefix: undefined }],
    },
  });
  await fillLoadOut('TL-10001');
  await saveForm();

  expect(screen.queryByText(/Destination|ticket|stockpile|New ID|their way|its way/)).toBeNull();
});
