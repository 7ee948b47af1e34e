import { decodeColumns, encodeColumns } from './columns';

/**
 * @typedef {object} QueueItem The immutable record of a saved transaction.
 * @property {object} transaction As it is posted.
 * @property {number | null} quantity
 * @property {import('../domain/rules').Breach[]} warnings
 */

/**
 * @typedef {object} QueueRow An item's entry in the index: its sync state, and what lists and
 *   status lookups need.
 * @property {string} id
 * @property {string} projectId
 * @property {number} configVersion
 * @property {string} locationId
 * @property {string} txTypeId
 * @property {string} unitId
 * @property {string} unitTypeId
 * @property {number} capturedMs
 * @property {string} capturedAt
 * @property {number | null} quantity
 * @property {number} photoCount
 * @property {boolean} hasGps
 * @property {number} warningCount
 * @property {string | null} batchId
 * @property {string | null} destinationLocationId
 * @property {string | null} stockpileUnitId
 * @property {'pending' | 'sending' | 'sent' | 'failed'} syncState
 * @property {{ code: string, reason?: string } | null} syncError
 * @property {number | null} sentSequence Increases with each response that accepts items.
 * @property {number | null} sentMs
 */

const TRANSACTION_FIELDS = [
  'id',
  'projectId',
  'configVersion',
  'locationId',
  'txTypeId',
  'unitId',
  'unitTypeId',
  'batchId',
  'destinationLocationId',
  'stockpileUnitId',
];
const STORED_FIELDS = [
  ...TRANSACTION_FIELDS,
  'capturedMs',
  'quantity',
  'photoCount',
  'hasGps',
  'warningCount',
  'syncState',
  'syncError',
  'sentSequence',
  'sentMs',
];

export const PENDING_STATE = {
  syncState: 'pending',
  syncError: null,
  sentSequence: null,
  sentMs: null,
};

/**
 * Returns the members that mark a row as failed.
 * @param {{ code: string, reason?: string }} error
 */
export const createFailedState = ({ code, reason }) => ({
  ...PENDING_STATE,
  syncState: 'failed',
  syncError: { code, reason },
});

/**
 * Returns the pending row of `item`.
 * @param {QueueItem} item
 * @returns {QueueRow}
 */
export const createQueueRow = ({ transaction, quantity, warnings }) => ({
  ...Object.fromEntries(TRANSACTION_FIELDS.map((name) => [name, transaction[name] ?? null])),
  capturedMs: Date.parse(transaction.capturedAt),
  capturedAt: transaction.capturedAt,
  quantity,
  photoCount: transaction.photoIds.length,
  hasGps: transaction.lat !== undefined,
  warningCount: warnings.length,
  ...PENDING_STATE,
});

/**
 * Returns the row of an item of which only the ID is readable.
 * @param {string} id
 * @returns {QueueRow}
 */
export const createCorruptRow = (id) => ({
  ...Object.fromEntries(STORED_FIELDS.map((name) => [name, null])),
  id,
  capturedAt: null,
  ...createFailedState({ code: 'corrupt' }),
});

/**
 * Encodes one page of the index.
 * @param {QueueRow[]} rows
 */
export const encodePage = (rows) => encodeColumns(rows, STORED_FIELDS);

/**
 * Decodes one page of the index. No request survives a restart, so `sending` becomes `pending`.
 * @param {unknown[][][]} columns
 * @returns {QueueRow[]}
 */
export const decodePage = (columns) => {
  const rows = decodeColumns(columns, STORED_FIELDS);
  for (const row of rows) {
    row.capturedAt = row.capturedMs === null ? null : new Date(row.capturedMs).toISOString();
    if (row.syncState === 'sending') row.syncState = 'pending';
  }
  return rows;
};
