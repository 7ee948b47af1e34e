import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { locations, txTypes, unitTypes } from '../../fakes/api';
import { openTab, pressButton, typeText } from '../renderApp';
import {
  chooseOption,
  fillLoadOut,
  fillNetWeight,
  openCapture,
  pickListOption,
  readTransactions,
  saveForm,
  scanUnit,
  takePhoto,
  waitForBlankForm,
} from './captureActions';

describe('saving', () => {
  test('acceptance check 3: a Load out with 1 photo saved in airplane mode is pending with GPS and time', async () => {
    const { store, device } = await openCapture();
    const startedAt = device.services.clock.now();

    await fillLoadOut('TL-10001');
    await saveForm();
    await openTab('Queue');

    expect(await screen.findByRole('button', { name: /TL-10001/ })).toHaveTextContent(/Pending/);
    const transactions = await readTransactions(store);
    expect(transactions).toEqual([
      expect.objectContaining({
        lat: locations.pit.lat,
        lng: locations.pit.lng,
        gpsAccuracyM: 6,
        photoIds: [expect.any(String)],
      }),
    ]);
    expect(Date.parse(transactions[0].capturedAt)).toBeGreaterThanOrEqual(startedAt);
  });

  test('stores number, text, list and yes/no values', async () => {
    const { store } = await openCapture();
    await fillLoadOut('TL-10001');
    await typeText('Plate', ' L 123456 ');
    await pickListOption('Soil class', 'B-C', 1);
    await chooseOption('Load covered No');
    await saveForm();

    const [{ values }] = await readTransactions(store);
    expect(values).toEqual({
      gross: 34.62,
      tare: 13.1,
      plate: 'L 123456',
      soilClass: 'B-C',
      isCovered: false,
    });
  });

  test('leaves a blank form of the same type', async () => {
    await openCapture();
    await fillNetWeight('Weigh', 'TL-10001');
    await saveForm();

    expect(screen.getByRole('radio', { name: 'Weigh' })).toBeChecked();
    expect(screen.getByLabelText('Net weight')).toHaveDisplayValue('');
  });

  test('Save tapped twice while storage is slow saves one item', async () => {
    const { store, device } = await openCapture();
    await fillNetWeight('Weigh', 'TL-10001');
    device.storage.writeDelayMs = 100;

    const saveButton = screen.getByRole('button', { name: 'Save weigh' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await waitForBlankForm();

    expect(await readTransactions(store)).toHaveLength(1);
  });

  test('full storage shows a message and keeps the form', async () => {
    const { device } = await openCapture();
    await fillNetWeight('Weigh', 'TL-10001');
    device.storage.isFull = true;
    await pressButton('Save weigh');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Net weight')).toHaveDisplayValue('21.5');
  });

  test('acceptance check 5: Receive for a new unit shows the blocking message and saves nothing', async () => {
    const { store } = await openCapture({ location: locations.landfill });
    await fillNetWeight('Receive', 'TL-10001');
    await pressButton('Save receive');

    expect(await screen.findByText('Receive requires prior Load out')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save receive' })).toBeEnabled());
    expect(await readTransactions(store)).toEqual([]);
  });
});

describe('errors', () => {
  test('Save on an empty form names everything that is missing', async () => {
    await openCapture();
    await pressButton('Save load out');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
    expect(screen.getByText('Scan or type the ID.')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least 1 photo.')).toBeOnTheScreen();
  });

  test('an unfinished ID is refused only after moving on', async () => {
    await openCapture();
    await typeText('Unit ID', 'TL-1');
    expect(screen.queryByRole('alert')).toBeNull();

    await typeText('Gross weight', '3');
    expect(screen.getByRole('alert')).toHaveTextContent(/not an ID of this project/);
  });

  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['', undefined],
  ])('the number input %j is saved as %s', async (text, expectedValue) => {
    const { store } = await openCapture();
    await fillLoadOut('TL-10001');
    await typeText('Tare', text);
    await saveForm();

    const [{ values }] = await readTransactions(store);
    expect(values.tare).toBe(expectedValue);
  });

  test.each([
    ['12,5,1', 'Enter a number, such as 12.5.'],
    ['0x10', 'Enter a number, such as 12.5.'],
    ['1,234', 'Is that 1.234 or 1234? Type it as one of these.'],
    ['-1', 'Enter 0 or more.'],
    ['40', 'The net is below zero. Check the weights.'],
  ])('the tare %j is refused with %j', async (text, expectedMessage) => {
    await openCapture();
    await fillLoadOut('TL-10001');
    await typeText('Tare', text);
    await pressButton('Save load out');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('speed of entry', () => {
  test('shows the net as it is typed', async () => {
    await openCapture();
    await typeText('Gross weight', '34.62');
    await typeText('Tare', '13.1');

    expect(screen.getByText('Net 21.52 t')).toBeOnTheScreen();
  });

  test('"Same as last" refills retained fields and the destination only', async () => {
    const { store, device } = await openCapture();
    await fillLoadOut('TL-10001');
    await typeText('Plate', 'L 123456');
    await pickListOption('Soil class', 'B-C', 1);
    await pressButton('Destination');
    await chooseOption(/East landfill/);
    await saveForm();

    await scanUnit(device, 'TL-10002');
    await typeText('Gross weight', '30');
    await pressButton('Same as last, B-C · East landfill');
    await takePhoto();
    await saveForm();

    const [, { values, destinationLocationId }] = await readTransactions(store);
    expect(values).toEqual({ gross: 30, soilClass: 'B-C' });
    expect(destinationLocationId).toBe(locations.landfill.id);
  });

  test('"New ID" builds an ID from the device number and a counter', async () => {
    await openCapture();
    await pressButton('New ID');

    expect(await screen.findByDisplayValue('TL-1-0001')).toBeOnTheScreen();
  });

  test('switching the type and back keeps what was typed', async () => {
    await openCapture();
    await typeText('Gross weight', '34.62');
    await chooseOption('Weigh');
    await chooseOption('Load out');

    expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('34.62');
  });

  test('an ID that fits two unit types is saved with the chosen one', async () => {
    const bin = { ...unitTypes.truckload, id: txTypes.dispose.id, name: 'Bin' };
    const { store } = await openCapture({ changes: { unitTypes: [unitTypes.truckload, bin] } });
    await fillNetWeight('Weigh', 'TL-10001');
    await pressButton('Unit type');
    await chooseOption('Bin');
    await saveForm();

    expect(await readTransactions(store)).toMatchObject([{ unitTypeId: bin.id }]);
  });

  test('a list of more than 12 options can be searched', async () => {
    const options = Array.from({ length: 13 }, (_, index) => `Cell ${index + 1}`);
    const weigh = {
      ...txTypes.weigh,
      quantityField: undefined,
      fields: [{ key: 'cell', label: 'Cell', kind: 'list', options }],
    };
    await openCapture({ changes: { txTypes: [weigh] } });
    await pressButton('Cell');
    fireEvent.changeText(screen.getByPlaceholderText('Search'), '13');
    await chooseOption('Cell 13');

    expect(screen.getByRole('button', { name: 'Cell, Cell 13' })).toBeOnTheScreen();
  });

  test('the display stays awake only on the Capture tab', async () => {
    const { device } = await openCapture();
    expect(device.isKeptAwake).toBe(true);

    await openTab('Queue');
    expect(device.isKeptAwake).toBe(false);
  });
});

describe('photos', () => {
  test('a sixth photo is not offered', async () => {
    await openCapture();
    for (let count = 0; count < 5; count += 1) await takePhoto();

    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  test('a removed photo is not saved', async () => {
    const { store } = await openCapture();
    await fillNetWeight('Weigh', 'TL-10001');
    await takePhoto();
    await pressButton('Photo 1 of 1');
    await pressButton('Remove photo');
    await saveForm();

    expect(await readTransactions(store)).toMatchObject([{ photoIds: [] }]);
  });
});
