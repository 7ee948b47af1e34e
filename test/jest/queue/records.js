import { txTypes } from '../../fakes/api';

export const REJECTION = { code: 'invalidValue', reason: 'Net weight must be at most 15.' };

/**
 * Records a Weigh that the server rejects once. The sync also sends the earlier items.
 * @param {object} phone A phone of `launchSignedInPhone`.
 * @param {string} unitId
 */
export const recordRejectedItem = async (phone, unitId) => {
  const { server } = phone;
  server.rejectTransaction = (transaction) => (transaction.unitId === unitId ? REJECTION : null);
  await phone.recordUnit(txTypes.weigh, unitId);
  await phone.syncNow();
  server.rejectTransaction = () => null;
};

/**
 * Leaves TL-10001 sent, TL-10002 failed and TL-10003 pending.
 * @param {object} phone A phone of `launchSignedInPhone`.
 */
export const recordEachState = async (phone) => {
  await phone.recordUnit(txTypes.weigh, 'TL-10001');
  await recordRejectedItem(phone, 'TL-10002');
  await phone.recordUnit(txTypes.weigh, 'TL-10003');
};
