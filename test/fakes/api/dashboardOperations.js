import { findById, sumQuantities } from '../../../src/domain';
import { listMatchingAnomalies, listUnits, selectInScope } from './reads';

// One row for each distinct result of `getKeys`, with the totals of the items that share it.
const aggregateRows = (items, getKeys, getTotals) =>
  [...new Set(items.map((item) => JSON.stringify(getKeys(item))))].map((keys) => ({
    ...JSON.parse(keys),
    ...getTotals(items.filter((item) => JSON.stringify(getKeys(item)) === keys)),
  }));

// It dates a transaction by the first ten characters of its `capturedAt`.
const getDashboard = ({ from, to, ...parameters }, context) => {
  const getDate = ({ capturedAt }) => capturedAt.slice(0, 10);
  const transactions = selectInScope(
    context.server.transactions.values(),
    parameters,
    context,
  ).filter((transaction) => getDate(transaction) >= from && getDate(transaction) <= to);
  return {
    unitsByStatus: aggregateRows(
      listUnits(parameters, context).filter((unit) =>
        findById(transactions, unit.lastTransactionId),
      ),
      ({ status }) => ({ status }),
      (units) => ({ unitCount: units.length }),
    ),
    transactionsPerDay: aggregateRows(
      transactions,
      (transaction) => ({ date: getDate(transaction) }),
      (items) => ({ transactionCount: items.length }),
    ),
    anomaliesByRule: aggregateRows(
      listMatchingAnomalies(parameters, context).filter((item) =>
        findById(transactions, item.transactionId),
      ),
      ({ ruleId, kind }) => ({ ruleId, kind }),
      (anomalies) => ({ anomalyCount: anomalies.length }),
    ),
    quantityByLocation: aggregateRows(
      transactions.filter(({ quantity }) => quantity !== null),
      ({ locationId, txTypeId }) => ({ locationId, txTypeId, quantityUnit: 't' }),
      (items) => ({ quantity: sumQuantities(items.map(({ quantity }) => quantity)) }),
    ),
  };
};

export const dashboardOperations = Object.freeze({ getDashboard });
