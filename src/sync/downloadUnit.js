import { callWithSession } from './session';

const LOOKUP_TIMEOUT_MS = 2000;

/**
 * Downloads and stores the status of one unit.
 * @param {import('../context/services').Services} services
 * @param {import('../db/account').Account} account
 * @param {{ projectId: string, unitId: string }} unit
 */
export const downloadUnit = async (services, account, { projectId, unitId }) => {
  const coveredSequence = account.syncState.get().sentSequence;
  const unit = await callWithSession(services, account, {
    operation: 'getUnit',
    parameters: { id: unitId, project: projectId },
    timeoutMs: LOOKUP_TIMEOUT_MS,
  });
  const writer = account.units.createWriter(projectId);
  writer.add({ ...unit, coveredSequence });
  await writer.flush();
};
