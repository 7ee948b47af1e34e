import { applyTransaction, computeQuantity, createKnownUnit, findById } from '../../../src/domain';
import { createServerError } from './errors';

const STATUS_PAGE_SIZE = 1000;

const getOriginalId = ({ id, originalTransactionId }) => originalTransactionId ?? id;

const hasStoredVersion = (transaction, server) =>
  transaction.originalTransactionId !== undefined &&
  [...server.transactions.values()].some(
    (stored) => getOriginalId(stored) === transaction.originalTransactionId,
  );

const findRejection = (transaction, { server, session }) => {
  if (hasStoredVersion(transaction, server)) {
    return { code: 'alreadyRecorded', reason: 'Another version is already in the register.' };
  }
  if (session.isRevoked) return { code: 'deviceRevoked', reason: 'This phone was signed out.' };
  if (!findById(server.findConfiguration(transaction.projectId).txTypes, transaction.txTypeId)) {
    return { code: 'typeRemoved', reason: 'Type no longer exists' };
  }
  if (!transaction.photoIds.every((id) => server.photos.has(id))) {
    return { code: 'unknownPhoto', reason: 'A photo was not uploaded.' };
  }
  return server.rejectTransaction(transaction);
};

// Applies transactions in arrival order; ordering and rules are the real server's job.
const acceptTransaction = (postedTransaction, { server, user }) => {
  const { projectId, configVersion, unitId, txTypeId, values } = postedTransaction;
  const txType = findById(server.findConfiguration(projectId, configVersion).txTypes, txTypeId);
  const quantity = computeQuantity(txType, values);
  const transaction = { ...postedTransaction, quantity, userId: user.id };
  server.transactions.set(transaction.id, transaction);

  const unit = createKnownUnit(unitId, server.findUnit(projectId, unitId));
  const { isKnown, statusHistory, lastTimeByTxType, ...state } = applyTransaction(
    unit,
    transaction,
    txType,
  );
  server.setUnit({ ...state, projectId, lastTxTypeId: txTypeId });
};

const submitTransaction = (transaction, context) => {
  const { id } = transaction;
  if (!context.server.transactions.has(id)) {
    const rejection = findRejection(transaction, context);
    if (rejection) {
      context.server.rejectedTransactions.push({ transaction, ...rejection });
      return { id, status: 'failed', anomalies: [], ...rejection };
    }
    acceptTransaction(transaction, context);
  }
  return { id, status: 'sent', anomalies: [] };
};

const uploadPhoto = ({ id, jpegBase64 }, { server }) => {
  server.photos.set(id, jpegBase64);
  return { remoteHandle: `/photos/${id}` };
};

const getPhoto = ({ id }, { server }) => {
  if (!server.photos.has(id)) throw createServerError(404, 'notFound');
  return { contentType: 'image/jpeg', base64: server.photos.get(id) };
};

const postTransaction = (transaction, context) => {
  const result = submitTransaction(transaction, context);
  if (result.status === 'failed') throw createServerError(422, result.code, result.reason);
  return result;
};

const postTransactionBatch = ({ transactions }, context) => ({
  results: transactions.map((transaction) => submitTransaction(transaction, context)),
});

const findMissingTransactions = ({ ids }, { server }) => ({
  missingIds: ids.filter((id) => !server.transactions.has(id)),
});

const getUnit = ({ id, project }, { server }) => {
  const unit = server.findUnit(project, id);
  if (!unit) throw createServerError(404, 'notFound');
  return unit;
};

const listUnitStatuses = ({ project, cursor = '0' }, { server }) => {
  const changes = server.unitChanges.slice(Number(cursor), Number(cursor) + STATUS_PAGE_SIZE);
  const nextIndex = Number(cursor) + changes.length;
  return {
    items: changes.filter(({ projectId }) => projectId === project),
    nextCursor: String(nextIndex),
    hasMore: nextIndex < server.unitChanges.length,
  };
};

export const transactionOperations = Object.freeze({
  uploadPhoto,
  getPhoto,
  postTransaction,
  postTransactionBatch,
  findMissingTransactions,
  getUnit,
  listUnitStatuses,
});
