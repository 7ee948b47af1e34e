import axios from 'axios';
import { fromByteArray } from 'base64-js';

import { AppError, formatTimestamp } from '../domain';
import { OPERATIONS } from './operations';
import { createResponseError, readJsonResponse } from './responses';

/**
 * @typedef {Record<keyof import('./schema').operations,
 *   (parameters?: object, options?: { timeoutMs?: number }) => Promise<object | null>>} Api
 *   `parameters` holds the path parameters, and the query or the members of the body. A file
 *   resolves to `{ contentType, base64 }`. Every failure is an AppError.
 */

const REQUEST_TIMEOUT_MS = 30_000;
// Allows 500 KB on a 2G link. A request that always timed out would block every later sync.
const BULK_TIMEOUT_MS = 120_000;

const throwOffline = (cause) => {
  throw new AppError('offline', { cause });
};

const fillPath = (template, parameters) => {
  const otherParameters = { ...parameters };
  const path = template.replace(/\{(\w+)\}/g, (placeholder, name) => {
    delete otherParameters[name];
    return encodeURIComponent(parameters[name]);
  });
  return { path, otherParameters };
};

const readFileResponse = ({ status, headers, data }, expectedContentType) => {
  const bytes = new Uint8Array(data);
  const contentType = headers['content-type'] ?? '';
  if (status !== 200 || !expectedContentType.test(contentType)) {
    throw createResponseError(status, new TextDecoder().decode(bytes));
  }
  return { contentType, base64: fromByteArray(bytes) };
};

/**
 * Creates the client of the server's HTTP API.
 * @param {{ getBaseUrl: () => string, getToken: () => string | null,
 *   uploadFile: import('../context/services').UploadFile, clock: { now: () => number } }} options
 * @returns {Api}
 */
export const createApi = ({ getBaseUrl, getToken, uploadFile, clock }) => {
  const buildHeaders = () => ({
    ...(getToken() && { Authorization: `Bearer ${getToken()}` }),
    'X-Device-Time': formatTimestamp(clock.now()),
  });

  const sendRequest = async (operation, parameters, { timeoutMs } = {}) => {
    const { method, member, contentType, isBulk } = operation;
    const { path, otherParameters } = fillPath(operation.path, parameters);
    const response = await axios
      .request({
        method,
        url: getBaseUrl() + path,
        [method === 'POST' || method === 'PATCH' ? 'data' : 'params']: otherParameters,
        headers: buildHeaders(),
        timeout: timeoutMs ?? (isBulk ? BULK_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        responseType: contentType ? 'arraybuffer' : 'text',
        validateStatus: null,
      })
      .catch(throwOffline);
    return contentType
      ? readFileResponse(response, contentType)
      : readJsonResponse({ status: response.status, bodyText: response.data }, member);
  };

  const uploadPhoto = async ({ jpegBase64, ...fields }, { timeoutMs = BULK_TIMEOUT_MS } = {}) => {
    // The uploader's own timeout restarts with every packet, so it sets no total limit.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const response = await uploadFile({
      url: `${getBaseUrl()}/photos`,
      headers: buildHeaders(),
      fields,
      jpegBase64,
      signal: controller.signal,
    })
      .catch(throwOffline)
      .finally(() => clearTimeout(timer));
    return readJsonResponse(response, 'remoteHandle');
  };

  const requestFunctions = Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    (parameters, options) => sendRequest(operation, parameters, options),
  ]);
  return { ...Object.fromEntries(requestFunctions), uploadPhoto };
};

/**
 * Returns the arguments of the WebSocket of change events. The token stays out of the URL, which
 * proxies log.
 * @param {string} baseUrl
 * @param {string} token
 */
export const getEventsSocketArguments = (baseUrl, token) => ({
  url: `${baseUrl.replace(/^http/, 'ws')}/events`,
  protocols: ['lodeline', `bearer.${token}`],
});
