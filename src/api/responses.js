import { AppError } from '../domain';

/**
 * Returns the value of JSON `text`, or null if it is malformed.
 * @param {string} text
 */
export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/**
 * Returns the error for a response that is not the expected success. Only an error with the
 * server's JSON body has a `status`, so that a proxy or captive portal cannot fail an item or end
 * the session.
 * @param {number} status
 * @param {string} bodyText
 */
export const createResponseError = (status, bodyText) => {
  const { code, reason } = parseJson(bodyText) ?? {};
  if (status >= 500) return new AppError('serverError', { reason });
  if (status === 429) return new AppError('rateLimited', { reason });
  if (status >= 400 && typeof code === 'string' && typeof reason === 'string') {
    return new AppError(code, { reason, status });
  }
  return new AppError('offline');
};

/**
 * Returns the JSON body of a successful response, or null for one without content.
 * @param {{ status: number, bodyText: string }} response
 * @param {string} [member] A member that the body must have; without it, status 204 is expected.
 * @throws {AppError}
 */
export const readJsonResponse = ({ status, bodyText }, member) => {
  if (!member && status === 204) return null;
  const body = status === 200 ? parseJson(bodyText) : null;
  if (body?.[member] === undefined) throw createResponseError(status, bodyText);
  return body;
};
