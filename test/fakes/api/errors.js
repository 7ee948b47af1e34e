import { createResponseError } from '../../../src/api/responses';

/**
 * Returns the error that the real client throws for a response with the server's JSON body.
 * @param {number} status
 * @param {string} code
 * @param {string} [reason]
 */
export const createServerError = (status, code, reason = code) =>
  createResponseError(status, JSON.stringify({ code, reason }));
