import { act, screen, waitFor } from '@testing-library/react-native';
import { refreshConfiguration, selectForms } from '../../../src/redux';
import { configuration, locations, txTypes } from '../../fakes/api';
import { pressButton, restartApp, typeText } from '../renderApp';
import {
  chooseOption,
  fillLoadOut,
  fillNetWeight,
  openCapture,
  readTransactions,
  saveForm,
  waitForBlankForm,
} from './captureActions';

describe('forms on hold', () => {
  const holdWeigh = async (unitId) => {
    await fillNetWeight('Weigh', unitId);
    await pressButton('Put on hold');
    await waitForBlankForm();
  };

  test('a resumed form is saved with the time at which it was put on hold', async () => {
    const { store, device } = await openCapture();
    await holdWeigh('TL-10001');
    const heldBefore = device.services.clock.now();
    device.clockOffsetMs = 3_600_000;

    await pressButton('1 form on hold');
    await chooseOption(/TL-10001/);
    await screen.findByDisplayValue('TL-10001');
    await saveForm();

    const [{ capturedAt }] = await readTransactions(store);
    expect(Date.parse(capturedAt)).toBeLessThanOrEqual(heldBefore);
  });

  test('a form keeps its hold and time when storage is slower than the draft delay', async () => {
    const { store, device } = await openCapture();
    device.storage.writeDelayMs = 600;

    await holdWeigh('TL-10001');

    await waitFor(() => expect(selectForms(store.getState())).toHaveLength(2));
    expect(selectForms(store.getState())[0]).toMatchObject({
      isOnHold: true,
      capturedAt: expect.any(Number),
    });
  });

  test('resuming a form puts the open one on hold', async () => {
    await openCapture();
    await holdWeigh('TL-10001');
    await typeText('Unit ID', 'TL-10002');
    await pressButton('1 form on hold');
    await chooseOption(/TL-10001/);
    await screen.findByDisplayValue('TL-10001');

    await pressButton('1 form on hold');
    expect(screen.getByRole('radio', { name: /TL-10002/ })).toBeOnTheScreen();
  });

  test('a resumed form that is emptied takes the time of its Save', async () => {
    const { store, device } = await openCapture();
    await holdWeigh('TL-10001');
    await pressButton('1 form on hold');
    await chooseOption(/TL-10001/);
    await screen.findByDisplayValue('TL-10001');
    await typeText('Unit ID', '');
    await typeText('Net weight', '');
    device.clockOffsetMs = 3_600_000;
    const startedAt = device.services.clock.now();

    await fillNetWeight('Weigh', 'TL-10002');
    await saveForm();

    const [{ capturedAt }] = await readTransactions(store);
    expect(Date.parse(capturedAt)).toBeGreaterThanOrEqual(startedAt);
  });

  test('a half-filled form survives a restart', async () => {
    const app = await openCapture();
    const { store } = app;
    await fillLoadOut('TL-10001');
    await waitFor(() => expect(selectForms(store.getState())[0]?.photos).toHaveLength(1));

    await restartApp(app);

    expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('a cleared form is not kept', async () => {
    const { store } = await openCapture();
    await fillLoadOut('TL-10001');
    await pressButton('Clear form');
    await pressButton('Clear it');
    await waitForBlankForm();

    expect(selectForms(store.getState()).filter(({ unitId }) => unitId)).toEqual([]);
  });
});

describe('a new configuration version', () => {
  const renameWeigh = async ({ server, store }) => {
    server.publishConfiguration({
      ...configuration,
      txTypes: [txTypes.loadOut, { ...txTypes.weigh, name: 'Scale' }],
    });
    await act(() => store.dispatch(refreshConfiguration()));
  };

  test('replaces a blank form', async () => {
    await renameWeigh(await openCapture({ isOnline: true }));

    expect(screen.getByRole('radio', { name: 'Scale' })).toBeOnTheScreen();
  });

  test('leaves a started form on its version', async () => {
    const app = await openCapture({ isOnline: true });
    await fillNetWeight('Weigh', 'TL-10001');
    await renameWeigh(app);
    await saveForm();

    expect(await readTransactions(app.store)).toMatchObject([{ configVersion: 1 }]);
  });

  test('that leaves the location without types says so', async () => {
    const { server, store } = await openCapture({ isOnline: true });
    server.publishConfiguration({
      ...configuration,
      locations: [{ ...locations.pit, allowedTxTypeIds: [] }],
    });
    await act(() => store.dispatch(refreshConfiguration()));

    expect(screen.getByText('Nothing to record here')).toBeOnTheScreen();
  });
});
