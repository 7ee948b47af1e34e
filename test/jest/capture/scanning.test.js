import { act, fireEvent, screen } from '@testing-library/react-native';
import { locations } from '../../fakes/api';
import { pressButton } from '../renderApp';
import { openCapture, scanUnit, submitUnitId, waitForCamera } from './captureActions';

const createPicture = (codes) => ({ width: 4000, height: 3000, codes });

const openScanner = async () => {
  const app = await openCapture();
  await pressButton('Scan');
  await waitForCamera();
  return app;
};

test('a scan vibrates and shows the unit’s type and status', async () => {
  const { device } = await openCapture();
  await scanUnit(device, 'tl-10001');

  expect(await screen.findByText('Truckload · New')).toBeOnTheScreen();
  expect(device.vibrationCount).toBe(1);
});

test('a scan shows a status that only the server knows', async () => {
  const { device, server } = await openCapture({ location: locations.landfill, isOnline: true });
  server.setUnit({ id: 'TL-10001', status: 'in_transit' });
  await scanUnit(device, 'TL-10001');

  expect(await screen.findByText('Truckload · In transit')).toBeOnTheScreen();
});

test('part of a code seen for one frame is ignored', async () => {
  const { device } = await openScanner();
  await act(async () => {
    device.camera.emitFrame(['TL-1000']);
    device.camera.scanCodes('TL-10001');
  });

  expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
});

test('the user picks between two valid codes seen at once', async () => {
  const { device } = await openCapture();
  await scanUnit(device, 'TL-10001', 'TL-10002');
  await pressButton('TL-10002');

  expect(await screen.findByDisplayValue('TL-10002')).toBeOnTheScreen();
});

test('a valid code beside a foreign one needs no choice', async () => {
  const { device } = await openCapture();
  await scanUnit(device, '0123456789012', 'TL-10001');

  expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
});

test('a foreign code is named and the scanner stays open', async () => {
  const { device } = await openCapture();
  await scanUnit(device, '0123456789012');

  expect(screen.getByText('“0123456789012” is not an ID of this project.')).toBeOnTheScreen();
});

test('a GS1-128 scan with ]C1 and byte 0x1D gives one clean ID', async () => {
  const { device } = await openCapture();
  await scanUnit(device, ']C1TL-10\u001d001');

  expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
});

test('a keyboard-wedge scan is cleaned at Enter', async () => {
  await openCapture();
  await submitUnitId(']C1tl-10001 ');

  expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
});

test('the torch can be switched on', async () => {
  const { device } = await openScanner();
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));

  expect(device.camera.isTorchOn).toBe(true);
});

test('a captured photo is scanned and leaves no temporary file', async () => {
  const { device } = await openScanner();
  device.camera.picture = createPicture(['TL-10001']);
  await pressButton('Take a photo');

  expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
  expect(device.temporaryFiles.size).toBe(0);
});

test('a saved photo is scanned', async () => {
  const { device } = await openScanner();
  device.savedPicture = createPicture(['TL-10001']);
  await pressButton('Choose a photo');

  expect(await screen.findByDisplayValue('TL-10001')).toBeOnTheScreen();
});

test('live frames are ignored while the photo picker is open', async () => {
  const { device } = await openScanner();
  jest.spyOn(device.services.images, 'pickImage').mockReturnValue(new Promise(() => {}));
  await pressButton('Choose a photo');

  await act(async () => device.camera.scanCodes('TL-10001'));

  expect(device.vibrationCount).toBe(0);
});

test('a photo without a code says so', async () => {
  await openScanner();
  await pressButton('Take a photo');

  expect(await screen.findByText(/No code found in that photo/)).toBeOnTheScreen();
});

test('a phone without a camera says so', async () => {
  const { device } = await openCapture();
  device.camera.isAvailable = false;
  await pressButton('Scan');

  expect(await screen.findByText('The camera is not available.')).toBeOnTheScreen();
});
