import ReactNativeBlobUtil from 'react-native-blob-util';

/**
 * The library's timeout limits inactivity only, so the caller's `signal` carries the deadline.
 * @type {import('../context/services').UploadFile}
 */
export const uploadFile = async ({ url, headers, fields, jpegBase64, signal }) => {
  if (signal.aborted) throw new Error('The upload was aborted before it started.');

  const task = ReactNativeBlobUtil.config({ followRedirect: false }).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      // The library decodes the data of a part with a `filename` from base64.
      { name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data: jpegBase64 },
    ],
  );
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    return { status: response.info().status, bodyText: await response.text() };
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
};
