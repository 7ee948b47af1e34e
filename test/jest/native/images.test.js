import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';

import { getImageSize, pickImage, resizeImage } from '../../../src/native/images';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/source.jpg';
const SAVED_IMAGE = { uri: 'file:///cache/ImageManipulator/one.jpg', width: 1200, height: 1600 };
let image;
let context;

beforeEach(() => {
  image = {
    width: 3000,
    height: 4000,
    saveAsync: jest.fn().mockResolvedValue(SAVED_IMAGE),
    release: jest.fn(),
  };
  context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('returns the URI of the picked image', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: SOURCE_URI, width: 10, height: 10 }] });

  await expect(pickImage()).resolves.toEqual({ uri: SOURCE_URI });
});

test('returns null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(pickImage()).resolves.toBeNull();
});

test('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file' });

  await expect(pickImage()).rejects.toThrow('Unsupported file');
});

test('returns the size of the decoded image', async () => {
  await expect(getImageSize(SOURCE_URI)).resolves.toEqual({ width: 3000, height: 4000 });
});

test('saves a JPEG at the given quality', async () => {
  await expect(resizeImage(SOURCE_URI, { quality: 0.7 })).resolves.toEqual(SAVED_IMAGE);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test.each([
  ['the width', { width: 1600 }, [[{ width: 1600 }]]],
  ['the height', { height: 1600 }, [[{ height: 1600 }]]],
  ['no side', {}, []],
])('scales by %s', async (_name, size, expectedCalls) => {
  await resizeImage(SOURCE_URI, { ...size, quality: 0.7 });

  expect(context.resize.mock.calls).toStrictEqual(expectedCalls);
});

test('releases native memory when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(resizeImage(SOURCE_URI, { quality: 0.7 })).rejects.toThrow('No space left');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
