/**
 * @typedef {object} KnownUnit A unit's state as far as this device knows it. Times are RFC 3339.
 * @property {string} id
 * @property {boolean} isKnown
 * @property {string | null} unitTypeId
 * @property {string} status
 * @property {string | null} statusSince
 * @property {{ status: string, since: string }[]} statusHistory Oldest first; ends with `status`.
 * @property {string | null} lastLocationId
 * @property {string | null} lastTxAt
 * @property {string | null} lastTransactionId
 * @property {Record<string, string>} lastTimeByTxType
 * @property {string | null} destinationLocationId Set while the unit is on its way.
 * @property {number | null} dispatchedQuantity Of the latest dispatch.
 * @property {string | null} dispatchDestinationId Of the latest dispatch.
 * @property {number | null} balance Of a stockpile, as the server last reported it.
 */

/**
 * Returns the state of a unit as the server reported it, or of an unseen unit.
 * @param {string} id
 * @param {object | null} [serverUnit]
 * @returns {KnownUnit}
 */
export const createKnownUnit = (id, serverUnit = null) => ({
  id,
  isKnown: serverUnit !== null,
  unitTypeId: serverUnit?.unitTypeId ?? null,
  status: serverUnit?.status ?? 'new',
  statusSince: serverUnit?.statusSince ?? null,
  statusHistory: serverUnit?.statusSince
    ? [{ status: serverUnit.status, since: serverUnit.statusSince }]
    : [],
  lastLocationId: serverUnit?.lastLocationId ?? null,
  lastTxAt: serverUnit?.lastTxAt ?? null,
  lastTransactionId: serverUnit?.lastTransactionId ?? null,
  lastTimeByTxType: serverUnit?.lastTxTypeId
    ? { [serverUnit.lastTxTypeId]: serverUnit.lastTxAt }
    : {},
  destinationLocationId: serverUnit?.destinationLocationId ?? null,
  dispatchedQuantity: serverUnit?.dispatchedQuantity ?? null,
  dispatchDestinationId: serverUnit?.dispatchDestinationId ?? null,
  balance: serverUnit?.balance ?? null,
});

/**
 * Returns the state of `unit` after `transaction`.
 * @param {KnownUnit} unit
 * @param {import('./ticket').Ticket} transaction A queue row, a ticket or a transaction.
 * @param {{ kind: string, nextStatus?: string } | null} txType Null if the device lacks the type.
 * @returns {KnownUnit}
 */
export const applyTransaction = (unit, transaction, txType) => {
  const { capturedAt } = transaction;
  const nextUnit = {
    ...unit,
    isKnown: true,
    unitTypeId: unit.unitTypeId ?? transaction.unitTypeId,
    lastLocationId: transaction.locationId,
    lastTxAt: capturedAt,
    lastTransactionId: transaction.id,
    lastTimeByTxType: { ...unit.lastTimeByTxType, [transaction.txTypeId]: capturedAt },
  };
  if (txType?.nextStatus && txType.nextStatus !== unit.status) {
    nextUnit.status = txType.nextStatus;
    nextUnit.statusSince = capturedAt;
    nextUnit.statusHistory = [
      ...unit.statusHistory,
      { status: txType.nextStatus, since: capturedAt },
    ];
    nextUnit.destinationLocationId = null;
  }
  if (txType?.kind === 'dispatch') {
    nextUnit.destinationLocationId = transaction.destinationLocationId ?? null;
    nextUnit.dispatchDestinationId = nextUnit.destinationLocationId;
    nextUnit.dispatchedQuantity = transaction.quantity ?? null;
  }
  return nextUnit;
};

/**
 * Inserts a scanned ticket among the device's own transactions, unless the server's state or
 * those transactions already account for its dispatch.
 * @template {{ id: string, capturedAt: string }} Transaction
 * @param {KnownUnit} serverState
 * @param {Transaction[]} transactions In the order in which they were saved.
 * @param {(import('./ticket').Ticket & { scannedAt: number }) | null} ticket
 * @returns {(Transaction | import('./ticket').Ticket)[]}
 */
export const mergeTicket = (serverState, transactions, ticket) => {
  if (!ticket) return transactions;
  // The dispatching device's clock may be ahead, but its dispatch preceded the scan.
  const dispatchTime = Math.min(Date.parse(ticket.capturedAt), ticket.scannedAt);
  const isAccountedFor =
    serverState.lastTransactionId === ticket.id ||
    Date.parse(serverState.lastTxAt) >= dispatchTime ||
    transactions.some(({ id }) => id === ticket.id);
  if (isAccountedFor) return transactions;

  const isEarlier = ({ capturedAt }) => Date.parse(capturedAt) < dispatchTime;
  return [
    ...transactions.filter(isEarlier),
    ticket,
    ...transactions.filter((item) => !isEarlier(item)),
  ];
};

/**
 * Tells whether a queue row still applies on top of the server's report: it is unsent, or was
 * accepted after the report was requested.
 * @param {{ syncState: string, sentSequence: number | null }} row
 * @param {number} coveredSequence The last `sentSequence` at the time of that request.
 */
export const isOverlaid = ({ syncState, sentSequence }, coveredSequence) =>
  syncState === 'sent' ? sentSequence > coveredSequence : syncState !== 'failed';
