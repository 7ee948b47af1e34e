import { AppError } from './appError';

const SERVER_URL_FORMAT =
  /^(?:(https?):\/\/)?((?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/**
 * Returns the canonical form of a typed server address. HTTPS is the default scheme.
 * @param {string} text
 * @param {{ allowsHttp: boolean }} buildSettings
 * @throws {AppError} `invalidServerUrl` or `httpsRequired`.
 */
export const parseServerUrl = (text, { allowsHttp }) => {
  const match = SERVER_URL_FORMAT.exec(text.trim());
  if (!match) throw new AppError('invalidServerUrl');
  const [, scheme = 'https', host, path] = match;
  const origin = `${scheme}://${host}`.toLowerCase();
  if (origin.startsWith('http:') && !allowsHttp) throw new AppError('httpsRequired');
  return origin + path;
};
