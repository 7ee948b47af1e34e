import { hasFormContent } from '../domain';
import { downloadStatuses } from './downloadStatuses';
import { findDeliveredTicketIds, removeObsoleteTickets, removeOldSentItems } from './retention';
import { createAccountApi, refreshSession } from './session';
import { uploadQueue } from './uploadQueue';
import { verifySentItems } from './verifySentItems';

/**
 * @typedef {object} SyncRun
 * @property {import('../context/services').Services} services
 * @property {import('../db/device').Device} device
 * @property {() => void} assertRunning Throws once the engine is stopped.
 * @property {(progress: { doneCount: number, totalCount: number }) => void} onProgress
 */

const ignoreEvent = () => {};

// Runs every step although one fails, unless the server is unreachable. Resolves to the first
// error's code, or null.
const runSteps = async (run, steps) => {
  let errorCode = null;
  for (const step of steps) {
    try {
      run.assertRunning();
      await step();
    } catch (error) {
      errorCode ??= error.code ?? 'unknown';
      if (['offline', 'rateLimited', 'stopped'].includes(error.code)) break;
    }
  }
  return errorCode;
};

const createUploadSteps = ({ services, assertRunning }, account, listeners) => {
  if (!account.getTokens().uploadToken) return [];
  const { clock } = services;
  const api = createAccountApi(services, account, 'uploadToken');
  return [
    () => verifySentItems(api, account),
    () => uploadQueue({ api, account, clock, assertRunning, ...listeners }),
    () => removeOldSentItems(account, clock.now()),
  ];
};

const downloadAllStatuses = async ({ services, assertRunning }, account) => {
  if (!account.session.get()) return;
  const { projects, projectId: chosenId } = account.session.get();
  // Asked first, so that the download includes these dispatches.
  const deliveredIds = await findDeliveredTicketIds(
    createAccountApi(services, account, 'uploadToken'),
    account,
  );
  const projectIds = projects
    .filter(({ active }) => active)
    .map(({ id }) => id)
    .sort((a, b) => (b === chosenId) - (a === chosenId));
  for (const projectId of projectIds) {
    assertRunning();
    await downloadStatuses(services, account, projectId);
  }
  await removeObsoleteTickets(account, { deliveredIds, now: services.clock.now() });
};

/**
 * Uploads the active account's queue, then refreshes its configuration and unit statuses.
 * @param {SyncRun} run
 * @param {import('../db/account').Account} account
 * @returns {Promise<{ sentCount: number, failedCount: number, errorCode: string | null }>}
 */
export const syncActiveAccount = async (run, account) => {
  const counts = { sent: 0, failed: 0, pending: 0 };
  let totalCount = 0;
  let itemErrorCode = null;

  const reportProgress = () =>
    run.onProgress({ doneCount: counts.sent + counts.failed, totalCount });
  const listeners = {
    onStart: (pendingCount) => {
      totalCount = pendingCount;
      reportProgress();
    },
    onResults: (results) => {
      for (const { status, code } of results) {
        counts[status] += 1;
        if (status === 'pending') itemErrorCode ??= code;
      }
      reportProgress();
    },
  };

  const errorCode = await runSteps(run, [
    ...createUploadSteps(run, account, listeners),
    () => account.session.get() && refreshSession(run.services, account),
    () => downloadAllStatuses(run, account),
  ]);
  if (!errorCode) {
    const lastSyncAt = run.services.clock.now();
    await runSteps(run, [() => account.syncState.update((state) => ({ ...state, lastSyncAt }))]);
  }
  return {
    sentCount: counts.sent,
    failedCount: counts.failed,
    errorCode: errorCode ?? itemErrorCode,
  };
};

/**
 * Uploads what earlier users left on the device, and removes their accounts once these are empty.
 * @param {SyncRun} run
 * @returns {Promise<{ hasPendingItems: boolean }>}
 */
export const syncOtherAccounts = async (run) => {
  let hasPendingItems = false;
  for (const account of await run.device.openOtherAccounts()) {
    const isEmpty = () =>
      account.queue.listRows().length === 0 && !account.forms.get().some(hasFormContent);
    await runSteps(run, [
      ...createUploadSteps(run, account, { onStart: ignoreEvent, onResults: ignoreEvent }),
      () => isEmpty() && run.device.removeAccount(account, { unlessActive: true }),
    ]);
    hasPendingItems ||= account.queue.getCounts().pending > 0;
  }
  return { hasPendingItems };
};
