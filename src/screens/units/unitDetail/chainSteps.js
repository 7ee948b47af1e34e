import { getAnomalyTone } from '../../../constants/anomalies';
import { orderChain } from '../../../domain';

/**
 * @typedef {object} ChainStep
 * @property {string} id
 * @property {number} number From 1, as on the map.
 * @property {object} transaction One from this device has a `syncState`.
 * @property {object[]} anomalies The server's, or the warnings of a transaction from this device.
 * @property {import('../../../themes').Tone} tone
 * @property {boolean} isLast
 */

const getStepTone = (transaction, anomalies) => {
  if (transaction.isVoided) return 'neutral';
  if (transaction.syncState === 'failed') return 'danger';
  const tones = anomalies.map(getAnomalyTone);
  return ['danger', 'warning'].find((tone) => tones.includes(tone)) ?? 'info';
};

const indexAnomalies = (anomalies) => {
  const anomaliesByTransaction = new Map();
  for (const anomaly of anomalies.filter(({ isCleared }) => !isCleared)) {
    const others = anomaliesByTransaction.get(anomaly.transactionId) ?? [];
    anomaliesByTransaction.set(anomaly.transactionId, [...others, anomaly]);
  }
  return anomaliesByTransaction;
};

/**
 * Merges the server's chain with the transactions of this device that it lacks.
 * @param {{ transactions: object[], anomalies: object[] } | undefined} chain
 * @param {object[]} localTransactions In chain order.
 * @returns {ChainStep[]}
 */
export const buildChainSteps = (chain, localTransactions) => {
  const serverTransactions = chain?.transactions ?? [];
  const serverIds = new Set(serverTransactions.map(({ id }) => id));
  const localOnly = localTransactions.filter(({ id }) => !serverIds.has(id));
  const transactions =
    localOnly.length > 0 ? orderChain([...serverTransactions, ...localOnly]) : serverTransactions;
  const anomaliesByTransaction = indexAnomalies(chain?.anomalies ?? []);

  return transactions.map((transaction, index) => {
    const { id, unitId, txTypeId, warnings } = transaction;
    const anomalies =
      warnings?.map((warning) => ({ ...warning, unitId, txTypeId })) ??
      anomaliesByTransaction.get(id) ??
      [];
    return {
      id,
      number: index + 1,
      transaction,
      anomalies,
      tone: getStepTone(transaction, anomalies),
      isLast: index === transactions.length - 1,
    };
  });
};
