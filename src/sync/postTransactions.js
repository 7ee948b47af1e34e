import { AppError } from '../domain';

/**
 * @typedef {object} PostResult
 * @property {'sent' | 'failed' | 'pending'} status
 * @property {string} [code] Why the transaction is not sent.
 * @property {string} [reason]
 */

const REACHABILITY_TIMEOUT_MS = 10_000;

/**
 * Rethrows `error` unless it may concern one item alone. A timeout or a 5xx can be either, so a
 * health request decides.
 * @param {import('../api').Api} api
 * @param {AppError} error
 */
export const throwUnlessItemError = async (api, error) => {
  if (error.status === 401 || ['rateLimited', 'signedOut'].includes(error.code)) throw error;
  if (error.code === 'offline' || error.code === 'serverError') {
    await api.getHealth({}, { timeoutMs: REACHABILITY_TIMEOUT_MS });
  }
};

const postOne = async (api, transaction) => {
  try {
    const { id, status } = await api.postTransaction(transaction);
    if (id !== transaction.id) throw new AppError('serverError');
    return { status };
  } catch (error) {
    if (error.status === 422) return { status: 'failed', code: error.code, reason: error.reason };
    await throwUnlessItemError(api, error);
    return { status: 'pending', code: error.code };
  }
};

// Resolves to null if the transactions should be posted one by one.
const postBatch = async (api, transactions) => {
  try {
    const { results } = await api.postTransactionBatch({ transactions });
    const resultsById = new Map(results.map((result) => [result.id, result]));
    return new Map(
      transactions.map(({ id }) => [
        id,
        resultsById.get(id) ?? { status: 'pending', code: 'serverError' },
      ]),
    );
  } catch (error) {
    if (error.code === 'offline') throw error;
    await throwUnlessItemError(api, error);
    return null;
  }
};

/**
 * Posts transactions in one request, or one by one if the server fails the batch.
 * @param {import('../api').Api} api
 * @param {object[]} transactions
 * @param {(resultsById: Map<string, PostResult>) => Promise<void>} storeResults Called after each
 *   response.
 */
export const postTransactions = async (api, transactions, storeResults) => {
  const batchResults = transactions.length > 1 ? await postBatch(api, transactions) : null;
  if (batchResults) {
    await storeResults(batchResults);
    return;
  }
  for (const transaction of transactions) {
    await storeResults(new Map([[transaction.id, await postOne(api, transaction)]]));
  }
};
