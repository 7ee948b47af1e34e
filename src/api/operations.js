/**
 * @typedef {object} Operation
 * @property {string} method
 * @property {string} path A `{name}` segment takes the parameter of that name.
 * @property {string} [member] A member that every JSON response has. It tells the server's
 *   response from that of a captive portal. Without it, the response has no body.
 * @property {RegExp} [contentType] Set if the response is a file.
 * @property {boolean} [isBulk] Set if a body can have hundreds of kilobytes.
 */

/**
 * The operations of openapi.yaml that the app calls, except the photo upload and the WebSocket.
 * @type {Partial<Record<keyof import('./schema').operations, Operation>>}
 */
export const OPERATIONS = {
  getHealth: { method: 'GET', path: '/health' },
  login: { method: 'POST', path: '/auth/login', member: 'uploadToken' },
  logout: { method: 'POST', path: '/auth/logout' },
  getConfig: { method: 'GET', path: '/config', member: 'uploadToken' },
  getConfigVersion: { method: 'GET', path: '/config-versions/{version}', member: 'txTypes' },
  getPhoto: { method: 'GET', path: '/photos/{id}', contentType: /^image\//, isBulk: true },
  postTransaction: { method: 'POST', path: '/transactions', member: 'anomalies' },
  postTransactionBatch: {
    method: 'POST',
    path: '/transactions/batch',
    member: 'results',
    isBulk: true,
  },
  findMissingTransactions: { method: 'POST', path: '/transactions/missing', member: 'missingIds' },
  // The body has an `id` of its own, so the path parameter has another name here.
  postCorrection: {
    method: 'POST',
    path: '/transactions/{transactionId}/corrections',
    member: 'corrections',
  },
  searchUnits: { method: 'GET', path: '/units', member: 'items' },
  getUnit: { method: 'GET', path: '/units/{id}', member: 'unitTypeId' },
  getUnitChain: { method: 'GET', path: '/units/{id}/chain', member: 'transactions' },
  getUnitOrigins: { method: 'GET', path: '/units/{id}/origins', member: 'origins' },
  listUnitStatuses: { method: 'GET', path: '/unit-statuses', member: 'hasMore', isBulk: true },
  listUnitsInTransit: { method: 'GET', path: '/units-in-transit', member: 'items' },
  listAnomalies: { method: 'GET', path: '/anomalies', member: 'items' },
  countAnomalies: { method: 'GET', path: '/anomalies/count', member: 'openCount' },
  getAnomaly: { method: 'GET', path: '/anomalies/{id}', member: 'anomaly' },
  updateAnomaly: { method: 'PATCH', path: '/anomalies/{id}', member: 'transactionId' },
  updateAnomalyGroup: {
    method: 'PATCH',
    path: '/anomaly-groups/{groupKey}',
    member: 'updatedCount',
  },
  getDashboard: { method: 'GET', path: '/dashboard', member: 'unitsByStatus' },
};
