import { createMutex } from '../db/scheduling';
import { AppError } from '../domain';
import { computeBackoffMs } from './backoff';
import { syncActiveAccount, syncOtherAccounts } from './syncAccounts';

/**
 * @typedef {object} SyncResult The outcome of a run for the active account.
 * @property {number} runNumber
 * @property {boolean} isManual
 * @property {number} sentCount
 * @property {number} failedCount
 * @property {number} pendingCount
 * @property {string | null} errorCode
 */

const EMPTY_OUTCOME = { sentCount: 0, failedCount: 0, errorCode: null };

/**
 * Creates the scheduler of sync runs: one at a time, with backoff after a failure.
 * @param {{ services: import('../context/services').Services,
 *   device: import('../db/device').Device, isOnline: () => boolean, onStart: () => void,
 *   onProgress: (progress: { doneCount: number, totalCount: number }) => void,
 *   onFinish: (result: SyncResult | null) => void }} parameters `onFinish` gets null if the user
 *   of the run is not signed in at its end, so that no other user sees its result.
 */
export const createSyncEngine = ({ services, device, isOnline, onStart, onProgress, onFinish }) => {
  const runExclusively = createMutex();
  let nextRun = null;
  let runNumber = 0;
  let failureCount = 0;
  let retryTimer = null;
  let isStopped = false;

  const assertRunning = () => {
    if (isStopped) throw new AppError('stopped');
  };

  const executeRun = async (isManual) => {
    clearTimeout(retryTimer);
    onStart();
    const account = device.getActiveAccount();
    const isSignedIn = () =>
      account === device.getActiveAccount() && Boolean(account?.session.get());
    const run = {
      services,
      device,
      assertRunning,
      onProgress: (progress) => isSignedIn() && onProgress(progress),
    };
    const outcome = account ? await syncActiveAccount(run, account) : EMPTY_OUTCOME;
    const { hasPendingItems } = await syncOtherAccounts(run);

    runNumber += 1;
    const result = {
      ...outcome,
      runNumber,
      isManual,
      pendingCount: account?.queue.getCounts().pending ?? 0,
    };
    onFinish(isSignedIn() ? result : null);
    return { result, needsRetry: outcome.errorCode !== null || hasPendingItems };
  };

  // Requests that arrive during a run share the next one.
  const enqueueRun = (isManual) => {
    nextRun ??= {
      promise: runExclusively(async () => {
        const request = nextRun;
        nextRun = null;
        const { result, needsRetry } = await executeRun(request.isManual);
        failureCount = needsRetry ? failureCount + 1 : 0;
        if (needsRetry && !isStopped) {
          retryTimer = setTimeout(
            () => isOnline() && enqueueRun(false),
            computeBackoffMs(failureCount),
          );
        }
        return result;
      }),
    };
    nextRun.isManual ||= isManual;
    return nextRun.promise;
  };

  return {
    /** Starts a run in the background, unless the device is known to be offline. */
    requestSync: () => {
      if (isOnline() && !isStopped) enqueueRun(false);
    },
    /** Resolves to the result of a run that starts after the call. It ignores `isOnline`, a hint. */
    syncNow: () => enqueueRun(true),
    /** Ends the current run after its current request, and cancels the retry. */
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
