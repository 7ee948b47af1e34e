import { findById } from '../../../src/domain';
import { createServerError } from './errors';
import { getPage, listMatchingAnomalies, requireFound, toTransactionDetail } from './reads';

const reviewAnomaly = (anomaly, { status, comment }, user) => {
  if (comment.trim() === '') throw createServerError(422, 'commentRequired');
  const createdAt = new Date().toISOString();
  anomaly.history.push({ action: status, comment, userName: user.displayName, createdAt });
  return Object.assign(anomaly, { status, comment });
};

const listAnomalies = ({ grouped, cursor, ...parameters }, context) => {
  const anomalies = listMatchingAnomalies(parameters, context);
  const items = anomalies.flatMap((anomaly) => {
    const group = anomalies.filter(({ groupKey }) => groupKey === anomaly.groupKey);
    return grouped && group[0] !== anomaly ? [] : { ...anomaly, groupCount: group.length };
  });
  return getPage(items, cursor);
};

const countAnomalies = (parameters, context) => ({
  openCount: listMatchingAnomalies({ ...parameters, status: 'open' }, context).filter(
    ({ isWaitingForSync }) => !isWaitingForSync,
  ).length,
});

const getAnomaly = ({ id }, context) => {
  const { server } = context;
  const { history, destinationLastSyncAt, ...anomaly } = requireFound(
    findById(listMatchingAnomalies({}, context), id),
  );
  const transaction = toTransactionDetail(server.transactions.get(anomaly.transactionId), server);
  return { anomaly, transaction, history, destinationLastSyncAt };
};

const updateAnomaly = ({ id, ...review }, context) =>
  reviewAnomaly(
    requireFound(findById(listMatchingAnomalies({}, context), id)),
    review,
    context.user,
  );

const updateAnomalyGroup = ({ groupKey, ...review }, context) => ({
  updatedCount: listMatchingAnomalies({ group: groupKey }, context)
    .filter(({ status }) => status !== 'resolved')
    .map((anomaly) => reviewAnomaly(anomaly, review, context.user)).length,
});

export const anomalyOperations = Object.freeze({
  listAnomalies,
  countAnomalies,
  getAnomaly,
  updateAnomaly,
  updateAnomalyGroup,
});
