import { computeQuantity, findById, orderChain } from '../../../src/domain';
import { getPage, listUnits, requireFound, selectInScope, toTransactionDetail } from './reads';

const searchUnits = ({ query, cursor, ...parameters }, context) =>
  getPage(
    listUnits(parameters, context).filter(({ id }) => id.startsWith(query)),
    cursor,
  );

const listUnitsInTransit = ({ cursor, ...parameters }, context) =>
  getPage(
    listUnits(parameters, context).filter(({ dispatchedAt }) => dispatchedAt),
    cursor,
  );

const getUnitChain = ({ id, ...parameters }, context) => {
  const { server } = context;
  const transactions = selectInScope(server.transactions.values(), parameters, context).filter(
    ({ unitId, stockpileUnitId }) => id === unitId || id === stockpileUnitId,
  );
  return {
    unit: requireFound(findById(listUnits(parameters, context), id)),
    transactions: orderChain(transactions).map((item) => toTransactionDetail(item, server)),
    anomalies: server.anomalies.filter(({ transactionId }) =>
      findById(transactions, transactionId),
    ),
  };
};

// Tracing is the real server's job: a test sets the unit's `provenance`.
const getUnitOrigins = ({ id, ...parameters }, context) => ({
  quantityUnit: 't',
  origins: [],
  destinations: [],
  ...requireFound(findById(listUnits(parameters, context), id)).provenance,
});

const postCorrection = ({ transactionId, ...correction }, { server, user }) => {
  const transaction = toTransactionDetail(
    requireFound(server.transactions.get(transactionId)),
    server,
  );
  if (findById(transaction.corrections, correction.id)) return transaction;

  const { txTypes } = server.findConfiguration(transaction.projectId, transaction.configVersion);
  const { values = transaction.values } = correction;
  const author = {
    userId: user.id,
    userName: user.displayName,
    createdAt: new Date().toISOString(),
  };
  server.transactions.set(transactionId, {
    ...transaction,
    values,
    originalValues: correction.values && (transaction.originalValues ?? transaction.values),
    quantity: computeQuantity(findById(txTypes, transaction.txTypeId), values),
    isVoided: correction.kind === 'void',
    corrections: [...transaction.corrections, { ...correction, ...author }],
  });
  return server.transactions.get(transactionId);
};

export const unitOperations = Object.freeze({
  searchUnits,
  listUnitsInTransit,
  getUnitChain,
  getUnitOrigins,
  postCorrection,
});
