import { toByteArray } from 'base64-js';

/**
 * Uploads with `fetch`, for the preview and for tests against the real server.
 * @type {import('../../src/context/services').UploadFile}
 */
export const uploadFile = async ({ url, headers, fields, jpegBase64, signal }) => {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', new Blob([toByteArray(jpegBase64)], { type: 'image/jpeg' }), 'photo.jpg');
  const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'manual' });
  return { status: response.status, bodyText: await response.text() };
};
