import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectForms, selectQueueCounts } from '../../../src/redux';
import { locations } from '../../fakes/api';
import { pressButton, restartApp, setConnection, typeText } from '../renderApp';
import {
  chooseOption,
  openCapture,
  readTransactions,
  scanUnits,
  showCodes,
  startBatch,
  submitUnitId,
  takePhoto,
} from './captureActions';

const openBatch = async () => {
  const app = await openCapture();
  await startBatch();
  return app;
};

const waitForPendingCount = (store, count) =>
  waitFor(() => expect(selectQueueCounts(store.getState()).pending).toBe(count));

test('acceptance check 7: a second scan of a code is rejected, and Save all shares one batchId', async () => {
  const { device, store } = await openBatch();
  for (const unitId of ['TL-10001', 'TL-10002', 'TL-10001']) await showCodes(device, unitId);
  expect(await screen.findByText('TL-10001 is already in this batch')).toBeOnTheScreen();

  await pressButton(/^Save all/);
  await waitForPendingCount(store, 2);

  const transactions = await readTransactions(store);
  expect(transactions.map(({ unitId }) => unitId).sort()).toEqual(['TL-10001', 'TL-10002']);
  expect(transactions.map(({ batchId }) => batchId)).toEqual([
    expect.any(String),
    transactions[0].batchId,
  ]);
});

test('scanning does not start until the shared values are valid', async () => {
  await openCapture();
  await chooseOption('Weigh');
  await pressButton('Batch');
  await pressButton('Start scanning');

  expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
});

test('the display stays awake', async () => {
  const { device } = await openBatch();

  expect(device.isKeptAwake).toBe(true);
});

test('the 201st unit is refused', async () => {
  const { device } = await openBatch();
  await scanUnits(device, 201);

  expect(
    await screen.findByText('TL-10200 was not added: a batch holds at most 200 units'),
  ).toBeOnTheScreen();
  expect(screen.getByText('200 scanned · 0.25 t each')).toBeOnTheScreen();
});

test('a row’s own quantity replaces the shared one in the total', async () => {
  const { device } = await openBatch();
  await scanUnits(device, 3);
  await pressButton(/^TL-10001/);
  await typeText('Net weight', '0,4');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Save all · 3 units, 0.90 t' })).toBeOnTheScreen();
});

test('a removed unit can be scanned again', async () => {
  const { device } = await openBatch();
  await showCodes(device, 'TL-10001');
  await pressButton('Remove TL-10001');
  await showCodes(device, 'TL-10001');

  expect(await screen.findByRole('button', { name: /^TL-10001/ })).toHaveTextContent(/Ready/);
});

test('a keyboard-wedge scanner adds a unit at each Enter', async () => {
  await openBatch();
  await pressButton('Type IDs');
  await submitUnitId('tl-10001');
  await submitUnitId('tl-10002');

  expect(await screen.findByText('2 scanned · 0.25 t each')).toBeOnTheScreen();
});

describe('blocked rows', () => {
  const saveMixedBatch = async () => {
    const app = await openCapture({ location: locations.landfill });
    app.server.setUnit({ id: 'TL-10000', status: 'in_transit' });
    await setConnection(app, true);
    await startBatch('Receive');
    await scanUnits(app.device, 2);
    await pressButton('Save all · 1 unit, 0.25 t');
    await screen.findByText('1 unit saved');
    return app;
  };

  test('stay listed while the others are saved', async () => {
    const { store } = await saveMixedBatch();

    expect(await screen.findByText('Receive requires prior Load out')).toBeOnTheScreen();
    expect(await readTransactions(store)).toMatchObject([{ unitId: 'TL-10000' }]);
  });

  test('can then be recorded as an exception', async () => {
    const { store } = await saveMixedBatch();
    await pressButton('Record as exception');
    await pressButton('Paper ticket shown');

    await waitFor(async () =>
      expect(await readTransactions(store)).toContainEqual(
        expect.objectContaining({ unitId: 'TL-10001', overrideReason: 'Paper ticket shown' }),
      ),
    );
  });
});

describe('rendering', () => {
  // A component that renders again gives its host elements a new props object.
  const getRowProps = () => screen.getByText('TL-10000').props;

  const openListWithInput = async () => {
    await openBatch();
    await pressButton('Type IDs');
    await submitUnitId('TL-10000');
    await screen.findByText('Ready');
  };

  test('typing does not render the batch list', async () => {
    await openListWithInput();
    const rowProps = getRowProps();
    await typeText('Unit ID', 'TL-1');

    expect(getRowProps()).toBe(rowProps);
  });
});

describe('faults', () => {
  test('Save all tapped twice while storage is slow saves one batch', async () => {
    const { device, store } = await openBatch();
    await scanUnits(device, 3);
    device.storage.writeDelayMs = 100;

    const saveButton = screen.getByRole('button', { name: /^Save all/ });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByText('3 units saved');

    expect(await readTransactions(store)).toHaveLength(3);
  });

  test('full storage keeps a batch of 200, and the retry saves exactly 200', async () => {
    const { device, store } = await openBatch();
    await scanUnits(device, 200);
    device.storage.isFull = true;
    await pressButton(/^Save all/);
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    device.storage.isFull = false;
    await pressButton('Save all · 200 units, 50.00 t');
    await waitForPendingCount(store, 200);
  });

  test('a process kill after 150 scans restores the list, values and photos', async () => {
    const app = await openBatch();
    const { device, store } = app;
    await pressButton('Edit values');
    await takePhoto();
    await pressButton('Start scanning');
    await scanUnits(device, 150);
    await waitFor(() =>
      expect(selectForms(store.getState()).map(({ rows }) => rows.length)).toContain(150),
    );

    await restartApp(app);
    await pressButton('Batch (150)');

    expect(await screen.findByText('150 scanned · 0.25 t each')).toBeOnTheScreen();
    await pressButton('Edit values');
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const leaveBatch = async (choice) => {
    const { device } = await openBatch();
    await scanUnits(device, 2);
    await pressButton('Close');
    await pressButton(choice);
  };

  test('a kept batch is counted on the Batch button', async () => {
    await leaveBatch('Keep for later');

    expect(await screen.findByRole('button', { name: 'Batch (2)' })).toBeOnTheScreen();
  });

  test('a discarded batch is gone', async () => {
    await leaveBatch('Discard batch');

    expect(await screen.findByRole('button', { name: 'Batch' })).toBeOnTheScreen();
  });
});
