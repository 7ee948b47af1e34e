import { AppError } from '../../../src/domain';
import { accountOperations } from './accountOperations';
import { anomalyOperations } from './anomalyOperations';
import { configuration, otherConfiguration, users } from './configuration';
import { dashboardOperations } from './dashboardOperations';
import { createServerError } from './errors';

import { transactionOperations } from './transactionOperations';
import { unitOperations } from './unitOperations';

export * from './configuration';
export { createServerError };

const PUBLIC_OPERATIONS = ['getHealth', 'login'];
const UPLOAD_OPERATIONS = [
  'uploadPhoto',
  'postTransaction',
  'postTransactionBatch',
  'findMissingTransactions',
  'logout',
];

const copyJson = (value) => JSON.parse(JSON.stringify(value ?? null));

const waitMs = (durationMs) =>
  new Promise((resolve) => {
    setTimeout(resolve, durationMs);
  });

const authenticate = (server, operation, token) => {
  if (PUBLIC_OPERATIONS.includes(operation)) return {};
  const [tokenName, deviceNumber] = token?.split('.') ?? [];
  const session = server.sessions[deviceNumber - 1];
  const isUpload = UPLOAD_OPERATIONS.includes(operation);
  const isRevoked = session?.isRevoked && !operation.startsWith('postTransaction');
  if (!session || isRevoked || (tokenName !== 'token' && !isUpload)) {
    throw createServerError(401, 'unauthorized');
  }
  const user = server.users.find(({ id }) => id === session.userId);
  if (!user.active && !isUpload) throw createServerError(403, 'inactive');
  return { user, session };
};

const handleRequest = async (server, { operation, parameters, token, timeoutMs = Infinity }) => {
  if (server.delayMs > 0) await waitMs(Math.min(server.delayMs, timeoutMs));
  if (server.isOffline || server.delayMs > timeoutMs) throw new AppError('offline');
  server.requests.push({ operation, parameters });
  await server.beforeRequest({ operation, parameters });
  if (server.refusals[operation]) throw server.refusals[operation];

  const context = { server, ...authenticate(server, operation, token) };
  const response = copyJson(await server.operations[operation](parameters, context));
  await server.beforeResponse({ operation, parameters });
  return response;
};

/**
 * Creates an in-memory server without rule logic. Its `createApi` and `createWebSocket` are services.
 * @param {{ configurations?: object[], users?: object[] }} [data]
 */
export const createFakeApi = (data = {}) => {
  const units = new Map();
  const server = {
    isOffline: false,
    delayMs: 0,
    /** By operation: the error that it throws. */
    refusals: {},
    /**
     * Returns `{ code, reason }` to answer a transaction with 422.
     * @type {(transaction: object) => object | null}
     */
    rejectTransaction: () => null,
    /** Hooks that may wait or throw, before and after an operation takes effect. */
    beforeRequest: () => {},
    beforeResponse: () => {},

    /** By name: `(parameters, { server, user, session }) => response`. */
    operations: {
      ...accountOperations,
      ...transactionOperations,
      ...unitOperations,
      ...anomalyOperations,
      ...dashboardOperations,
    },
    configurations: copyJson(data.configurations ?? [configuration, otherConfiguration]),
    users: copyJson(data.users ?? Object.values(users)),
    sessions: [],
    transactions: new Map(),
    rejectedTransactions: [],
    /** A test adds them; each has its `history`. */
    anomalies: [],
    photos: new Map(),
    unitChanges: [],
    requests: [],
    sockets: new Set(),

    findConfiguration: (projectId, version) =>
      server.configurations.findLast(
        ({ project }) =>
          project.id === projectId && (!version || project.configVersion === version),
      ),
    publishConfiguration: (document) => {
      const configVersion = server.findConfiguration(document.project.id).project.configVersion + 1;
      server.configurations.push({ ...document, project: { ...document.project, configVersion } });
    },
    updateUser: ({ id }, changes) =>
      Object.assign(
        server.users.find((user) => user.id === id),
        changes,
      ),
    findUnit: (projectId, unitId) => units.get(`${projectId}/${unitId}`) ?? null,
    setUnit: (members) => {
      const { project, unitTypes } = server.configurations[0];
      const unit = { projectId: project.id, unitTypeId: unitTypes[0].id, ...members };
      units.set(`${unit.projectId}/${unit.id}`, unit);
      server.unitChanges.push(unit);
    },
    emitEvent: (event) =>
      [...server.sockets].forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) })),

    createApi: ({ getToken }) =>
      Object.fromEntries(
        Object.keys(server.operations).map((operation) => [
          operation,
          (parameters = {}, { timeoutMs } = {}) =>
            handleRequest(server, {
              operation,
              parameters: copyJson(parameters),
              token: getToken(),
              timeoutMs,
            }),
        ]),
      ),
    createWebSocket: (url, protocols) => {
      const socket = { url, protocols, close: () => server.sockets.delete(socket) };
      server.sockets.add(socket);
      return socket;
    },
  };
  return server;
};
