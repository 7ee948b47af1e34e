import { act, screen } from '@testing-library/react-native';
import { FIX_TIMEOUT_MS } from '../../../src/hooks/gpsTracker';
import { chooseLocation } from '../../../src/redux';
import { configuration, locations } from '../../fakes/api';
import { pressButton, typeText } from '../renderApp';
import {
  fillLoadOut,
  fillNetWeight,
  openCapture,
  readQueueItems,
  readTransactions,
  saveForm,
  waitForBlankForm,
} from './captureActions';

const { lat, lng } = locations.pit;
const openAt = (position) =>
  openCapture({
    prepare: ({ device }) => {
      device.position.set(position);
      // Only the test runs out the GPS timeout. Rendering hangs if the task queues are faked too.
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    },
  });
const openWithout = (permissionName) =>
  openCapture({
    prepare: ({ device }) =>
      Object.assign(device.permissions.statuses, { [permissionName]: 'blocked' }),
  });

describe('GPS', () => {
  afterEach(() => jest.useRealTimers());

  test('a 40-minute-old fix is ignored, and after 20 s the record saves with the GPS warning', async () => {
    const { store } = await openAt({ lat, lng, timestamp: Date.now() - 40 * 60_000 });
    await fillLoadOut('TL-10001');
    await pressButton('Save load out');
    await screen.findByText('Waiting for GPS…');

    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));
    await waitForBlankForm();

    const [{ transaction, warnings }] = await readQueueItems(store);
    expect(transaction).not.toHaveProperty('lat');
    expect(warnings).toMatchObject([{ kind: 'gpsMissing' }]);
  });

  test('a change of location while Save waits saves the record at once', async () => {
    const { store } = await openAt(null);
    await fillLoadOut('TL-10001');
    await pressButton('Save load out');
    await screen.findByText('Waiting for GPS…');

    const choice = { projectId: configuration.project.id, locationId: locations.landfill.id };
    await act(() => store.dispatch(chooseLocation(choice)));
    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS / 100));

    expect(await readTransactions(store)).toMatchObject([{ locationId: locations.pit.id }]);
  });

  test('a fix that arrives while Save waits is recorded', async () => {
    const { store, device } = await openAt(null);
    await fillLoadOut('TL-10001');
    await pressButton('Save load out');
    await screen.findByText('Waiting for GPS…');

    await act(async () => device.position.set({ lat, lng }));
    await waitForBlankForm();

    expect(await readTransactions(store)).toMatchObject([{ lat, lng }]);
  });

  test('a type that does not require GPS saves without waiting', async () => {
    await openAt(null);
    await fillNetWeight('Weigh', 'TL-10001');
    await saveForm();

    expect(screen.getByText(/Finding position/)).toBeOnTheScreen();
  });

  test('accuracy worse than 100 m saves with a warning', async () => {
    await openAt({ lat, lng, accuracyM: 150 });
    await fillLoadOut('TL-10001');
    await saveForm();

    expect(await screen.findByText(/may be off by more than 100 m/)).toBeOnTheScreen();
  });

  test('a position 2 km away is shown before Save and saves with the rule’s warning', async () => {
    await openAt({ lat: lat + 0.018, lng });
    expect(await screen.findByText(/^2\.0 km away/)).toBeOnTheScreen();

    await fillLoadOut('TL-10001');
    await saveForm();
    expect(await screen.findByText('TL-10001 saved with a warning')).toBeOnTheScreen();
  });
});

describe('camera permission refused', () => {
  test('acceptance check 8: typing the ID works, and a type with photoMin 1 cannot be saved', async () => {
    const { store } = await openWithout('camera');
    await typeText('Unit ID', 'TL-10001');
    await typeText('Gross weight', '34.62');
    await pressButton('Save load out');

    expect(await screen.findByText('Truckload · New')).toBeOnTheScreen();
    expect(screen.getByText(/Load out needs a photo/)).toBeOnTheScreen();
    expect(await readTransactions(store)).toEqual([]);
  });

  test('disables scanning and photos', async () => {
    await openWithout('camera');
    await screen.findByText(/Load out needs a photo/);

    expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeDisabled();
  });

  test('a type without photos is saved', async () => {
    const { store } = await openWithout('camera');
    await fillNetWeight('Weigh', 'TL-10001');
    await saveForm();

    expect(await readTransactions(store)).toHaveLength(1);
  });

  test('granting it in the settings enables scanning on return', async () => {
    const { device } = await openWithout('camera');
    await pressButton('Open settings');
    await act(async () => device.isForeground.set(false));
    device.permissions.statuses.camera = 'granted';
    await act(async () => device.isForeground.set(true));

    expect(device.permissions.settingsOpenCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
  });
});

describe('location permission refused', () => {
  test('a type that requires GPS cannot be saved', async () => {
    const { store } = await openWithout('location');
    await fillLoadOut('TL-10001');
    await pressButton('Save load out');

    expect(screen.getByText(/Load out needs a position/)).toBeOnTheScreen();
    expect(await readTransactions(store)).toEqual([]);
  });

  test('another type is saved without coordinates', async () => {
    const { store } = await openWithout('location');
    await fillNetWeight('Weigh', 'TL-10001');
    await saveForm();

    const [transaction] = await readTransactions(store);
    expect(transaction).not.toHaveProperty('lat');
  });
});
