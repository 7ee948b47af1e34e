import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadQueueItem, selectQueueRows } from '../../../src/redux';
import { configuration, createFakeApi } from '../../fakes/api';
import { pressButton, pressControl, renderSignedInApp, typeText } from '../renderApp';

/**
 * Opens the Capture screen on a phone that has no connection, unless `isOnline`. `changes` are
 * applied to the test configuration.
 * @param {{ changes?: object } & Parameters<typeof renderSignedInApp>[0]} [options]
 */
export const openCapture = async ({ changes, ...options } = {}) => {
  const server = createFakeApi({ configurations: [{ ...configuration, ...changes }] });
  const app = await renderSignedInApp({ server, isOnline: false, ...options });
  await screen.findByLabelText('Unit ID');
  return app;
};

/**
 * Types into the unit ID and presses Enter, as a keyboard-wedge scanner does.
 * @param {string} text
 */
export const submitUnitId = async (text) => {
  await typeText('Unit ID', text);
  await act(async () =>
    fireEvent(screen.getByLabelText('Unit ID'), 'submitEditing', { nativeEvent: { text } }),
  );
};

/**
 * Presses a transaction type, a yes/no answer or an option of a sheet.
 * @param {string | RegExp} name
 */
export const chooseOption = (name) => pressControl('radio', name);

/**
 * Chooses from a short list field, in the system picker.
 * @param {string} label
 * @param {string} option
 * @param {number} optionIndex
 */
export const pickListOption = async (label, option, optionIndex) => {
  await pressButton(label);
  await act(async () =>
    fireEvent(screen.getByTestId('ios_picker'), 'valueChange', option, optionIndex + 1),
  );
  fireEvent.press(screen.getByTestId('done_button'));
};

/** Waits until the open camera runs. */
export const waitForCamera = () => screen.findByRole('switch', { name: 'Torch' });

/**
 * Presents codes to the open scanner.
 * @param {object} device
 * @param {...string} codes
 */
export const showCodes = async (device, ...codes) => {
  await waitForCamera();
  await act(async () => device.camera.scanCodes(...codes));
};

/**
 * Scans a code into the unit ID.
 * @param {object} device
 * @param {...string} codes
 */
export const scanUnit = async (device, ...codes) => {
  await pressButton('Scan');
  await showCodes(device, ...codes);
};

/** Adds a photo to the open form. */
export const takePhoto = async () => {
  await pressButton('Add a photo');
  await waitForCamera();
  await pressButton('Take the photo');
  await waitFor(() => expect(screen.queryByLabelText('Take the photo')).not.toBeOnTheScreen());
};

/**
 * Fills a valid Load out.
 * @param {string} unitId
 */
export const fillLoadOut = async (unitId) => {
  await typeText('Unit ID', unitId);
  await typeText('Gross weight', '34.62');
  await typeText('Tare', '13.10');
  await takePhoto();
};

/**
 * Fills a valid form of a type whose quantity is a net weight.
 * @param {string} typeName
 * @param {string} unitId
 */
export const fillNetWeight = async (typeName, unitId) => {
  await chooseOption(typeName);
  await typeText('Unit ID', unitId);
  await typeText('Net weight', '21.5');
};

/** Waits until the Capture screen shows a blank form. */
export const waitForBlankForm = () =>
  waitFor(() => expect(screen.getByLabelText('Unit ID')).toHaveDisplayValue(''));

/** Presses Save and waits for the blank form. */
export const saveForm = async () => {
  await pressButton(/^Save /);
  await waitForBlankForm();
};

/**
 * Opens Batch Capture with a Weigh of 0.25 t per unit, ready to scan.
 * @param {string} [typeName]
 */
export const startBatch = async (typeName = 'Weigh') => {
  await chooseOption(typeName);
  await pressButton('Batch');
  await typeText('Net weight per unit', '0.25');
  await pressButton('Start scanning');
};

/**
 * Scans consecutive IDs from TL-10000 on into the open batch.
 * @param {object} device
 * @param {number} unitCount
 */
export const scanUnits = async (device, unitCount) => {
  await waitForCamera();
  await act(async () => {
    for (let index = 0; index < unitCount; index += 1)
      device.camera.scanCodes(`TL-${10000 + index}`);
  });
};

/**
 * Reads the queued items, oldest first.
 * @param {import('@reduxjs/toolkit').Store} store
 */
export const readQueueItems = (store) =>
  Promise.all(
    [...selectQueueRows(store.getState())]
      .reverse()
      .map(({ id }) => store.dispatch(loadQueueItem(id))),
  );

/**
 * Reads the queued transactions, oldest first.
 * @param {import('@reduxjs/toolkit').Store} store
 */
export const readTransactions = async (store) =>
  (await readQueueItems(store)).map(({ transaction }) => transaction);
