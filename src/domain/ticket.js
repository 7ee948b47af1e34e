import { cleanScannedText, normalizeUnitId, validateUnitId } from './unitId';

/**
 * @typedef {object} Ticket What a receiving device needs to know about a dispatch.
 * @property {string} id The dispatch's transaction ID.
 * @property {string} projectId
 * @property {string} locationId
 * @property {string} txTypeId
 * @property {string} unitTypeId
 * @property {string | null} destinationLocationId
 * @property {string} capturedAt
 * @property {number | null} quantity
 * @property {string} unitId
 */

// Upper-case text with colons fits the dense alphanumeric mode of a QR code.
const PREFIX = 'LODELINE-TICKET:';
const UUID = '([0-9A-F]{32})';
const TICKET_FORMAT = new RegExp(
  `^${PREFIX}1:${UUID}:${UUID}:${UUID}:${UUID}:${UUID}:${UUID}?:(-?\\d{1,14}):(\\d{1,12}(?:\\.\\d{1,3})?)?:(.+):END$`,
);

const compactUuid = (uuid) => uuid?.replace(/-/g, '').toUpperCase();
const expandUuid = (digits) =>
  digits?.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') ?? null;

/**
 * Tells whether scanned text claims to be a ticket, valid or not.
 * @param {string} text
 */
export const isTicket = (text) => cleanScannedText(text).toUpperCase().startsWith(PREFIX);

/**
 * Returns the text of a dispatch's QR ticket. The final marker exposes a truncated scan.
 * @param {Ticket} dispatch A queue row, or a transaction with its `quantity`.
 */
export const encodeTicket = (dispatch) =>
  [
    `${PREFIX}1`,
    ...[
      dispatch.id,
      dispatch.projectId,
      dispatch.locationId,
      dispatch.txTypeId,
      dispatch.unitTypeId,
      dispatch.destinationLocationId,
    ].map(compactUuid),
    Date.parse(dispatch.capturedAt),
    dispatch.quantity,
    dispatch.unitId,
    'END',
  ].join(':');

/**
 * Parses scanned text as a ticket.
 * @param {string} text
 * @returns {Ticket | null} Null unless `text` is a complete ticket of a known version.
 */
export const parseTicket = (text) => {
  const match = TICKET_FORMAT.exec(normalizeUnitId(text));
  if (!match) return null;

  const [id, projectId, locationId, txTypeId, unitTypeId, destinationLocationId] = match
    .slice(1, 7)
    .map(expandUuid);
  const [capturedMs, quantity, unitIdText] = match.slice(7);
  const unitId = normalizeUnitId(unitIdText);
  if (validateUnitId(unitId)) return null;
  return {
    id,
    projectId,
    locationId,
    txTypeId,
    unitTypeId,
    destinationLocationId,
    capturedAt: new Date(Number(capturedMs)).toISOString(),
    quantity: quantity === undefined ? null : Number(quantity),
    unitId,
  };
};
