import { act, fireEvent, screen } from '@testing-library/react-native';
import { computeQuantity, createId, findById } from '../../../src/domain';
import {
  configuration,
  createFakeApi,
  locations,
  rules,
  txTypes,
  unitTypes,
  users,
} from '../../fakes/api';
import { openTab, pressButton, renderSignedInApp, typeText } from '../renderApp';

/**
 * Stores a transaction on the fake server, as another phone would have sent it.
 * @param {object} server
 * @param {{ txType?: object, location?: object } & Record<string, unknown>} [members]
 */
export const addTransaction = (
  server,
  { txType = txTypes.weigh, location = locations.pit, ...members } = {},
) => {
  const { values = txType.quantityField ? { [txType.quantityField]: 20 } : {} } = members;
  const transaction = {
    id: createId(),
    projectId: configuration.project.id,
    configVersion: 1,
    unitId: 'TL-10001',
    unitTypeId: unitTypes.truckload.id,
    txTypeId: txType.id,
    locationId: location.id,
    lat: location.lat,
    lng: location.lng,
    gpsAccuracyM: 6,
    // Later transactions of a test come later in the chain.
    capturedAt: new Date(Date.now() - 10_000 + server.transactions.size).toISOString(),
    userId: users.secondOperator.id,
    photoIds: [],
    values,
    quantity: computeQuantity(txType, values),
    ...members,
  };
  const { id, projectId, unitId, capturedAt } = transaction;
  server.transactions.set(id, transaction);
  server.setUnit({
    id: unitId,
    projectId,
    status: txType.nextStatus || (server.findUnit(projectId, unitId)?.status ?? 'new'),
    lastTransactionId: id,
    lastTxTypeId: txType.id,
    lastLocationId: location.id,
    lastTxAt: capturedAt,
  });
  return transaction;
};

/**
 * Stores an open anomaly on the fake server: a geofence breach, unless `members` say otherwise.
 * @param {object} server
 * @param {object} transaction
 * @param {object} [members]
 */
export const addAnomaly = (server, transaction, members) => {
  const { id, projectId, unitId, locationId, txTypeId, capturedAt } = transaction;
  const ruleId = members?.ruleId === undefined ? rules.geofence.id : members.ruleId;
  const anomaly = {
    id: createId(),
    transactionId: id,
    projectId,
    unitId,
    locationId,
    txTypeId,
    ruleId,
    message: findById(configuration.rules, ruleId)?.message,
    kind: 'geofence',
    measurement: { distanceM: 2003, radiusM: 200 },
    severity: 'warn',
    status: 'open',
    occurredAt: capturedAt,
    groupKey: createId(),
    history: [{ action: 'opened', createdAt: capturedAt }],
    ...members,
  };
  server.anomalies.push(anomaly);
  return anomaly;
};

/**
 * Renders the app for a supervisor, after `seed` has filled the fake server.
 * @param {(server: object) => unknown} seed
 * @param {{ changes?: object } & Parameters<typeof renderSignedInApp>[0]} [options] `changes` are
 *   applied to the test configuration.
 */
export const renderSeededApp = (seed, { changes, ...options } = {}) => {
  const server = createFakeApi(changes && { configurations: [{ ...configuration, ...changes }] });
  seed(server);
  return renderSignedInApp({ server, user: users.supervisor, ...options });
};

/**
 * Opens the unit search from the Queue, with `query` typed.
 * @param {string} query
 */
export const searchUnits = async (query) => {
  await openTab('Queue');
  await typeText('Search a unit ID', query);
  await act(async () => fireEvent(screen.getByLabelText('Search a unit ID'), 'submitEditing'));
  await screen.findByText('Find a unit');
};

/**
 * Opens a unit's chain through the search.
 * @param {string} unitId
 */
export const openUnit = async (unitId) => {
  await searchUnits(unitId);
  await pressButton(new RegExp(`^${unitId}`));
  await screen.findByRole('heading', { name: unitId });
};

/**
 * Delivers a live update.
 * @param {object} server
 * @param {string} type
 */
export const emitEvent = (server, type) => act(async () => server.emitEvent({ type }));

/**
 * Lists the visible texts that match `pattern`, in order, with plain spaces.
 * @param {RegExp} pattern
 */
export const listTexts = (pattern) =>
  screen.queryAllByText(pattern).map(({ props }) => [props.children].flat()[0].replace(/\s/g, ' '));
