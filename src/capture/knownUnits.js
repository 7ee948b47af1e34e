import {
  AppError,
  applyTransaction,
  createKnownUnit,
  findById,
  isOverlaid,
  isTicket,
  mergeTicket,
  normalizeUnitId,
  parseTicket,
} from '../domain';

/** @typedef {import('../db/account').Account} Account */

/**
 * Returns the current configuration of one of the user's projects, or null.
 * @param {Account} account
 * @param {string} projectId
 */
export const findCurrentConfiguration = (account, projectId) => {
  const project = findById(account.session.get()?.projects ?? [], projectId);
  return project && account.configurations.find(projectId, project.configVersion);
};

const findTxType = (account, { projectId, configVersion, txTypeId }) => {
  const configuration =
    account.configurations.find(projectId, configVersion) ??
    findCurrentConfiguration(account, projectId);
  return findById(configuration?.txTypes ?? [], txTypeId);
};

const isTicketOf = (projectId, unitId) => (ticket) =>
  ticket.unitId === unitId && ticket.projectId === projectId;

/**
 * Returns the state of a unit: the server's last report, then a scanned ticket and this device's
 * transactions that the report does not cover.
 * @param {Account} account
 * @param {string} projectId
 * @param {string} unitId Normalized.
 * @returns {Promise<import('../domain/knownUnit').KnownUnit>}
 */
export const readKnownUnit = async (account, projectId, unitId) => {
  const serverUnit = await account.units.findUnit(projectId, unitId);
  const rows = account.queue
    .listUnitRows(unitId)
    .filter((row) => row.projectId === projectId && row.syncState !== 'failed');
  const serverState = createKnownUnit(unitId, serverUnit);
  const coveredSequence = Math.max(
    account.downloads.get()[projectId]?.coveredSequence ?? 0,
    serverUnit?.coveredSequence ?? 0,
  );
  // The server can hold a row that is still pending here, if its response was lost.
  const newerRows = rows
    .slice(rows.findIndex(({ id }) => id === serverState.lastTransactionId) + 1)
    .filter((row) => isOverlaid(row, coveredSequence));
  const ticket = account.tickets.get().find(isTicketOf(projectId, unitId)) ?? null;

  const unit = mergeTicket(serverState, newerRows, ticket).reduce(
    (state, transaction) => applyTransaction(state, transaction, findTxType(account, transaction)),
    serverState,
  );
  // The server reports only its latest transaction, and the duplicate rule needs each type's.
  const ownTimes = Object.fromEntries(rows.map((row) => [row.txTypeId, row.capturedAt]));
  return { ...unit, lastTimeByTxType: { ...ownTimes, ...unit.lastTimeByTxType } };
};

/**
 * Interprets a scanned code. A ticket is stored, unless a later one of its unit is.
 * @param {Account} account
 * @param {{ text: string, projectId: string, now: number }} scan
 * @returns {Promise<{ unitId: string, ticket: import('../domain/ticket').Ticket | null }>}
 * @throws {AppError} `invalidTicket` or `ticketOtherProject`.
 */
export const acceptScan = async (account, { text, projectId, now }) => {
  if (!isTicket(text)) return { unitId: normalizeUnitId(text), ticket: null };
  const ticket = parseTicket(text);
  if (!ticket) throw new AppError('invalidTicket');
  if (ticket.projectId !== projectId) throw new AppError('ticketOtherProject');

  await account.tickets.update((tickets) => {
    const storedTicket = tickets.find(isTicketOf(projectId, ticket.unitId));
    if (Date.parse(storedTicket?.capturedAt) >= Date.parse(ticket.capturedAt)) return tickets;
    return [...tickets.filter((item) => item !== storedTicket), { ...ticket, scannedAt: now }];
  });
  return { unitId: ticket.unitId, ticket };
};
