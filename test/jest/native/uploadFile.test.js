import ReactNativeBlobUtil from 'react-native-blob-util';

import { uploadFile } from '../../../src/native/uploadFile';

jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

const PHOTOS_URL = 'https://lodeline.test/photos';
let startTask;
let resolveTask;

const startUpload = (signal = new AbortController().signal) =>
  uploadFile({
    url: PHOTOS_URL,
    headers: { Authorization: 'Bearer token' },
    fields: { id: 'photo-1' },
    jpegBase64: 'YWJj',
    signal,
  });

// Like the library's, the task resolves on any status and rejects when it is cancelled.
beforeEach(() => {
  startTask = jest.fn(() => {
    let rejectTask;
    const task = new Promise((resolve, reject) => {
      resolveTask = resolve;
      rejectTask = reject;
    });
    task.cancel = () => rejectTask(new Error('canceled'));
    return task;
  });
  ReactNativeBlobUtil.config.mockReturnValue({ fetch: startTask });
});

test('posts the fields before the file', () => {
  startUpload();

  expect(startTask).toHaveBeenCalledWith(
    'POST',
    PHOTOS_URL,
    { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
    [
      { name: 'id', data: 'photo-1' },
      { name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data: 'YWJj' },
    ],
  );
});

test('follows no redirect', () => {
  startUpload();

  expect(ReactNativeBlobUtil.config).toHaveBeenLastCalledWith({ followRedirect: false });
});

test('resolves with the status and body of an error response', async () => {
  const upload = startUpload();

  resolveTask({ info: () => ({ status: 413 }), text: () => '{"code":"tooLarge"}' });

  await expect(upload).resolves.toEqual({ status: 413, bodyText: '{"code":"tooLarge"}' });
});

test('cancels the task when the signal aborts', async () => {
  const controller = new AbortController();
  const upload = startUpload(controller.signal);

  controller.abort();

  await expect(upload).rejects.toThrow('canceled');
});

test('starts no task when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(startUpload(controller.signal)).rejects.toThrow('aborted');

  expect(startTask).not.toHaveBeenCalled();
});
