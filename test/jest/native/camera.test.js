import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { loadImage } from 'react-native-nitro-image';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

import { readBarcodes } from '../../../src/native/barcodes';
import CameraView from '../../../src/native/CameraView';

const mockController = { device: { hasTorch: true }, setTorchMode: jest.fn() };

jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: jest.fn(),
  useBarcodeScannerOutput: (options) => options,
}));
jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const MockCamera = ({ ref }) => {
    useImperativeHandle(ref, () => ({ controller: mockController }));
    return null;
  };
  return { Camera: MockCamera, CommonResolutions: {}, usePhotoOutput: jest.fn() };
});

const BARCODES = [{ rawValue: 'TL-1' }, { rawValue: undefined }, { rawValue: 'TL-2' }];
const photoOutput = { capturePhotoToFile: async () => ({ filePath: '/cache/one.jpg' }) };

const renderCamera = (props) =>
  render(
    <CameraView
      isActive
      isTorchOn={false}
      onReady={jest.fn()}
      onUnavailable={jest.fn()}
      {...props}
    />,
  );
const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;
const startSession = () => act(async () => getCameraProps().onStarted());

beforeEach(() => {
  usePhotoOutput.mockReturnValue(photoOutput);
  mockController.device.hasTorch = true;
  mockController.setTorchMode.mockReset().mockResolvedValue();
});

test('takes a JPEG and returns its path as a file URI', async () => {
  const ref = createRef();
  renderCamera({ ref });

  await expect(ref.current.takePhoto()).resolves.toEqual({ uri: 'file:///cache/one.jpg' });
  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
});

test('attaches no scanner without onCodes', () => {
  renderCamera();

  expect(getCameraProps().outputs).toEqual([photoOutput]);
});

test('reports the text values of a frame', () => {
  const onCodes = jest.fn();
  renderCamera({ onCodes });

  getCameraProps().outputs[1].onBarcodeScanned(BARCODES);

  expect(onCodes).toHaveBeenCalledWith(['TL-1', 'TL-2']);
});

test('reports the torch capability when the session starts', async () => {
  const onReady = jest.fn();
  renderCamera({ onReady });

  await startSession();

  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

test('turns the torch on only once the session runs', async () => {
  renderCamera({ isTorchOn: true });
  expect(mockController.setTorchMode).not.toHaveBeenCalled();

  await startSession();

  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});

test('sends no torch command to a camera without a torch', async () => {
  mockController.device.hasTorch = false;
  renderCamera({ isTorchOn: true });

  await startSession();

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

test('stays available when a torch command is cancelled', async () => {
  mockController.setTorchMode.mockRejectedValue(new Error('OperationCanceledException'));
  const onUnavailable = jest.fn();
  renderCamera({ onUnavailable });

  await startSession();

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a session error as unavailable', () => {
  const onUnavailable = jest.fn();
  renderCamera({ onUnavailable });

  getCameraProps().onError(new Error('No camera'));

  expect(onUnavailable).toHaveBeenCalled();
});

describe('readBarcodes', () => {
  const image = { dispose: jest.fn() };
  const scanner = { scanCodesInImageAsync: jest.fn(), dispose: jest.fn() };

  beforeEach(() => {
    jest.clearAllMocks();
    loadImage.mockResolvedValue(image);
    createBarcodeScanner.mockReturnValue(scanner);
  });

  test('returns the text values of a still image', async () => {
    scanner.scanCodesInImageAsync.mockResolvedValue(BARCODES);

    await expect(readBarcodes('file:///cache/one.jpg')).resolves.toEqual(['TL-1', 'TL-2']);
  });

  test('disposes of the image and the scanner when scanning fails', async () => {
    scanner.scanCodesInImageAsync.mockRejectedValue(new Error('Decoding failed'));

    await expect(readBarcodes('file:///cache/one.jpg')).rejects.toThrow('Decoding failed');

    expect(image.dispose).toHaveBeenCalled();
    expect(scanner.dispose).toHaveBeenCalled();
  });
});
